import { readFileSync } from "node:fs";

import { runCommand } from "@/dev/cli/run-command";
import { createContentBlob } from "@/engine/content-blob";
import type { MediaSource } from "@/engine/drawing/track";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import {
  createTestClip,
  createTestSource,
  createTestTrack,
  TRACK_ID,
} from "@/test/support/animation";
import { createTestDrawing } from "@/test/support/drawing-builders";
import { TEST_FILE_OPTIONS } from "@/test/support/drawing-session";

import { decodeFrames, findClickTimeMs } from "./clip-files";
import { createTemporaryPath, runTool, writeTemporaryFile } from "./external-tools";

/** Converts a drawing with one clip, which the ffmpeg `filterGraph` generates, to ProRes. */
async function convertClip(filterGraph: string, fields: Partial<MediaSource>, offsetMs = 0) {
  const mediaPath = createTemporaryPath(".mov");
  runTool("ffmpeg", ["-f", "lavfi", "-i", filterGraph, mediaPath]);
  const chunks = [createContentBlob(new Uint8Array(readFileSync(mediaPath)))];
  const clip = createTestClip({ source: createTestSource({ ...fields, chunks }), offsetMs });
  const layers = [createTestTrack(TRACK_ID, [], { fps: 4, clip })];
  const bytes = createDrawingFileBytes(
    createTestDrawing({ width: 16, height: 16, layers }),
    TEST_FILE_OPTIONS,
  );
  const outputPath = createTemporaryPath(".mov");
  await runCommand(["convert", writeTemporaryFile(".filbert", bytes), outputPath]);
  return outputPath;
}

test("the CLI exports a sound track at its offset", async () => {
  const outputPath = await convertClip("aevalsrc=0.9:d=1", {}, 500);

  expect(Math.abs(findClickTimeMs(outputPath) - 500)).toBeLessThan(5);
});

test("the CLI shows each frame of a video track for its duration", async () => {
  const video = { width: 16, height: 16, poster: createContentBlob(new Uint8Array(1)) };

  const outputPath = await convertClip("color=s=16x16:r=2:d=1,geq=lum=255*N:cb=128", {
    video,
    waveform: null,
  });

  expect(decodeFrames(outputPath).map(({ pixels }) => pixels[0] > 128)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
