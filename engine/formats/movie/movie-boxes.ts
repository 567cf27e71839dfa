// Section numbers refer to ISO/IEC 14496-12. The QuickTime File Format has the same layout, except where noted.
import { MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import { concatenateBytes, createDataView } from "@/engine/bytes";
import type { ClipFormat } from "@/engine/formats/clip/frame-writer";
import {
  encodeText,
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import { encodeBox } from "@/engine/formats/export/iso-box";

import {
  encodeSoundEntry,
  encodeVideoEntry,
  SOUND_SAMPLE_BYTE_COUNT,
  type VideoCodec,
} from "./sample-entries";

const MOVIE_TIMESCALE_HZ = MIX_SAMPLE_RATE_HZ;
const FIXED_POINT_ONE = 0x10000;
const FULL_VOLUME = 0x100;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000];
const UNDETERMINED_LANGUAGE = 0x55c4;
const TRACK_ENABLED_FLAGS = 3;
const SELF_CONTAINED_FLAG = 1;
const VIDEO_HEADER_FLAGS = 1;
const LARGE_SIZE_MARKER = 1;
const MINOR_VERSION = 0x200;

export const MEDIA_DATA_HEADER_BYTE_COUNT = 16;

/** The position in the file of one frame's picture or sound. */
export interface MediaChunk {
  readonly offset: number;
  readonly byteCount: number;
}

interface Track {
  readonly id: number;
  readonly handlerType: "vide" | "soun";
  /** Each sample lasts one unit of this timescale. */
  readonly timescaleHz: number;
  readonly sampleCount: number;
  readonly sampleEntry: Uint8Array;
  /** The sample-to-chunk and sample size boxes. */
  readonly sampleBoxes: readonly Uint8Array[];
  readonly chunks: readonly MediaChunk[];
}

function splitUint64(value: number): [number, number] {
  return [Math.floor(value / 2 ** 32), value % 2 ** 32];
}

/** Encodes version 0 of a box whose `fields` are followed by `rows` and their count. */
function encodeTable(type: string, fields: number[], rows: readonly number[][]): Uint8Array {
  const values = [0, ...fields, rows.length].concat(rows.flat());
  const payload = new Uint8Array(values.length * Uint32Array.BYTES_PER_ELEMENT);
  const view = createDataView(payload);
  values.forEach((value, index) => view.setUint32(index * Uint32Array.BYTES_PER_ELEMENT, value));
  return encodeBox(type, payload);
}

/** Section 4.3. */
export function encodeFileType({ container }: VideoCodec): Uint8Array {
  const brand = encodeText(container === "mov" ? "qt  " : "isom");
  return encodeBox("ftyp", brand, encodeUint32BigEndian(MINOR_VERSION), brand);
}

/** Section 8.1.1, with a 64-bit size, because ProRes passes 4 GB within minutes. */
export function encodeMediaDataHeader(payloadByteCount: number): Uint8Array {
  return concatenateBytes([
    encodeUint32BigEndian(LARGE_SIZE_MARKER),
    encodeText("mdat"),
    encodeUint32BigEndian(...splitUint64(MEDIA_DATA_HEADER_BYTE_COUNT + payloadByteCount)),
  ]);
}

function createVideoTrack(
  format: ClipFormat,
  codec: VideoCodec,
  chunks: readonly MediaChunk[],
): Track {
  const sampleSizeRows = chunks.map(({ byteCount }) => [byteCount]);
  return {
    id: 1,
    handlerType: "vide",
    timescaleHz: format.fps,
    sampleCount: chunks.length,
    sampleEntry: encodeVideoEntry(format, codec),
    sampleBoxes: [encodeTable("stsc", [], [[1, 1, 1]]), encodeTable("stsz", [0], sampleSizeRows)],
    chunks,
  };
}

function createSoundTrack(chunks: readonly MediaChunk[]): Track {
  const sampleCounts = chunks.map(({ byteCount }) => byteCount / SOUND_SAMPLE_BYTE_COUNT);
  const sampleCount = sampleCounts.reduce((sum, count) => sum + count, 0);
  // Section 8.7.4: a row starts each run of chunks with equal sample counts.
  const runRows = sampleCounts.flatMap((count, index) =>
    count === sampleCounts[index - 1] ? [] : [[index + 1, count, 1]],
  );
  return {
    id: 2,
    handlerType: "soun",
    timescaleHz: MIX_SAMPLE_RATE_HZ,
    sampleCount,
    sampleEntry: encodeSoundEntry(),
    sampleBoxes: [
      encodeTable("stsc", [], runRows),
      encodeBox("stsz", encodeUint32BigEndian(0, SOUND_SAMPLE_BYTE_COUNT, sampleCount)),
    ],
    chunks,
  };
}

function getMovieDuration({ sampleCount, timescaleHz }: Track): number {
  return Math.round((sampleCount * MOVIE_TIMESCALE_HZ) / timescaleHz);
}

/** Section 8.3.2. The creation and modification times are 0, which means unknown. */
function encodeTrackHeader(track: Track, { width, height }: ClipFormat): Uint8Array {
  const isVideo = track.handlerType === "vide";
  const size = isVideo ? [width * FIXED_POINT_ONE, height * FIXED_POINT_ONE] : [0, 0];
  return encodeBox(
    "tkhd",
    encodeUint32BigEndian(TRACK_ENABLED_FLAGS, 0, 0, track.id, 0, getMovieDuration(track), 0, 0),
    encodeUint16BigEndian(0, 0, isVideo ? 0 : FULL_VOLUME, 0),
    encodeUint32BigEndian(...IDENTITY_MATRIX, ...size),
  );
}

/** Section 8.5.1. Without a sync sample box, every sample is a key frame. */
function encodeSampleTable({ sampleEntry, sampleCount, sampleBoxes, chunks }: Track): Uint8Array {
  const offsetRows = chunks.map(({ offset }) => splitUint64(offset));
  return encodeBox(
    "stbl",
    encodeBox("stsd", encodeUint32BigEndian(0, 1), sampleEntry),
    encodeTable("stts", [], [[sampleCount, 1]]),
    ...sampleBoxes,
    encodeTable("co64", [], offsetRows),
  );
}

/** Section 8.4. */
function encodeMedia(track: Track, { container }: VideoCodec): Uint8Array {
  const { handlerType, timescaleHz, sampleCount } = track;
  // Only QuickTime names the type of the handler component.
  const componentType = container === "mov" ? encodeText("mhlr") : encodeUint32BigEndian(0);
  const emptyName = Uint8Array.of(0);
  const mediaHeader =
    handlerType === "vide"
      ? encodeBox("vmhd", encodeUint32BigEndian(VIDEO_HEADER_FLAGS, 0, 0))
      : encodeBox("smhd", encodeUint32BigEndian(0, 0));
  const dataLocation = encodeBox("url ", encodeUint32BigEndian(SELF_CONTAINED_FLAG));
  return encodeBox(
    "mdia",
    encodeBox(
      "mdhd",
      encodeUint32BigEndian(0, 0, 0, timescaleHz, sampleCount),
      encodeUint16BigEndian(UNDETERMINED_LANGUAGE, 0),
    ),
    encodeBox(
      "hdlr",
      encodeUint32BigEndian(0),
      componentType,
      encodeText(handlerType),
      encodeUint32BigEndian(0, 0, 0),
      emptyName,
    ),
    encodeBox(
      "minf",
      mediaHeader,
      encodeBox("dinf", encodeBox("dref", encodeUint32BigEndian(0, 1), dataLocation)),
      encodeSampleTable(track),
    ),
  );
}

/** Section 8.2.2. */
function encodeMovieHeader(tracks: readonly Track[]): Uint8Array {
  const duration = Math.max(...tracks.map(getMovieDuration));
  const nextTrackId = tracks.length + 1;
  return encodeBox(
    "mvhd",
    encodeUint32BigEndian(0, 0, 0, MOVIE_TIMESCALE_HZ, duration, FIXED_POINT_ONE),
    encodeUint16BigEndian(FULL_VOLUME, 0),
    encodeUint32BigEndian(0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, nextTrackId),
  );
}

/** Section 8.2.1: the index of the movie. It has no sound track if `soundChunks` is empty. */
export function encodeMovieIndex(
  format: ClipFormat,
  codec: VideoCodec,
  videoChunks: readonly MediaChunk[],
  soundChunks: readonly MediaChunk[],
): Uint8Array {
  const tracks = [createVideoTrack(format, codec, videoChunks)];
  if (soundChunks.length > 0) tracks.push(createSoundTrack(soundChunks));
  return encodeBox(
    "moov",
    encodeMovieHeader(tracks),
    ...tracks.map((track) =>
      encodeBox("trak", encodeTrackHeader(track, format), encodeMedia(track, codec)),
    ),
  );
}
