import type { PcmAudio } from "@/engine/animation/pcm-audio";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { Size } from "@/engine/geometry/point";

export interface MediaInfo {
  readonly durationMs: number;
  readonly hasAudio: boolean;
  /** The displayed size, or null if the file has no video. */
  readonly videoSize: Size | null;
}

export interface VideoWriter extends FrameWriter {
  /** False if the device has no HEVC encoder for the size, and so writes H.264. */
  readonly isHevc: boolean;
  /** Releases the encoder, whether or not the file is finished. */
  dispose(): void;
}

/** The system's codecs. Each `path` is a `FileSystem` path, and an undecodable file rejects. */
export interface MediaCodec {
  /** Resolves with the primary image, upright and with its color profile. */
  convertHeicToPng(bytes: Uint8Array): Promise<Uint8Array>;
  probeMedia(path: string): Promise<MediaInfo>;
  /** A range that extends past the end of the sound is clamped. */
  decodeAudio(path: string, startMs: number, durationMs: number): Promise<PcmAudio>;
  /** Resolves with the frame that shows at `timeMs`, in a format that Skia decodes. */
  decodeVideoFrame(path: string, timeMs: number, maxSidePx: number): Promise<Uint8Array>;
  /** Starts an MP4 file of opaque frames. Only one writer may be open at a time. */
  openVideoWriter(path: string, format: ClipFormat): Promise<VideoWriter>;
}
