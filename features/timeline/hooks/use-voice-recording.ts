import { useEffect, useEffectEvent, useState } from "react";

import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { getFrameCount } from "@/engine/animation/timeline";
import { getMediaImportStore } from "@/features/timeline/store/media-import-store";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { runSystemDialog } from "@/services/system-dialogs";
import { useEditorScope } from "@/store/editor-store";
import { useShowNotice } from "@/store/notice-store";

export type RecordingStatus = "idle" | "denied" | "starting" | "recording" | "saving";

interface VoiceRecording {
  readonly status: RecordingStatus;
  getLevel(): number;
  start(): void;
  /** Adds the recording as a track, at the frame where it started. */
  stop(): void;
}

/** Records a voice while the animation plays silently. Leaving the app keeps what was recorded. */
export function useVoiceRecording(onSaved: () => void): VoiceRecording {
  const scope = useEditorScope();
  const { editor, services } = scope;
  const { useRecorder } = services.audio;
  const recorder = useRecorder();
  const playback = usePlayback();
  const showNotice = useShowNotice();
  const [status, setStatus] = useState<RecordingStatus>("idle");
  const [startIndex, setStartIndex] = useState(0);

  function handleFailure(): void {
    setStatus("idle");
    showNotice({
      title: "Your voice couldn’t be recorded",
      message: "Another app may be using the microphone.",
      isError: true,
    });
  }

  async function startRecording(): Promise<void> {
    setStatus("starting");
    const isAllowed = await runSystemDialog(services, () => services.audio.requestMicrophone());
    if (!isAllowed) return setStatus("denied");
    await recorder.start();
    const { drawing, frameIndex } = editor.documentStore.getState();
    if (frameIndex < getFrameCount(drawing) - 1) void playback.start({ isSilent: true });
    setStartIndex(frameIndex);
    setStatus("recording");
  }

  async function stopRecording(): Promise<void> {
    setStatus("saving");
    playback.seek(startIndex);
    const offsetMs = getPlayheadTimeMs(editor.documentStore.getState());
    await getMediaImportStore(scope)
      .getState()
      .addMedia(await recorder.stop(), offsetMs);
    onSaved();
  }

  const stopInBackground = useEffectEvent(() => {
    if (status === "recording") stopRecording().catch(handleFailure);
  });
  useEffect(
    () => services.lifecycle.subscribe((state) => state === "background" && stopInBackground()),
    [services],
  );

  return {
    status,
    getLevel: recorder.getLevel,
    start: () => void startRecording().catch(handleFailure),
    stop: () => void stopRecording().catch(handleFailure),
  };
}
