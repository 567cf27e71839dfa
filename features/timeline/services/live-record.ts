import { createStore } from "zustand";

import { createAnimationSource } from "@/engine/animation/frame-source";
import { createLiveTake, type LiveTake } from "@/engine/animation/live-take";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import {
  convertIndexToTimeMs,
  countFramesBefore,
  getFrameCount,
  getTimelineFps,
} from "@/engine/animation/timeline";
import { getScreenScale } from "@/engine/geometry/viewport";
import { memoizeByIdentity } from "@/engine/memoize";
import { getPlayback } from "@/features/timeline/store/playback-store";
import type { EditorScope } from "@/store/editor-store";

import { getMediaCache } from "./editor-media";
import { commitTimelineEdit, selectTargetTrack } from "./timeline-commands";

/** A take may run this long even if the animation is shorter. */
const MIN_TAKE_DURATION_MS = 10_000;
/** The keyframes follow the finger within this many screen points. */
const PATH_TOLERANCE = 4;

interface LiveRecordState {
  /** While armed, gestures on the canvas move the target track. */
  readonly isArmed: boolean;
  readonly take: LiveTake | null;
}

export const getLiveRecordStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore<LiveRecordState>(() => ({ isArmed: false, take: null })),
);

function commitTake(scope: EditorScope, take: LiveTake): void {
  const { editor } = scope;
  const { drawing, frameIndex } = editor.documentStore.getState();
  const endMs = getPlayheadTimeMs({ drawing, frameIndex: frameIndex + 1 });
  const edit = take.finish(endMs, PATH_TOLERANCE / getScreenScale(editor.getViewport()));
  if (!edit) return;
  commitTimelineEdit(editor, edit);
  editor.setFrameIndex(frameIndex + 1);
}

/** Plays from the playhead unless a take is running. The take is committed when playback stops. */
export function startTake(scope: EditorScope): void {
  const store = getLiveRecordStore(scope);
  const playback = getPlayback(scope);
  const state = scope.editor.documentStore.getState();
  const trackLayer = selectTargetTrack(state);
  if (store.getState().take || !trackLayer) return;

  const { drawing, frameIndex } = state;
  const fps = getTimelineFps(drawing);
  const take = createLiveTake(drawing, trackLayer, getPlayheadTimeMs(state));
  store.setState({ take });
  void playback.start({
    source: {
      fps,
      frameCount: Math.max(
        getFrameCount(drawing),
        frameIndex + countFramesBefore(MIN_TAKE_DURATION_MS, fps),
      ),
      getFrame: (...parameters) =>
        createAnimationSource(take.getPreviewDrawing(), getMediaCache(scope)).getFrame(
          ...parameters,
        ),
      isLive: true,
    },
    onFrameIndexChange: (playedIndex) => take.advanceTo(convertIndexToTimeMs(playedIndex, fps)),
  });

  const unsubscribe = playback.store.subscribe(({ run }) => {
    if (run) return;
    unsubscribe();
    store.setState({ isArmed: false, take: null });
    // An undo during the take discards it.
    if (scope.editor.getDrawing() === drawing) commitTake(scope, take);
  });
}

/** Arming during playback keeps it playing. */
export function setLiveRecordArmed(scope: EditorScope, isArmed: boolean): void {
  const store = getLiveRecordStore(scope);
  if (store.getState().isArmed === isArmed) return;
  const playback = getPlayback(scope);
  const wasPlaying = playback.store.getState().run !== null;
  playback.stop();
  store.setState({ isArmed });
  if (isArmed && wasPlaying) startTake(scope);
}

export function togglePlayback(scope: EditorScope): void {
  const playback = getPlayback(scope);
  if (playback.store.getState().run) playback.stop();
  else if (getLiveRecordStore(scope).getState().isArmed) startTake(scope);
  else void playback.start();
}
