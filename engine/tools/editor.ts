import { createStore, type StoreApi } from "zustand/vanilla";

import type { Drawing } from "@/engine/drawing/drawing";
import type { LayerId } from "@/engine/drawing/layer";
import {
  findLayer,
  flattenLayers,
  getElementLayer,
  getLayerPath,
} from "@/engine/drawing/layer-tree";
import { findPaintRefusal, type PaintRefusal } from "@/engine/drawing/paint-target";
import type { DrawingSession, SessionState } from "@/engine/file/drawing-session";
import type { Viewport } from "@/engine/geometry/viewport";
import { constrainViewport } from "@/engine/geometry/viewport-navigation";
import type { Scheduler } from "@/engine/jobs/scheduler";
import type { LiveMark } from "@/engine/render/live-mark";
import type { RenderContext } from "@/engine/render/render-context";

import type { ToolHost } from "./tool";

/** Changes at most once a gesture, so React components may subscribe to it. */
export interface DocumentState extends SessionState {
  /** Always identifies a layer or mask of `drawing`. */
  readonly activeLayerId: LayerId;
}

/** Changes with every pointer sample. */
export interface ViewState {
  readonly viewport: Viewport;
  readonly previewDrawing: Drawing | null;
  readonly liveMark: LiveMark | null;
}

/** An open drawing and its view, with no user interface. */
export interface Editor extends ToolHost {
  readonly session: DrawingSession;
  readonly documentStore: StoreApi<DocumentState>;
  readonly viewStore: StoreApi<ViewState>;
  setActiveLayer(layerId: LayerId): void;
  setViewport(viewport: Viewport): void;
}

export interface EditorOptions {
  readonly session: DrawingSession;
  readonly renderContext: RenderContext;
  readonly scheduler: Scheduler;
  readonly viewport: Viewport;
  readonly onPaintRefused: (refusal: PaintRefusal) => void;
}

function selectInitialLayerId(drawing: Drawing): LayerId {
  const topFirstLayers = flattenLayers(drawing.layers).reverse();
  return (topFirstLayers.find((layer) => !findPaintRefusal(drawing, layer.id)) ?? topFirstLayers[0])
    .id;
}

/** If the active layer was removed, returns the nearest remaining one, preferring those below it. */
function resolveActiveLayerId(
  { drawing: previous, activeLayerId }: DocumentState,
  drawing: Drawing,
): LayerId {
  if (findLayer(drawing, activeLayerId)) return activeLayerId;
  const layers = flattenLayers(previous.layers);
  const [activeLayer] = getLayerPath(previous, activeLayerId).slice(-1);
  const splitIndex = layers.indexOf(activeLayer) + 1;
  const candidates = [...layers.slice(0, splitIndex).reverse(), ...layers.slice(splitIndex)];
  return (
    candidates.find((layer) => findLayer(drawing, layer.id))?.id ?? selectInitialLayerId(drawing)
  );
}

export function createEditor({
  session,
  renderContext,
  scheduler,
  viewport,
  onPaintRefused,
}: EditorOptions): Editor {
  const documentStore = createStore<DocumentState>(() => ({
    ...session.getState(),
    activeLayerId: selectInitialLayerId(session.getState().drawing),
  }));
  const viewStore = createStore<ViewState>(() => ({
    viewport,
    previewDrawing: null,
    liveMark: null,
  }));
  const getDrawing = (): Drawing => documentStore.getState().drawing;

  session.subscribe(() => {
    const previous = documentStore.getState();
    const sessionState = session.getState();
    if (sessionState.drawing !== previous.drawing) viewStore.setState({ previewDrawing: null });
    documentStore.setState({
      ...sessionState,
      activeLayerId: resolveActiveLayerId(previous, sessionState.drawing),
    });
  });

  return {
    session,
    renderContext,
    scheduler,
    documentStore,
    viewStore,
    getDrawing,
    getViewport: () => viewStore.getState().viewport,
    getActiveLayerId: () => documentStore.getState().activeLayerId,
    setActiveLayer: (activeLayerId) => documentStore.setState({ activeLayerId }),
    setViewport: (nextViewport) =>
      viewStore.setState({ viewport: constrainViewport(nextViewport, getDrawing()) }),
    setPreviewDrawing: (previewDrawing) => viewStore.setState({ previewDrawing }),
    setLiveMark: (liveMark) => viewStore.setState({ liveMark }),
    commitOperation: (operation, label) => session.commitOperation(operation, label),
    requestPaintTarget() {
      const { drawing, activeLayerId } = documentStore.getState();
      const refusal = findPaintRefusal(drawing, activeLayerId);
      if (refusal) onPaintRefused(refusal);
      return refusal ? null : getElementLayer(drawing, activeLayerId);
    },
  };
}
