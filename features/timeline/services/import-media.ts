import { listTracks } from "@/engine/animation/timeline";
import { addMediaTrack } from "@/engine/animation/track-edits";
import { computeWaveform } from "@/engine/animation/waveform";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { MediaSource } from "@/engine/drawing/track";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import {
  LimitExceededError,
  MAX_MEDIA_BYTE_COUNT,
  MAX_MEDIA_MEGABYTE_COUNT,
} from "@/engine/limits";
import type { PickedFile } from "@/services/file-picker";
import type { EditorScope } from "@/store/editor-store";
import type { Notice } from "@/store/notice-store";

import { getMediaCache } from "./editor-media";
import { commitTimelineEdit } from "./timeline-commands";

const CHUNK_BYTE_COUNT = 256 * 1024;
const POSTER_SIDE_PX = 512;
/** A recording that was stopped at once has no sound to play. */
const MIN_DURATION_MS = 100;

function assertMediaFits(drawing: Drawing, addedByteCount: number): void {
  const chunks = new Set(
    listTracks(drawing).flatMap(({ track }) => track.clip?.source.chunks ?? []),
  );
  const byteCount = [...chunks].reduce((sum, { bytes }) => sum + bytes.length, addedByteCount);
  if (byteCount > MAX_MEDIA_BYTE_COUNT) {
    throw new LimitExceededError(
      `byteCount ${byteCount} exceeds MAX_MEDIA_BYTE_COUNT ${MAX_MEDIA_BYTE_COUNT}`,
    );
  }
}

function* readChunks(drawing: Drawing, file: PickedFile): Job<ContentBlob[]> {
  assertMediaFits(drawing, file.byteCount);
  const bytes = yield* awaitPromise(file.readBytes());
  // Some providers report no size.
  assertMediaFits(drawing, bytes.length);
  const chunks: ContentBlob[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(createContentBlob(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
    yield;
  }
  return chunks;
}

function* analyzeMedia(
  scope: EditorScope,
  content: Pick<MediaSource, "chunks" | "fileExtension">,
): Job<MediaSource> {
  const { mediaCodec } = scope.services;
  const path = yield* awaitPromise(getMediaCache(scope).getPath(content));
  const { durationMs, hasAudio, videoSize } = yield* awaitPromise(mediaCodec.probeMedia(path));
  if (!(durationMs >= MIN_DURATION_MS) || !(hasAudio || videoSize)) {
    throw new Error(`media with durationMs ${durationMs} has no playable sound or video`);
  }
  const waveform = hasAudio
    ? yield* computeWaveform(durationMs, (...range) => mediaCodec.decodeAudio(path, ...range))
    : null;
  const video = videoSize && {
    ...videoSize,
    poster: createContentBlob(
      yield* awaitPromise(mediaCodec.decodeVideoFrame(path, 0, POSTER_SIDE_PX)),
    ),
  };
  return { ...content, durationMs, waveform, video };
}

/** Stores `file` in the drawing as a track that starts at `offsetMs`, in one history step. */
export function* importMedia(scope: EditorScope, file: PickedFile, offsetMs: number): Job {
  const { editor } = scope;
  const [, name = file.name, fileExtension = "mp4"] = /^(.+)\.(\w+)$/.exec(file.name) ?? [];
  const chunks = yield* readChunks(editor.getDrawing(), file);
  const source = yield* analyzeMedia(scope, { chunks, fileExtension });
  for (const chunk of chunks) {
    editor.session.appendBlob(chunk);
    yield;
  }
  commitTimelineEdit(editor, addMediaTrack(editor.getDrawing(), name, source, offsetMs));
}

export function describeImportFailure(fileName: string, error: unknown): Notice {
  const isTooLarge = error instanceof LimitExceededError;
  return {
    title: `“${fileName}” ${isTooLarge ? "is too large" : "couldn’t be added"}`,
    message: isTooLarge
      ? `A drawing holds up to ${MAX_MEDIA_MEGABYTE_COUNT} MB of sound and video. Trim the clip and try again.`
      : "It may be damaged, or this device may be out of storage.",
    isError: true,
  };
}
