import { isElementLayer } from "@/engine/drawing/layer";
import { findLayer } from "@/engine/drawing/layer-tree";
import {
  computePointBounds,
  createSizeBounds,
  expandBounds,
  getBoundsCenter,
  intersectBounds,
} from "@/engine/geometry/bounds";
import { getVisibleCanvasBounds } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import { createLayerSampleTiles, type SamplingOptions } from "@/engine/render/color-sampler";

import type { Editor } from "./editor";

/** The drawing and the viewport must rest this long, so that preloading never slows a pinch. */
export const PRELOAD_DELAY_MS = 200;
/** Bounds the memory and the work when a small brush is far zoomed out. */
const MAX_RADIUS_TILES = 5;

function* loadVisibleTiles(editor: Editor, options: SamplingOptions): Job {
  const drawing = editor.getVisibleDrawing();
  const layer = findLayer(drawing, editor.getActiveLayerId());
  if (!layer || !isElementLayer(layer)) return;
  const tiles = createLayerSampleTiles(editor.renderContext, drawing, layer.id, options);
  const visibleBounds = intersectBounds(
    getVisibleCanvasBounds(editor.getLayerViewport()),
    createSizeBounds(drawing),
  );
  const centralBounds = expandBounds(
    computePointBounds([getBoundsCenter(visibleBounds)]),
    MAX_RADIUS_TILES * tiles.tileSizePx,
  );
  yield* tiles.loadTiles(intersectBounds(visibleBounds, centralBounds));
}

/** Keeps the visible paint ready for a wet brush to sample, until the returned function is called. */
export function startSamplePreloading(editor: Editor, options: SamplingOptions): () => void {
  const loadJob = createRestartableJob(editor.scheduler);
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelLoad(): void {
    clearTimeout(delayTimer);
    loadJob.cancel();
  }

  function scheduleLoad(): void {
    cancelLoad();
    delayTimer = setTimeout(
      () => loadJob.start(loadVisibleTiles(editor, options)),
      PRELOAD_DELAY_MS,
    );
  }

  const unsubscribeDocument = editor.documentStore.subscribe(
    ({ drawing, activeLayerId }, previous) => {
      if (drawing !== previous.drawing || activeLayerId !== previous.activeLayerId) scheduleLoad();
    },
  );
  const unsubscribeView = editor.viewStore.subscribe(({ viewport }, previous) => {
    if (viewport !== previous.viewport) scheduleLoad();
  });
  scheduleLoad();

  return () => {
    unsubscribeDocument();
    unsubscribeView();
    cancelLoad();
  };
}
