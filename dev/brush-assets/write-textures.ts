/** Generates the tip and grain images of the preset brushes. The output is deterministic. */
import { writeFileSync } from "node:fs";

import { PNG } from "pngjs";

import { createContentBlob } from "@/engine/content-blob";
import { clamp } from "@/engine/geometry/scalar";

import { createGrainFields } from "./grain-fields";
import type { HeightField } from "./height-field";
import { createStampFields } from "./stamp-fields";
import { createStripFields } from "./strip-fields";

const OUTPUT_PATH = "assets/brushes/textures.json";
const GRAYSCALE_COLOR_TYPE = 0;
/** Every drawing embeds the images that it uses, and fewer levels compress better. */
const GRAY_STEP = 5;

function encodeField({ width, height, values }: HeightField): { hash: string; base64: string } {
  const png = new PNG({ width, height });
  png.data = Buffer.from(
    values.map((value) => Math.round((clamp(value, 0, 1) * 255) / GRAY_STEP) * GRAY_STEP),
  );
  const options = {
    colorType: GRAYSCALE_COLOR_TYPE,
    inputColorType: GRAYSCALE_COLOR_TYPE,
  } as const;
  const bytes = PNG.sync.write(png, options);
  return { hash: createContentBlob(bytes).hash, base64: bytes.toString("base64") };
}

const fields = { ...createGrainFields(), ...createStripFields(), ...createStampFields() };
const entries = Object.entries(fields).map(([name, field]) => [name, encodeField(field)]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
