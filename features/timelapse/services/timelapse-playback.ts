import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";

import {
  createTimelapseSource,
  getTimelapseDurationMs,
  type Timelapse,
} from "@/engine/animation/timelapse";
import { convertIndexToTimeMs, MS_PER_SECOND } from "@/engine/animation/timeline";
import type { Size } from "@/engine/geometry/point";
import { createFrameCache } from "@/engine/render/playback/frame-cache";
import { createPlayer, type Player } from "@/engine/render/playback/player";
import { createPictureSlot, type PictureSlot } from "@/features/canvas";
import type { Services } from "@/services/services";

const SPEEDS = [1, 2, 4, 16, 64, 0.5];
/** A longer timelapse starts at a higher speed. */
const MAX_INITIAL_DURATION_MS = 60_000;

interface TimelapseState {
  readonly isPlaying: boolean;
  readonly isLooping: boolean;
  readonly speed: number;
  /** Rounded down to a second, so that it changes rarely. */
  readonly elapsedMs: number;
  readonly hasFailed: boolean;
}

export interface TimelapsePlayback extends PictureSlot {
  readonly store: StoreApi<TimelapseState>;
  /** From 0 to 1. */
  readonly progress: SharedValue<number>;
  /** Renders from the current progress until the returned function is called. */
  attachPlayer(frameSize: Size, speed: number): () => void;
  togglePlaying(): void;
  selectNextSpeed(): void;
  /** Pauses at `fraction` of the timelapse. */
  seek(fraction: number): void;
}

export function createTimelapsePlayback(
  { renderContext, scheduler, clock }: Services,
  timelapse: Timelapse,
): TimelapsePlayback {
  const initialSpeed = SPEEDS.find(
    (speed) => getTimelapseDurationMs(timelapse, speed) <= MAX_INITIAL_DURATION_MS,
  );
  const store = createStore<TimelapseState>(() => ({
    isPlaying: true,
    isLooping: false,
    speed: initialSpeed ?? Math.max(...SPEEDS),
    elapsedMs: 0,
    hasFailed: false,
  }));
  const pictureSlot = createPictureSlot(renderContext.skia);
  const progress = makeMutable(0);
  let player: Player | null = null;
  let lastIndex = 1;

  return {
    ...pictureSlot,
    store,
    progress,

    attachPlayer(frameSize, speed) {
      const source = createTimelapseSource(timelapse, getTimelapseDurationMs(timelapse, speed));
      lastIndex = source.frameCount - 1;
      const cache = createFrameCache({
        context: renderContext,
        scheduler,
        source,
        frameSize,
        getTimeMs: clock.getTimeMs,
        onError: () => store.setState({ hasFailed: true }),
      });
      player = createPlayer({
        skia: renderContext.skia,
        scheduler,
        cache,
        clipPlayers: [],
        lateFramePolicy: "drop",
        requestFrame: (callback) => requestAnimationFrame(callback),
        isLooping: () => store.getState().isLooping,
        presentPicture: pictureSlot.presentPicture,
        onFrameIndexChange(frameIndex) {
          progress.set(frameIndex / lastIndex);
          store.setState({ elapsedMs: Math.floor(frameIndex / source.fps) * MS_PER_SECOND });
        },
        onEnd: () =>
          store.setState({
            isPlaying: false,
            elapsedMs: convertIndexToTimeMs(source.frameCount, source.fps),
          }),
      });
      player.seek(Math.round(progress.get() * lastIndex));
      if (store.getState().isPlaying) player.play();
      const disposePlayer = player.dispose;
      return () => {
        disposePlayer();
        cache.dispose();
      };
    },

    togglePlaying() {
      const isPlaying = !store.getState().isPlaying;
      store.setState({ isPlaying });
      if (!isPlaying) return player?.pause();
      if (player?.getFrameIndex() === lastIndex) player.seek(0);
      player?.play();
    },

    selectNextSpeed: () =>
      store.setState(({ speed }) => ({
        speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length],
      })),

    seek(fraction) {
      store.setState({ isPlaying: false });
      player?.pause();
      player?.seek(Math.round(fraction * lastIndex));
    },
  };
}
