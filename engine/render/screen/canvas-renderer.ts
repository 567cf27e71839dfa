import type { SkPicture } from "@shopify/react-native-skia";
import memoizeOne from "memoize-one";
import { shallow as isShallowEqual } from "zustand/vanilla/shallow";

import type { ColorProfile } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import type { LayerId } from "@/engine/drawing/layer";
import { createSizeBounds, EMPTY_BOUNDS } from "@/engine/geometry/bounds";
import type { Viewport } from "@/engine/geometry/viewport";
import type { Scheduler } from "@/engine/jobs/scheduler";
import type { LiveMark, MarkSegment } from "@/engine/render/live-mark";
import type { RenderContext } from "@/engine/render/render-context";
import { createEditingSceneBuilder } from "@/engine/render/scene/editing-scene";
import type { SceneNode } from "@/engine/render/scene/scene-node";

import { createFrameRecorder } from "./frame-recorder";
import { isTopmostVectorLayer, partitionPasses, type PassPartition } from "./partition-passes";
import { createTileCache, type TileRequest } from "./tile-cache";
import { createTileRenderer } from "./tile-renderer";
import { createVectorPass, type VectorOutput } from "./vector-pass";

/** A viewport that is not final must rest this long before the drawing is rendered at its new scale. */
const NAVIGATION_TIMEOUT_MS = 90;
/** A longer live stroke moves to the raster pass, because SVG parses a changed path whole. */
const MAX_VECTOR_SEGMENT_COUNT = 32;

export interface CanvasInput {
  readonly drawing: Drawing;
  readonly activeLayerId: LayerId;
  readonly viewport: Viewport;
  readonly isViewportFinal: boolean;
  readonly liveMark: LiveMark | null;
}

export interface CanvasOutput extends VectorOutput {
  /** Takes ownership of `picture`, which is in screen coordinates. */
  presentPicture(picture: SkPicture): void;
  /** Reports whether both passes show the latest input at full sharpness. */
  setSettled(isSettled: boolean): void;
}

export interface CanvasRendererOptions {
  readonly context: RenderContext;
  readonly scheduler: Scheduler;
  readonly screenProfile: ColorProfile;
  readonly output: CanvasOutput;
  /** A PNG of the initial drawing, which is shown wherever no tile has been rendered yet. */
  readonly thumbnail: Uint8Array | null;
  readonly requestFrame: (renderFrame: () => void) => void;
}

/** Shows a drawing on screen through the raster pass and the vector pass. */
export interface CanvasRenderer {
  /** Also call it, with a new `input` object, after the live mark has changed in place. */
  setInput(input: CanvasInput): void;
  releaseMemory(): void;
  dispose(): void;
}

export function createCanvasRenderer(
  { context, scheduler, screenProfile, output, thumbnail, requestFrame }: CanvasRendererOptions,
  initialInput: CanvasInput,
): CanvasRenderer {
  let input = initialInput;
  let navigationTimer: ReturnType<typeof setTimeout> | undefined;
  let frameState: "idle" | "requested" | "disposed" = "idle";
  let tileRevision = 0;
  let resumeBackgroundJobs: (() => void) | null = null;

  const tileRenderer = createTileRenderer(context, {
    drawingProfile: input.drawing.colorProfile,
    screenProfile,
  });
  const vectorPass = createVectorPass(output, input.viewport, scheduleFrame);
  const frameRecorder = createFrameRecorder(context, input.drawing, thumbnail);
  const getCanvasBounds = memoizeOne(createSizeBounds);
  const getPartition = memoizeOne(partitionPasses);
  const getSceneBuilder = memoizeOne(createEditingSceneBuilder);
  const isVectorLayer = memoizeOne(isTopmostVectorLayer);
  const getRasterScene = memoizeOne(buildRasterScene);
  let scene = getRasterScene(input);
  const tiles = createTileCache(tileRenderer, scheduler, createTileRequest(), () => {
    tileRevision++;
    scheduleFrame();
  });

  function getRasterMark(): LiveMark | null {
    const { drawing, liveMark } = input;
    const isVector =
      liveMark?.vectorColor &&
      liveMark.getFinishedSegments().length <= MAX_VECTOR_SEGMENT_COUNT &&
      isVectorLayer(drawing, liveMark.layerId);
    return isVector ? null : liveMark;
  }

  /** Returns the live mark if nothing lies above it, so that moving it redraws no tile. */
  function getOverlay(): MarkSegment | null {
    const { drawing, liveMark } = input;
    const isOverlay = liveMark?.canOverlay && isVectorLayer(drawing, liveMark.layerId);
    return isOverlay ? liveMark.getTailSegment() : null;
  }

  function getCurrentPartition(): PassPartition {
    return getPartition(input.drawing, getRasterMark()?.layerId ?? null);
  }

  function buildRasterScene({ activeLayerId }: CanvasInput): SceneNode {
    const rasterMark = getRasterMark();
    const { rasterDrawing } = getCurrentPartition();
    const buildEditingScene = getSceneBuilder(rasterDrawing, rasterMark?.layerId ?? activeLayerId);
    const tileMark = getOverlay() ? null : rasterMark;
    return tileRenderer.buildDisplayScene(buildEditingScene(tileMark), rasterDrawing);
  }

  function createTileRequest(): TileRequest {
    return {
      scene,
      canvasBounds: getCanvasBounds(input.drawing),
      viewport: input.viewport,
      isNavigating: navigationTimer !== undefined && !input.isViewportFinal,
      hasLiveMark: getRasterMark() !== null,
      priorityBounds: getRasterMark()?.getTailSegment()?.bounds ?? EMPTY_BOUNDS,
    };
  }

  const presentIfChanged = memoizeOne(
    (
      drawing: Drawing,
      viewport: Viewport,
      strokes: readonly Stroke[],
      overlay: MarkSegment | null,
      _tileRevision: number,
    ) =>
      output.presentPicture(frameRecorder.recordFrame(drawing, viewport, tiles, strokes, overlay)),
  );

  function setBackgroundJobsSuspended(isSuspended: boolean): void {
    resumeBackgroundJobs?.();
    resumeBackgroundJobs = isSuspended ? scheduler.suspendBackgroundJobs() : null;
  }

  function renderFrame(): void {
    if (frameState === "disposed") return;
    frameState = "idle";
    const { drawing, viewport } = input;
    const { vectorStrokes } = getCurrentPartition();
    // A stroke leaves the tiles only after the vector pass shows it.
    const canUpdateTiles = vectorPass.hasPresentedStrokes(vectorStrokes);
    if (canUpdateTiles) scene = getRasterScene(input);
    const request = createTileRequest();
    // Rendering tiles must not delay the first frame, which shows the thumbnail.
    if (vectorPass.hasPresentedFrame()) tiles.requestTiles(request);
    setBackgroundJobsSuspended(request.isNavigating);
    const isRasterSettled = canUpdateTiles && tiles.isSettled();
    vectorPass.requestStrokes({
      drawing,
      vectorStrokes,
      viewport,
      isNavigating: request.isNavigating,
      isRasterSettled,
    });
    presentIfChanged(
      drawing,
      viewport,
      vectorPass.getFallbackStrokes(),
      getOverlay(),
      tileRevision,
    );
    output.setSettled(isRasterSettled && vectorPass.isSettled() && !input.liveMark);
  }

  function scheduleFrame(): void {
    if (frameState !== "idle") return;
    frameState = "requested";
    requestFrame(renderFrame);
  }

  /** Waits one more frame, because on a slow device the timeout can pass between two steps of a pinch. */
  function endNavigation(): void {
    const { viewport } = input;
    requestFrame(() => {
      if (input.viewport !== viewport) return;
      navigationTimer = undefined;
      scheduleFrame();
    });
  }

  scheduleFrame();

  return {
    setInput(nextInput) {
      if (!nextInput.liveMark && isShallowEqual(nextInput, input)) return;
      if (nextInput.viewport !== input.viewport) {
        clearTimeout(navigationTimer);
        navigationTimer = setTimeout(endNavigation, NAVIGATION_TIMEOUT_MS);
      }
      input = nextInput;
      output.setSettled(false);
      // The live path does not wait for the next frame, which would add latency to the pen.
      vectorPass.setLiveMark(getRasterMark() ? null : input.liveMark);
      scheduleFrame();
    },
    releaseMemory: tiles.releaseMemory,
    dispose() {
      frameState = "disposed";
      clearTimeout(navigationTimer);
      setBackgroundJobsSuspended(false);
      tiles.dispose();
      frameRecorder.dispose();
    },
  };
}
