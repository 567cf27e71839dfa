import { concatenateBytes } from "@/engine/bytes";
import { encodeHevcPicture } from "@/engine/formats/hevc/encode-hevc-picture";
import { encodeParameterSets, type HevcFormat } from "@/engine/formats/hevc/hevc-configuration";
import { createPainting } from "@/test/support/export-drawings";

import {
  computePsnrDb,
  createTemporaryPath,
  decodeWithImageMagick,
  runTool,
  writeTemporaryFile,
} from "./external-tools";
import { renderCanvas, runJob } from "./still-files";

const START_CODE = Uint8Array.of(0, 0, 0, 1);

test.each(["4:2:0", "4:4:4"] as const)("ffmpeg decodes a %s HEVC picture", async (chromaFormat) => {
  const image = renderCanvas(createPainting(), { scale: 2 });
  const format: HevcFormat = { width: 400, height: 400, chromaFormat, colorProfile: "srgb" };
  const decodedPath = createTemporaryPath(".png");

  const picture = await runJob(encodeHevcPicture(image, format));

  const units = [...encodeParameterSets(format), picture.subarray(4)];
  const streamPath = writeTemporaryFile(
    ".hevc",
    concatenateBytes(units.flatMap((unit) => [START_CODE, unit])),
  );
  runTool("ffmpeg", [
    "-xerror",
    "-err_detect",
    "explode",
    "-i",
    streamPath,
    "-sws_flags",
    "accurate_rnd+full_chroma_int",
    decodedPath,
  ]);
  expect(computePsnrDb(decodeWithImageMagick(decodedPath), image)).toBeGreaterThan(38);
});
