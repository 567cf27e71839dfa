import type { MediaClip } from "@/engine/drawing/track";

import { getSourceTimeMs, isClipActive } from "./timeline";

/** A player whose position rests this long has ended or was interrupted, and is no longer followed. */
const STALL_TIMEOUT_MS = 500;

/** Plays the sound of one media file. Sound starts some time after `play`. */
export interface SoundPlayer {
  play(positionMs: number, volume: number): void;
  pause(): void;
  /** Returns the position given to `play` until the sound has started. */
  getPositionMs(): number;
  dispose(): void;
}

export interface ClipPlayer {
  readonly clip: MediaClip;
  readonly player: SoundPlayer;
}

/**
 * The time of playback. It follows the sound that has played longest, because correcting the picture
 * is invisible and correcting a sound is audible. Other sounds restart when they drift from it.
 */
export interface PlaybackClock {
  /** Pauses all sound. The next `advance` starts it again from `timeMs`. */
  seek(timeMs: number): void;
  /** Returns the timeline time after `elapsedMs` of real time. */
  advance(elapsedMs: number): number;
}

interface ActiveSound extends ClipPlayer {
  /** The timeline time that the player last reported. */
  timeMs: number;
  stalledMs: number;
  hasStarted: boolean;
}

export function createPlaybackClock(
  clipPlayers: readonly ClipPlayer[],
  toleranceMs: number,
): PlaybackClock {
  let timeMs = 0;
  let startLatencyMs = 0;
  let sounds: ActiveSound[] = [];

  function startSound({ clip, player }: ClipPlayer, isJoining: boolean): ActiveSound {
    // The clock waits for the first sound. One that joins it must aim ahead by its own latency.
    const startMs = isJoining ? timeMs + startLatencyMs : timeMs;
    player.play(getSourceTimeMs(clip, startMs), clip.volume);
    return { clip, player, timeMs: readTimeMs({ clip, player }), stalledMs: 0, hasStarted: false };
  }

  function readTimeMs({ clip, player }: ClipPlayer): number {
    return player.getPositionMs() - getSourceTimeMs(clip, 0);
  }

  function updateSound(sound: ActiveSound, elapsedMs: number): void {
    const advancedMs = readTimeMs(sound) - sound.timeMs;
    sound.stalledMs += elapsedMs;
    if (advancedMs <= 0) return;
    if (!sound.hasStarted)
      startLatencyMs = Math.min(STALL_TIMEOUT_MS, Math.max(0, sound.stalledMs - advancedMs));
    sound.timeMs += advancedMs;
    sound.stalledMs = 0;
    sound.hasStarted = true;
  }

  function hasDrifted(sound: ActiveSound): boolean {
    return (
      sound.hasStarted && sound.stalledMs === 0 && Math.abs(sound.timeMs - timeMs) > toleranceMs
    );
  }

  function stopEndedSounds(): void {
    const endedSounds = sounds.filter(
      ({ clip }) => timeMs >= clip.offsetMs && !isClipActive(clip, timeMs),
    );
    endedSounds.forEach(({ player }) => player.pause());
    sounds = sounds.filter((sound) => !endedSounds.includes(sound));
  }

  function startDueSounds(isJoining: boolean): void {
    const dueTimeMs = isJoining ? timeMs + startLatencyMs : timeMs;
    for (const clipPlayer of clipPlayers) {
      const isPlaying = sounds.some(({ player }) => player === clipPlayer.player);
      if (!isPlaying && isClipActive(clipPlayer.clip, dueTimeMs))
        sounds.push(startSound(clipPlayer, isJoining));
    }
  }

  return {
    seek(nextTimeMs) {
      sounds.forEach(({ player }) => player.pause());
      sounds = [];
      timeMs = nextTimeMs;
    },

    advance(elapsedMs) {
      timeMs += elapsedMs;
      sounds.forEach((sound) => updateSound(sound, elapsedMs));
      const leader = sounds.find((sound) => sound.stalledMs < STALL_TIMEOUT_MS);
      // A player may report its position in steps. Between them, the clock runs on real time.
      if (leader && (!leader.hasStarted || leader.stalledMs === 0)) timeMs = leader.timeMs;

      stopEndedSounds();
      const isLeaderRunning = leader?.hasStarted ?? false;
      sounds = sounds.map((sound) =>
        isLeaderRunning && hasDrifted(sound) ? startSound(sound, true) : sound,
      );
      startDueSounds(isLeaderRunning);
      return timeMs;
    },
  };
}
