import { Zlib } from "fflate";

import type { ByteSink } from "@/engine/formats/export/byte-sink";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

import { encodePngChunk } from "./png-chunks";

const FILTER_UP = 2;
const STEP_BYTE_COUNT = 4096;

export interface ImageDataEncoder {
  writeStrip(strip: PixelImage): Job;
  finishImage(): Job;
}

/** Streams the IDAT chunks of an 8-bit RGBA image. */
export function createImageDataEncoder(width: number, sink: ByteSink): ImageDataEncoder {
  const rowLength = width * CHANNEL_COUNT;
  const compressedParts: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1 }, (data) => compressedParts.push(data));
  const previousRow = new Uint8Array(rowLength);

  function* compressRow(row: Uint8Array): Job {
    compressor.push(Uint8Array.of(FILTER_UP));
    for (let offset = 0; offset < rowLength; offset += STEP_BYTE_COUNT) {
      const filtered = row.slice(offset, offset + STEP_BYTE_COUNT);
      for (let index = 0; index < filtered.length; index++)
        filtered[index] -= previousRow[offset + index];
      yield;
      compressor.push(filtered);
      // Otherwise fflate gathers its input and compresses it in one long call.
      compressor.flush();
      yield;
    }
    previousRow.set(row);
  }

  function* writeChunk(): Job {
    if (compressedParts.length > 0)
      yield* sink.write(encodePngChunk("IDAT", ...compressedParts.splice(0)));
  }

  return {
    *writeStrip({ height, pixels }) {
      for (let y = 0; y < height; y++) {
        yield* compressRow(pixels.subarray(y * rowLength, (y + 1) * rowLength));
        yield* writeChunk();
        yield y / height;
      }
    },
    *finishImage() {
      compressor.push(new Uint8Array(0), true);
      yield* writeChunk();
    },
  };
}
