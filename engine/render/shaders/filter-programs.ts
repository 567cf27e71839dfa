import { hashToFraction } from "@/engine/brush/random";
import type { PixelImage } from "@/engine/render/pixel-image";

import { createColorMapSource, type ShaderProgram, UNPREMULTIPLY_SKSL } from "./shader-program";

const NOISE_SIDE_PX = 256;
/** Changing the seed would change the appearance of saved drawings. */
const NOISE_SEED = 1;

/** Inputs: a blurred image, and the equally blurred coverage of the pixels that contributed to it. */
export const NORMALIZE_BLUR_PROGRAM: ShaderProgram = {
  skslSource: `
uniform shader blurredInput;
uniform shader coverageInput;
half4 main(float2 position) {
  return saturate(blurredInput.eval(position) / max(coverageInput.eval(position).a, 0.001));
}`,
  uniforms: [],
};

const SHARPEN_SKSL = `
uniform shader blurredInput;
uniform shader sourceInput;
uniform float amount;
${UNPREMULTIPLY_SKSL}
half4 main(float2 position) {
  float4 source = sourceInput.eval(position);
  float3 color = unpremultiply(source);
  float3 detail = color - unpremultiply(blurredInput.eval(position));
  return half4(saturate(color + detail * amount) * source.a, source.a);
}`;

/** An unsharp mask. Inputs: the blurred source, the source. */
export function createSharpenProgram(amount: number): ShaderProgram {
  return { skslSource: SHARPEN_SKSL, uniforms: [amount] };
}

const NOISE_SKSL = createColorMapSource(`
uniform shader noise;
uniform float amount;
float3 mapColor(float3 color, float2 position) {
  return color + (noise.eval(position).r - 0.5) * amount;
}`);

/** The noise is an image, because a hash computed in the shader differs between GPUs. */
function createNoisePixels(): PixelImage {
  const pixels = new Uint8Array(NOISE_SIDE_PX * NOISE_SIDE_PX * 4).fill(255);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    pixels[offset] = hashToFraction(NOISE_SEED, offset) * 256;
  }
  return { width: NOISE_SIDE_PX, height: NOISE_SIDE_PX, pixels };
}

export function createNoiseProgram(amount: number, sizePx: number): ShaderProgram {
  return {
    skslSource: NOISE_SKSL,
    uniforms: [amount],
    texture: { createPixels: createNoisePixels, texelSizePx: sizePx },
  };
}
