import type { MediaDecoder } from "@/engine/animation/media-decoder";
import { listTracks } from "@/engine/animation/timeline";
import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  createGroupLayer,
  type Layer,
  type LayerId,
  type TrackLayer,
} from "@/engine/drawing/layer";
import type { MediaClip, MediaSource, Track } from "@/engine/drawing/track";

import {
  BLUE,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  GREEN,
  RED,
} from "./drawing-builders";

export const TRACK_ID = 10;

/** For drawings that have no media. */
export const UNUSED_DECODER: MediaDecoder = {
  decodeAudio: () => Promise.reject(new Error("decodeAudio was not expected")),
  decodeVideoFrame: () => Promise.reject(new Error("decodeVideoFrame was not expected")),
};

/** Returns a layer with one 20-pixel square at the top of the canvas. */
export function createSquareFrame(id: LayerId, minX: number, color: Color): Layer {
  return createTestLayer(id, [
    createRectangleFill(id, { minX, minY: 0, maxX: minX + 20, maxY: 20 }, color),
  ]);
}

export function createTestTrack(
  id: LayerId,
  children: readonly Layer[],
  fields: Partial<Track> = {},
): TrackLayer {
  return {
    ...createGroupLayer({ id, name: `Track ${id}`, children }),
    track: {
      fps: 12,
      repeats: false,
      anchor: { x: 0, y: 0 },
      keyframes: [],
      clip: null,
      ...fields,
    },
  };
}

/** One track whose frames 1, 2 and 3 have a red, a green and a blue square at x = 0, 20 and 40. */
export function createTestAnimation(fields: Partial<Track> = {}): Drawing {
  const frames = [RED, GREEN, BLUE].map((color, index) =>
    createSquareFrame(index + 1, 20 * index, color),
  );
  return createTestDrawing({ layers: [createTestTrack(TRACK_ID, frames, fields)] });
}

export function getTrack(drawing: Drawing, trackId: LayerId = TRACK_ID): TrackLayer {
  return listTracks(drawing).filter(({ id }) => id === trackId)[0];
}

export function createTestSource(fields: Partial<MediaSource> = {}): MediaSource {
  return {
    chunks: [],
    fileExtension: "m4a",
    durationMs: 1000,
    waveform: new Uint8Array(),
    video: null,
    ...fields,
  };
}

export function createTestClip(fields: Partial<MediaClip> = {}): MediaClip {
  const { source = createTestSource() } = fields;
  return {
    source,
    offsetMs: 0,
    trimStartMs: 0,
    trimEndMs: source.durationMs,
    volume: 1,
    ...fields,
  };
}
