import type { SoundPlayer } from "@/engine/animation/playback-clock";
import { MS_PER_SECOND } from "@/engine/animation/timeline";

/** Unlike the web players of expo-audio and expo-video, it needs no view and may pause at any time. */
export async function createBrowserSoundPlayer(uri: string): Promise<SoundPlayer> {
  const element = new Audio(uri);
  return {
    play(positionMs, volume) {
      element.volume = volume;
      element.currentTime = positionMs / MS_PER_SECOND;
      // A pause before the sound has started rejects the promise.
      element.play().catch(() => undefined);
    },
    pause: () => element.pause(),
    getPositionMs: () => element.currentTime * MS_PER_SECOND,
    dispose: () => element.pause(),
  };
}
