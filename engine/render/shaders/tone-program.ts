import type { CurvesParams, LevelsParams } from "@/engine/drawing/layer-effect";
import { createToneFunction } from "@/engine/drawing/tone-function";
import { memoizeByIdentity } from "@/engine/memoize";
import type { PixelImage } from "@/engine/render/pixel-image";

import { createColorMapSource, type ShaderProgram } from "./shader-program";

const TABLE_ENTRY_COUNT = 256;
const TABLE_ROW_BYTE_COUNT = TABLE_ENTRY_COUNT * 4;
const COLOR_CHANNELS = ["red", "green", "blue"] as const;

const TONE_SKSL = createColorMapSource(`
uniform shader table;
const float LAST_INDEX = ${TABLE_ENTRY_COUNT - 1}.0;
float3 readRow(float3 index, float row) {
  float3 x = index + 0.5;
  float y = row + 0.5;
  return float3(table.eval(float2(x.r, y)).r, table.eval(float2(x.g, y)).g, table.eval(float2(x.b, y)).b);
}
float3 readEntries(float3 index) { return readRow(index, 0.0) + readRow(index, 1.0) / 255.0; }
float3 mapColor(float3 color, float2 position) {
  float3 index = min(floor(color * LAST_INDEX), LAST_INDEX - 1.0);
  return mix(readEntries(index), readEntries(index + 1.0), color * LAST_INDEX - index);
}`);

/** Row 0 holds the integer part of each 8-bit output level, and row 1 its fraction. */
function createToneTable(params: CurvesParams | LevelsParams): PixelImage {
  const pixels = new Uint8Array(TABLE_ROW_BYTE_COUNT * 2).fill(255);
  const mapComposite = createToneFunction(params, "composite");
  COLOR_CHANNELS.forEach((channel, channelIndex) => {
    const mapChannel = createToneFunction(params, channel);
    for (let index = 0; index < TABLE_ENTRY_COUNT; index++) {
      const level = mapComposite(mapChannel(index / (TABLE_ENTRY_COUNT - 1))) * 255;
      const offset = index * 4 + channelIndex;
      pixels[offset] = Math.floor(level);
      pixels[offset + TABLE_ROW_BYTE_COUNT] = Math.round((level % 1) * 255);
    }
  });
  return { width: TABLE_ENTRY_COUNT, height: 2, pixels };
}

export const getToneProgram = memoizeByIdentity(
  (params: CurvesParams | LevelsParams): ShaderProgram => ({
    skslSource: TONE_SKSL,
    uniforms: [],
    texture: { createPixels: () => createToneTable(params), texelSizePx: null },
  }),
);
