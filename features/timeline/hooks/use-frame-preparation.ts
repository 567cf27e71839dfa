import { useEffect } from "react";

import { getPlayback } from "@/features/timeline/store/playback-store";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

const IDLE_DELAY_MS = 600;

function prepareFramesWhenIdle(scope: EditorScope): () => void {
  const playback = getPlayback(scope);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopPreparing(): void {
    clearTimeout(timer);
    playback.stopPreparing();
  }

  function restartTimer(): void {
    stopPreparing();
    timer = setTimeout(playback.prepareFrames, IDLE_DELAY_MS);
  }

  const stores = [scope.editor.documentStore, scope.editor.viewStore, playback.store];
  const unsubscribers = stores.map((store) => store.subscribe(restartTimer));
  restartTimer();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopPreparing();
  };
}

/** Renders the frames for playback while the calling component is mounted and the editor is idle. */
export function useFramePreparation(): void {
  const scope = useEditorScope();
  useEffect(() => prepareFramesWhenIdle(scope), [scope]);
}
