import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useMemo } from "react";

import type { SoundPlayer } from "@/engine/animation/playback-clock";
import { MS_PER_SECOND } from "@/engine/animation/timeline";
import { clamp } from "@/engine/geometry/scalar";

import { createPickedFile, type PickedFile, type UriAccess } from "./file-picker";

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};
const SILENCE_DB = -50;

export interface VoiceRecorder {
  start(): Promise<void>;
  /** Returns the input level, from 0 to 1. */
  getLevel(): number;
  stop(): Promise<PickedFile>;
}

export interface Audio {
  createPlayer(uri: string): Promise<SoundPlayer>;
  /** Prompts unless the user has already decided. Resolves with false if access is denied. */
  requestMicrophone(): Promise<boolean>;
  /** A React hook. The recorder is released when the calling component unmounts. */
  useRecorder(): VoiceRecorder;
}

async function createPlayer(uri: string): Promise<SoundPlayer> {
  await setAudioModeAsync({ playsInSilentMode: true });
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let pendingSeek: { readonly positionMs: number } | null = null;

  function pause(): void {
    pendingSeek = null;
    player.pause();
  }

  return {
    async play(positionMs, volume) {
      const seek = (pendingSeek = { positionMs });
      player.volume = volume;
      // Without zero tolerances, iOS seeks to any nearby position.
      await player.seekTo(positionMs / MS_PER_SECOND, 0, 0);
      if (pendingSeek !== seek) return;
      pendingSeek = null;
      player.play();
    },
    pause,
    getPositionMs: () => pendingSeek?.positionMs ?? player.currentTime * MS_PER_SECOND,
    dispose() {
      pause();
      // `remove` only unregisters the player. `release` frees its decoder and its media session.
      player.remove();
      player.release();
    },
  };
}

export function createAudio(uriAccess: UriAccess): Audio {
  function useRecorder(): VoiceRecorder {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(
      () => ({
        async start() {
          await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
          await recorder.prepareToRecordAsync();
          recorder.record();
        },
        getLevel: () => clamp(1 - (recorder.getStatus().metering ?? SILENCE_DB) / SILENCE_DB, 0, 1),
        async stop() {
          await recorder.stop();
          const { uri } = recorder;
          await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
          if (!uri) throw new Error("recorder.uri is null after stop");
          return createPickedFile(uriAccess, { name: `Voice${RECORDING_OPTIONS.extension}`, uri });
        },
      }),
      [recorder],
    );
  }

  return {
    createPlayer,
    useRecorder,
    requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  };
}
