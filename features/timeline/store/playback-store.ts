import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi, useStore } from "zustand";

import type { FrameSource } from "@/engine/animation/frame-source";
import { getFrameCount, isAnimated, listAudibleClips } from "@/engine/animation/timeline";
import type { Size } from "@/engine/geometry/point";
import { memoizeByIdentity } from "@/engine/memoize";
import { createPlayer, type Player } from "@/engine/render/playback/player";
import { createPictureSlot, type PictureSlot } from "@/features/canvas";
import { createClipPlayers, reportMediaFailure } from "@/features/timeline/services/editor-media";
import { createPreparedFrames } from "@/features/timeline/services/prepared-frames";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

/** One run of playback, from start to stop. */
export interface PlaybackRun {
  readonly frameSize: Size;
  readonly frameCount: number;
  readonly pictureSlot: PictureSlot;
}

interface PlaybackState {
  readonly run: PlaybackRun | null;
  readonly isLooping: boolean;
  /** From 0 to 100 during a long wait for frames. */
  readonly prerollPercent: number | null;
}

/** Plays once from the playhead while something is recorded. */
interface RecordingPass {
  /** Defaults to the animation of the drawing. */
  readonly source?: FrameSource;
  readonly isSilent?: boolean;
  readonly onFrameIndexChange?: (frameIndex: number) => void;
}

/** While it plays, the editor's own playhead rests. It catches up when playback stops. */
export interface Playback {
  readonly store: StoreApi<PlaybackState>;
  /** The frame index that plays. */
  readonly position: SharedValue<number>;
  start(pass?: RecordingPass): Promise<void>;
  stop(): void;
  /** Stops, and moves the playhead. */
  seek(frameIndex: number): void;
  stepFrame(direction: 1 | -1): void;
  /** Stops, and returns to the first frame if nothing follows the playhead. */
  rewindIfAtEnd(): void;
  /** Renders frames in the background for the next run. Does nothing during a run. */
  prepareFrames(): void;
  stopPreparing(): void;
  /** Stops, and frees the prepared frames. */
  releaseFrames(): void;
}

function createPlayback(scope: EditorScope): Playback {
  const { editor } = scope;
  const store = createStore<PlaybackState>(() => ({
    run: null,
    isLooping: true,
    prerollPercent: null,
  }));
  const position = makeMutable(0);
  const getFrameIndex = (): number => editor.documentStore.getState().frameIndex;
  const frames = createPreparedFrames(scope, () => store.getState().run && handleFailure());
  /** After `releaseFrames`, nothing is prepared in the background until the next run. */
  let isReleased = false;
  let player: Player | null = null;

  function stop(): void {
    const stoppedPlayer = player;
    player = null;
    stoppedPlayer?.dispose();
    if (stoppedPlayer) editor.setFrameIndex(stoppedPlayer.getFrameIndex());
    if (store.getState().run) store.setState({ run: null, prerollPercent: null });
  }

  function handleFailure(): void {
    stop();
    reportMediaFailure(scope);
  }

  function getStartIndex({ frameCount }: FrameSource): number {
    return getFrameIndex() < frameCount - 1 ? getFrameIndex() : 0;
  }

  async function start(pass?: RecordingPass): Promise<void> {
    stop();
    const drawing = editor.getDrawing();
    if (!isAnimated(drawing)) return;
    isReleased = false;
    const cache = frames.getCache(pass?.source);
    const startIndex = getStartIndex(cache.getSource());
    const run = {
      frameSize: cache.frameSize,
      frameCount: cache.getSource().frameCount,
      pictureSlot: createPictureSlot(editor.renderContext.skia),
    };
    position.set(startIndex);
    store.setState({ run });

    const clipPlayers = await createClipPlayers(
      scope,
      pass?.isSilent ? [] : listAudibleClips(drawing.layers),
    );
    if (store.getState().run !== run)
      return clipPlayers.forEach((unused) => unused.player.dispose());
    player = createPlayer({
      skia: editor.renderContext.skia,
      scheduler: editor.scheduler,
      cache,
      clipPlayers,
      lateFramePolicy: pass ? "drop" : "wait",
      requestFrame: (callback) => requestAnimationFrame(callback),
      isLooping: () => !pass && store.getState().isLooping,
      presentPicture: run.pictureSlot.presentPicture,
      onFrameIndexChange(frameIndex) {
        position.set(frameIndex);
        pass?.onFrameIndexChange?.(frameIndex);
      },
      onPrerollProgress(fraction) {
        const prerollPercent = fraction === null ? null : Math.floor(fraction * 100);
        if (prerollPercent !== store.getState().prerollPercent) store.setState({ prerollPercent });
      },
      onEnd: stop,
    });
    player.seek(startIndex);
    player.play();
  }

  function seek(frameIndex: number): void {
    stop();
    if (frameIndex >= 0 && frameIndex !== getFrameIndex()) editor.setFrameIndex(frameIndex);
  }

  return {
    store,
    position,
    start: (pass) => start(pass).catch(handleFailure),
    stop,
    seek,
    rewindIfAtEnd() {
      stop();
      if (getFrameIndex() === getFrameCount(editor.getDrawing()) - 1) seek(0);
    },
    prepareFrames() {
      if (isReleased || store.getState().run || !isAnimated(editor.getDrawing())) return;
      const cache = frames.getCache();
      cache.prepareFrames(getStartIndex(cache.getSource()));
    },
    stopPreparing() {
      if (!store.getState().run) frames.stopRendering();
    },
    releaseFrames() {
      stop();
      frames.releaseCache();
      isReleased = true;
    },
    stepFrame(direction) {
      stop();
      if (isAnimated(editor.getDrawing())) seek(getFrameIndex() + direction);
    },
  };
}

export const getPlayback = memoizeByIdentity(createPlayback);

export function usePlayback(): Playback {
  return getPlayback(useEditorScope());
}

export function usePlaybackState<Selection>(
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(usePlayback().store, selector);
}
