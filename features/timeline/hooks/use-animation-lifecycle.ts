import { useEffect } from "react";
import { shallow as isShallowEqual } from "zustand/shallow";

import { NO_VIDEO_FRAMES } from "@/engine/animation/evaluate-drawing";
import { loadVideoFrames } from "@/engine/animation/media-decoder";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { listTracks } from "@/engine/animation/timeline";
import type { DocumentState } from "@/engine/tools/editor";
import { TimelinePanel } from "@/features/timeline/components/timeline-panel";
import { getMediaCache, reportMediaFailure } from "@/features/timeline/services/editor-media";
import { getMediaImportStore } from "@/features/timeline/store/media-import-store";
import { useOnionSkins } from "@/features/timeline/store/onion-skin-store";
import { getPlayback } from "@/features/timeline/store/playback-store";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

const VIDEO_FRAME_SIDE_PX = 1920;

/** Returns the values on which the decoded video frames depend. */
function selectVideoInputs(state: DocumentState): unknown[] {
  const videoTracks = listTracks(state.drawing).filter(({ track }) => track.clip?.source.video);
  return videoTracks.length > 0 ? [getPlayheadTimeMs(state), ...videoTracks] : [];
}

/** Decodes the video frames at the playhead, one time at once, skipping the times passed meanwhile. */
function watchVideoFrames(scope: EditorScope): () => void {
  const { documentStore } = scope.editor;
  let loadedInputs: unknown[] = [];
  let isLoading = false;
  let isStopped = false;

  async function loadFrames(): Promise<void> {
    const state = documentStore.getState();
    if (isLoading || isStopped || isShallowEqual(selectVideoInputs(state), loadedInputs)) return;
    isLoading = true;
    loadedInputs = selectVideoInputs(state);
    const videoFrames = await loadVideoFrames(
      getMediaCache(scope),
      state.drawing,
      getPlayheadTimeMs(state),
      VIDEO_FRAME_SIDE_PX,
    ).catch(() => null);
    isLoading = false;
    if (!videoFrames && !isStopped) reportMediaFailure(scope);
    documentStore.setState({ videoFrames: videoFrames ?? NO_VIDEO_FRAMES });
  }

  const unsubscribe = documentStore.subscribe(loadFrames);
  void loadFrames();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function startAnimationServices(scope: EditorScope): () => void {
  const playback = getPlayback(scope);
  const unsubscribers = [
    watchVideoFrames(scope),
    scope.editor.documentStore.subscribe(({ drawing }, previous) => {
      if (drawing !== previous.drawing) playback.stop();
    }),
    scope.uiStore.subscribe(({ Panel, tool }, previous) => {
      if ((Panel && Panel !== TimelinePanel) || tool !== previous.tool) playback.stop();
    }),
    scope.services.memoryWarnings.subscribe(playback.releaseFrames),
    scope.services.lifecycle.subscribe((state) => {
      if (state === "background") playback.stop();
    }),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    playback.releaseFrames();
    getMediaImportStore(scope).getState().cancelImports();
    void getMediaCache(scope).clear();
  };
}

/** Supplies the canvas with onion skins and video frames, and deletes the cached media on unmount. */
export function useAnimationLifecycle(): void {
  const scope = useEditorScope();
  const onionSkins = useOnionSkins((settings) => (settings.isEnabled ? settings : null));

  useEffect(() => scope.editor.viewStore.setState({ onionSkins }), [scope, onionSkins]);
  useEffect(() => startAnimationServices(scope), [scope]);
}
