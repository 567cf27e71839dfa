import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi, useStore } from "zustand";

import { createAnimationSource, type FrameSource } from "@/engine/animation/frame-source";
import { getFrameCount, isAnimated, listAudibleClips } from "@/engine/animation/timeline";
import type { Size } from "@/engine/geometry/point";
import { memoizeByIdentity } from "@/engine/memoize";
import { computePlaybackSize } from "@/engine/render/playback/playback-size";
import { createPlayer, type Player } from "@/engine/render/playback/player";
import { createPictureSlot, type PictureSlot } from "@/features/canvas";
import {
  createClipPlayers,
  getMediaCache,
  reportMediaFailure,
} from "@/features/timeline/services/editor-media";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

const PREROLL_TIMEOUT_MS = 500;

/** One run of playback, from start to stop. */
export interface PlaybackRun {
  readonly frameSize: Size;
  readonly frameCount: number;
  readonly pictureSlot: PictureSlot;
}

interface PlaybackState {
  readonly run: PlaybackRun | null;
  readonly isLooping: boolean;
}

/** Plays once from the playhead while something is recorded. */
interface RecordingPass {
  readonly source: FrameSource;
  readonly isSilent?: boolean;
  /** Set if the frames change while they play, so that none is rendered ahead. */
  readonly isLive?: boolean;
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
}

function createPlayback(scope: EditorScope): Playback {
  const { editor } = scope;
  const store = createStore<PlaybackState>(() => ({ run: null, isLooping: true }));
  const position = makeMutable(0);
  const getFrameIndex = (): number => editor.documentStore.getState().frameIndex;
  let player: Player | null = null;

  function stop(): void {
    const stoppedPlayer = player;
    player = null;
    stoppedPlayer?.dispose();
    if (stoppedPlayer) editor.setFrameIndex(stoppedPlayer.getFrameIndex());
    if (store.getState().run) store.setState({ run: null });
  }

  function handleFailure(): void {
    stop();
    reportMediaFailure(scope);
  }

  async function start(pass?: RecordingPass): Promise<void> {
    stop();
    const drawing = editor.getDrawing();
    if (!isAnimated(drawing)) return;
    const source = pass?.source ?? createAnimationSource(drawing, getMediaCache(scope));
    const startIndex = getFrameIndex() < source.frameCount - 1 ? getFrameIndex() : 0;
    const run = {
      frameSize: computePlaybackSize(drawing, editor.getViewport()),
      frameCount: source.frameCount,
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
      context: editor.renderContext,
      scheduler: editor.scheduler,
      source,
      frameSize: run.frameSize,
      maxFrameCount: pass?.isLive ? 1 : undefined,
      clipPlayers,
      prerollTimeoutMs: pass ? 0 : PREROLL_TIMEOUT_MS,
      requestFrame: (callback) => requestAnimationFrame(callback),
      isLooping: () => !pass && store.getState().isLooping,
      presentPicture: run.pictureSlot.presentPicture,
      onFrameIndexChange(frameIndex) {
        position.set(frameIndex);
        pass?.onFrameIndexChange?.(frameIndex);
      },
      onEnd: stop,
      onError: handleFailure,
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
