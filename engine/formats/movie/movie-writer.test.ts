import { collectBytes } from "@/engine/formats/export/byte-sink";
import { runJobSync } from "@/engine/jobs/job";

import { encodeMediaDataHeader, encodeMovieIndex } from "./movie-boxes";
import { createMovieWriter } from "./movie-writer";

const FORMAT = { width: 1, height: 1, fps: 24, frameCount: 2, hasAlpha: false, hasSound: false };
const IMAGE = { width: 1, height: 1, pixels: new Uint8Array(4) };
const CODEC = {
  container: "mov",
  fourCharacterCode: "apcn",
  *encodeFrame() {
    return new TextEncoder().encode("first frame");
  },
} as const;
const FIVE_GIBIBYTES = 5 * 2 ** 30;

test("a frame is written before the next one arrives", () => {
  const bytes = runJobSync(
    collectBytes((sink) =>
      createMovieWriter(FORMAT, sink, CODEC).writeFrame(IMAGE, 0, new Int16Array()),
    ),
  );

  expect(new TextDecoder().decode(bytes)).toMatch(/first frame$/);
});

test("the media data header holds a size past 32 bits", () => {
  const header = Buffer.from(encodeMediaDataHeader(FIVE_GIBIBYTES));

  expect(Number(header.readBigUInt64BE(8))).toBe(FIVE_GIBIBYTES + header.length);
});

test("the index holds an offset past 32 bits", () => {
  const chunks = [{ offset: FIVE_GIBIBYTES, byteCount: 1 }];

  const index = Buffer.from(encodeMovieIndex(FORMAT, CODEC, chunks, []));

  expect(Number(index.readBigUInt64BE(index.indexOf("co64") + 12))).toBe(FIVE_GIBIBYTES);
});
