import type { SoundPlayer } from "@/engine/animation/playback-clock";
import type { Audio, VoiceRecorder } from "@/services/audio";
import type { FilePicker } from "@/services/file-picker";
import type { Video } from "@/services/video";

import { encodeFakeMedia } from "./fake-media-codec";

export interface FakeAudio extends Audio {
  isMicrophoneAllowed: boolean;
}

export interface FakeSoundPlayer extends SoundPlayer {
  isAudible(): boolean;
}

interface FakePlayerOptions {
  /** The delay from `play` to the first sound. */
  readonly latencyMs?: number;
  /** The speed of the player's clock relative to `getTimeMs`. */
  readonly rate?: number;
}

export function createFakeSoundPlayer(
  getTimeMs: () => number,
  { latencyMs = 0, rate = 1 }: FakePlayerOptions = {},
): FakeSoundPlayer {
  let startPositionMs = 0;
  let startTimeMs = Infinity;
  const getPositionMs = (): number =>
    startPositionMs + Math.max(0, getTimeMs() - startTimeMs) * rate;

  function pause(): void {
    startPositionMs = getPositionMs();
    startTimeMs = Infinity;
  }

  return {
    play(positionMs) {
      startPositionMs = positionMs;
      startTimeMs = getTimeMs() + latencyMs;
    },
    pause,
    getPositionMs,
    isAudible: () => getTimeMs() > startTimeMs,
    dispose: pause,
  };
}

function createFakeRecorder(): VoiceRecorder {
  let startTimeMs = 0;
  return {
    async start() {
      startTimeMs = Date.now();
    },
    getLevel: () => 0.5,
    async stop() {
      const bytes = encodeFakeMedia({ durationMs: Date.now() - startTimeMs });
      return {
        name: "Voice.m4a",
        uri: "file:///Voice.m4a",
        byteCount: bytes.length,
        readBytes: async () => bytes,
        release: () => undefined,
      };
    },
  };
}

export function createFakeAudio(): FakeAudio {
  const recorder = createFakeRecorder();
  return {
    isMicrophoneAllowed: true,
    createPlayer: async () => createFakeSoundPlayer(Date.now),
    useRecorder: () => recorder,
    async requestMicrophone() {
      return this.isMicrophoneAllowed;
    },
  };
}

/** The simulated user picks the first file of `filePicker` as the video. */
export function createFakeVideo(filePicker: FilePicker): Video {
  return {
    pickVideo: async () => (await filePicker.pickFiles()).at(0) ?? null,
    createPlayer: async () => createFakeSoundPlayer(Date.now),
    createThumbnails: async () => [],
    Preview: () => null,
  };
}
