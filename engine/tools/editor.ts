import { createStore, type StoreApi } from "zustand/vanilla";

import { NO_VIDEO_FRAMES, type VideoFrames } from "@/engine/animation/evaluate-drawing";
import { composeViewport, findLayerMatrix } from "@/engine/animation/layer-space";
import type { OnionSkinSettings } from "@/engine/animation/onion-skins";
import {
  activateShownFrame,
  findEditedFrameLayerId,
  getPlayheadTimeMs,
  revealActiveLayer,
} from "@/engine/animation/playhead";
import { countFramesBefore, getTimelineFps, isAnimated } from "@/engine/animation/timeline";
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

import { createGestureQueue } from "./gesture-queue";
import type { ToolHost } from "./tool";
import { createDrawingSelectors } from "./visible-drawing";

/** Changes at most once a gesture, so React components may subscribe to it. */
export interface DocumentState extends SessionState {
  /** Always identifies a layer or mask of `drawing`. */
  readonly activeLayerId: LayerId;
  /** The playhead. It may lie past the end of the animation. */
  readonly frameIndex: number;
  readonly videoFrames: VideoFrames;
}

/** The app moves the view by itself to follow the layout, for example when a sheet opens. */
export type ViewportInitiator = "user" | "app";

/** Changes with every pointer sample. */
export interface ViewState {
  readonly viewport: Viewport;
  readonly viewportInitiator: ViewportInitiator;
  /** True if the gesture or transition that led to `viewport` is known to have ended. */
  readonly isViewportFinal: boolean;
  readonly previewDrawing: Drawing | null;
  readonly liveMark: LiveMark | null;
  readonly onionSkins: OnionSkinSettings | null;
}

/** An open drawing and its view, with no user interface. */
export interface Editor extends ToolHost {
  readonly session: DrawingSession;
  readonly documentStore: StoreApi<DocumentState>;
  readonly viewStore: StoreApi<ViewState>;
  /** What the canvas shows: the preview or the drawing, at the playhead and with onion skins. */
  getCanvasDrawing(): Drawing;
  setActiveLayer(layerId: LayerId): void;
  setFrameIndex(frameIndex: number): void;
  setViewport(viewport: Viewport, initiator?: ViewportInitiator): void;
  /** Lets the canvas render the current viewport at once, instead of after a timeout. */
  endNavigation(): void;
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
  const { id } =
    topFirstLayers.find((layer) => !findPaintRefusal(drawing, layer.id)) ?? topFirstLayers[0];
  return activateShownFrame({ drawing, activeLayerId: id, frameIndex: 0 }).activeLayerId;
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

/** After an undo or redo of drawing on a frame, returns its layer, so that the change is seen. */
function findRevisitedFrameLayerId(
  session: DrawingSession,
  previous: SessionState,
): LayerId | null {
  const { drawing, historyCursor, stepCount } = session.getState();
  const isSingleMove =
    stepCount === previous.stepCount && Math.abs(historyCursor - previous.historyCursor) === 1;
  if (!isSingleMove || !isAnimated(drawing)) return null;
  const { operation } = session.getStep(Math.min(historyCursor, previous.historyCursor));
  return findEditedFrameLayerId(drawing, operation);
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
    frameIndex: 0,
    videoFrames: NO_VIDEO_FRAMES,
  }));
  const viewStore = createStore<ViewState>(() => ({
    viewport,
    viewportInitiator: "app",
    isViewportFinal: true,
    previewDrawing: null,
    liveMark: null,
    onionSkins: null,
  }));
  const gestureQueue = createGestureQueue(scheduler);
  const { selectVisibleDrawing, selectCanvasDrawing } = createDrawingSelectors();
  const getVisibleDrawing = (): Drawing => selectVisibleDrawing(documentStore.getState());
  const getDrawing = (): Drawing => documentStore.getState().drawing;

  session.subscribe(() => {
    const previous = documentStore.getState();
    const sessionState = session.getState();
    if (sessionState.drawing !== previous.drawing) viewStore.setState({ previewDrawing: null });
    const { drawing } = sessionState;
    const activeLayerId =
      findRevisitedFrameLayerId(session, previous) ?? resolveActiveLayerId(previous, drawing);
    const frameIndex = countFramesBefore(getPlayheadTimeMs(previous), getTimelineFps(drawing));
    documentStore.setState({
      ...sessionState,
      ...revealActiveLayer({ drawing, activeLayerId, frameIndex }),
    });
  });

  /** Returns `command` changed to follow the strokes that were drawn before it. */
  function orderAfterGestures<Args extends unknown[], Result>(
    command: (...args: Args) => Result,
  ): (...args: Args) => Result {
    return (...args) => {
      gestureQueue.flush();
      return command(...args);
    };
  }

  return {
    session: {
      ...session,
      undo: () => gestureQueue.addAction(session.undo),
      redo: () => gestureQueue.addAction(session.redo),
      jumpToStep: orderAfterGestures(session.jumpToStep),
      flush: orderAfterGestures(session.flush),
    },
    renderContext,
    scheduler,
    gestureQueue,
    documentStore,
    viewStore,
    getDrawing,
    getViewport: () => viewStore.getState().viewport,
    getActiveLayerId: () => documentStore.getState().activeLayerId,
    getVisibleDrawing,
    getCanvasDrawing: () => selectCanvasDrawing(documentStore.getState(), viewStore.getState()),
    getLayerViewport() {
      const { viewport } = viewStore.getState();
      const matrix = findLayerMatrix(getVisibleDrawing(), documentStore.getState().activeLayerId);
      return matrix ? composeViewport(viewport, matrix) : viewport;
    },
    setActiveLayer: orderAfterGestures((activeLayerId) =>
      documentStore.setState((state) => revealActiveLayer({ ...state, activeLayerId })),
    ),
    setFrameIndex: orderAfterGestures((frameIndex) =>
      documentStore.setState((state) => activateShownFrame({ ...state, frameIndex })),
    ),
    setViewport: (nextViewport, viewportInitiator = "user") =>
      viewStore.setState({
        viewport: constrainViewport(nextViewport, getDrawing()),
        viewportInitiator,
        isViewportFinal: false,
      }),
    endNavigation: () => viewStore.setState({ isViewportFinal: true }),
    setPreviewDrawing: (previewDrawing) => viewStore.setState({ previewDrawing }),
    setLiveMark: (liveMark) => viewStore.setState({ liveMark }),
    commitOperation: (operation, label) => session.commitOperation(operation, label),
    appendElements: session.appendElements,
    requestPaintTarget() {
      const { drawing, activeLayerId } = documentStore.getState();
      const refusal = findPaintRefusal(drawing, activeLayerId);
      if (refusal) onPaintRefused(refusal);
      return refusal ? null : getElementLayer(drawing, activeLayerId);
    },
  };
}
