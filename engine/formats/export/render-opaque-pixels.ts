import { applyShader } from "@/engine/render/paint-pixels";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";
import { createProgramShader, type ShaderProgram } from "@/engine/render/shaders/shader-program";

import { type ExportSource, hasOpaqueBackground } from "./export-source";
import { renderPixels } from "./render-strips";
import { replaceTiles } from "./replace-tiles";

const WHITE_MATTE_PROGRAM: ShaderProgram = {
  skslSource: `
uniform shader source;
half4 main(float2 position) {
  half4 color = source.eval(position);
  return color + (1.0 - color.a);
}`,
  uniforms: [],
};

/** Composites `image`, which was rendered from `source`, over white, in place. */
export function* applyWhiteMatte({ context, drawing }: ExportSource, image: PixelImage): Job {
  if (hasOpaqueBackground(drawing)) return;
  yield* replaceTiles(image, (tile) =>
    applyShader(context, tile, (input) =>
      createProgramShader(context, WHITE_MATTE_PROGRAM, [input]),
    ),
  );
}

export function* renderOpaquePixels(source: ExportSource): Job<PixelImage> {
  const image = yield* renderPixels(source);
  yield* applyWhiteMatte(source, image);
  return image;
}
