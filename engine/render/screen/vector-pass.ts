import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import { findElement } from "@/engine/drawing/element-list";
import { findLayer, getLayerPath } from "@/engine/drawing/layer-tree";
import type { Viewport } from "@/engine/geometry/viewport";
import type { LiveMark } from "@/engine/render/live-mark";

import type { VectorStroke } from "./partition-passes";

export interface VectorFrame {
  readonly strokes: readonly Stroke[];
  readonly viewport: Viewport;
}

/** Path data in `SVG_PATH_UNIT_PX`. `finishedPath` changes only once every few samples. */
export interface LivePath {
  readonly color: Color;
  readonly finishedPath: string;
  readonly tailPath: string;
}

/** The react-native-svg roots. */
export interface VectorOutput {
  /** Resolves when `frame`, or a later one, is on screen. */
  presentVectorFrame(frame: VectorFrame): Promise<void>;
  presentLivePath(livePath: LivePath | null): void;
  setVectorVisible(isVisible: boolean): void;
}

export interface VectorRequest {
  readonly drawing: Drawing;
  readonly vectorStrokes: readonly VectorStroke[];
  readonly viewport: Viewport;
  readonly isNavigating: boolean;
  /** True if the tiles show every stroke that is not in `vectorStrokes`. */
  readonly isRasterSettled: boolean;
}

/** Orders the handovers between the surfaces, so that every frame shows each stroke on at least one. */
export interface VectorPass {
  requestStrokes(request: VectorRequest): void;
  /** The path of the last mark stays on screen until the committed strokes are presented. */
  setLiveMark(liveMark: LiveMark | null): void;
  hasPresentedFrame(): boolean;
  hasPresentedStrokes(vectorStrokes: readonly VectorStroke[]): boolean;
  /** Returns the strokes that Skia must draw, because the SVG is hidden. */
  getFallbackStrokes(): readonly Stroke[];
  isSettled(): boolean;
}

const NO_STROKES: readonly Stroke[] = [];

function isStillVisible(drawing: Drawing, { layerId, stroke }: VectorStroke): boolean {
  const layer = findLayer(drawing, layerId);
  return (
    layer?.kind === "paint" &&
    findElement(layer.elements, stroke.id) === stroke &&
    getLayerPath(drawing, layerId).every(({ visible }) => visible)
  );
}

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function createLivePathBuilder(): (liveMark: LiveMark, color: Color) => LivePath {
  let state = { liveMark: null as LiveMark | null, segmentCount: 0, finishedPath: "" };
  return (liveMark, color) => {
    if (state.liveMark !== liveMark) state = { liveMark, segmentCount: 0, finishedPath: "" };
    const segments = liveMark.getFinishedSegments();
    while (state.segmentCount < segments.length)
      state.finishedPath += segments[state.segmentCount++].getSvgPath?.() ?? "";
    return {
      color,
      finishedPath: state.finishedPath,
      tailPath: liveMark.getTailSegment()?.getSvgPath?.() ?? "",
    };
  };
}

export function createVectorPass(
  output: VectorOutput,
  initialViewport: Viewport,
  onPresented: () => void,
): VectorPass {
  const buildLivePath = createLivePathBuilder();
  let entries: readonly VectorStroke[] = [];
  let strokes = NO_STROKES;
  let viewport = initialViewport;
  let requestedFrame: VectorFrame | null = null;
  let presentedFrame: VectorFrame | null = null;
  let livePathState: "none" | "live" | "ended" = "none";
  let isVisible = false;

  /** After navigation, the SVG returns in the frame that presents the new tiles, or for a live path. */
  function updateVisibility(isRasterSettled: boolean): void {
    const isNeeded = isVisible || isRasterSettled || livePathState !== "none";
    isVisible = isNeeded && presentedFrame?.viewport === viewport;
    output.setVectorVisible(isVisible);
  }

  async function presentFrame(frame: VectorFrame): Promise<void> {
    requestedFrame = frame;
    await output.presentVectorFrame(frame);
    presentedFrame = frame;
    onPresented();
  }

  return {
    requestStrokes(request) {
      const requestedStrokes = new Set(request.vectorStrokes.map(({ stroke }) => stroke));
      const leavingEntries = request.isRasterSettled
        ? []
        : entries.filter(
            (entry) =>
              !requestedStrokes.has(entry.stroke) && isStillVisible(request.drawing, entry),
          );
      entries = [...leavingEntries, ...request.vectorStrokes];
      const nextStrokes = entries.map(({ stroke }) => stroke);
      if (!hasSameItems(strokes, nextStrokes)) strokes = nextStrokes;
      viewport = request.viewport;

      const isRequested =
        requestedFrame?.strokes === strokes && requestedFrame.viewport === viewport;
      if (!isRequested && !request.isNavigating) void presentFrame({ strokes, viewport });
      updateVisibility(request.isRasterSettled);
      if (livePathState === "ended" && presentedFrame?.strokes === strokes) {
        livePathState = "none";
        output.presentLivePath(null);
      }
    },

    setLiveMark(liveMark) {
      if (liveMark?.vectorColor) {
        livePathState = "live";
        output.presentLivePath(buildLivePath(liveMark, liveMark.vectorColor));
      } else if (livePathState === "live") {
        livePathState = "ended";
      }
    },

    hasPresentedFrame: () => presentedFrame !== null,

    hasPresentedStrokes(vectorStrokes) {
      const presentedStrokes = new Set(presentedFrame?.strokes);
      return vectorStrokes.every(({ stroke }) => presentedStrokes.has(stroke));
    },

    getFallbackStrokes: () => (presentedFrame && !isVisible ? strokes : NO_STROKES),

    isSettled: () => presentedFrame?.strokes === strokes && presentedFrame.viewport === viewport,
  };
}
