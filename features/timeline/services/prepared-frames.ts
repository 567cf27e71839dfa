import { createAnimationSource, type FrameSource } from "@/engine/animation/frame-source";
import type { Drawing } from "@/engine/drawing/drawing";
import { memoizeByIdentity } from "@/engine/memoize";
import { createFrameCache, type FrameCache } from "@/engine/render/playback/frame-cache";
import { canReplaceSize, computePlaybackSize } from "@/engine/render/playback/playback-size";
import type { EditorScope } from "@/store/editor-store";

import { getMediaCache } from "./editor-media";

/** Keeps the rendered frames of one editor from one run of playback to the next. */
export interface PreparedFrames {
  /** Returns the cache for the current zoom. `source` defaults to the editor's animation. */
  getCache(source?: FrameSource): FrameCache;
  stopRendering(): void;
  /** Frees the memory of the frames. No player may be using the cache. */
  releaseCache(): void;
}

export function createPreparedFrames(scope: EditorScope, onError: () => void): PreparedFrames {
  const { editor, services } = scope;
  const getAnimationSource = memoizeByIdentity((drawing: Drawing) =>
    createAnimationSource(drawing, getMediaCache(scope)),
  );
  let cache: FrameCache | null = null;

  function releaseCache(): void {
    cache?.dispose();
    cache = null;
  }

  return {
    releaseCache,
    stopRendering: () => cache?.stopRendering(),
    getCache(source = getAnimationSource(editor.getDrawing())) {
      const frameSize = computePlaybackSize(editor.getDrawing(), editor.getViewport());
      if (cache && !canReplaceSize(cache.frameSize, frameSize)) releaseCache();
      cache ??= createFrameCache({
        context: editor.renderContext,
        scheduler: editor.scheduler,
        source,
        frameSize,
        getTimeMs: services.clock.getTimeMs,
        onError,
      });
      cache.setSource(source);
      return cache;
    },
  };
}
