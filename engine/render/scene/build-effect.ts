import { WHITE } from "@/engine/color/color";
import type { AdjustmentParams, FilterParams } from "@/engine/drawing/layer-effect";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import {
  createNoiseProgram,
  createSharpenProgram,
  NORMALIZE_BLUR_PROGRAM,
} from "@/engine/render/shaders/filter-programs";
import { createHueSaturationProgram } from "@/engine/render/shaders/hue-saturation-program";
import { getToneProgram } from "@/engine/render/shaders/tone-program";

import {
  createClipNode,
  createColorNode,
  createSceneNode,
  createShaderNode,
  type SceneNode,
} from "./scene-node";

/** Limits `sigmaPx`, because a blur much wider than the canvas would thin its coverage below 8 bits. */
function limitSigma(sigmaPx: number, canvasBounds: Bounds): number {
  const { width, height } = getBoundsSize(canvasBounds);
  return Math.min(sigmaPx, Math.sqrt(width * height), 4 * Math.min(width, height));
}

/** Averages only pixels inside `canvasBounds`, so that the edges of the canvas do not fade. */
function buildBlur(input: SceneNode, sigmaPx: number, canvasBounds: Bounds): SceneNode {
  const blurNode = (node: SceneNode): SceneNode =>
    createSceneNode({ kind: "blur", sigmaPx: limitSigma(sigmaPx, canvasBounds) }, [
      createClipNode(node, canvasBounds),
    ]);
  return createShaderNode(NORMALIZE_BLUR_PROGRAM, [
    blurNode(input),
    blurNode(createColorNode(WHITE)),
  ]);
}

/** Returns `input` after the adjustment or filter that `params` describes. */
export function buildEffect(
  input: SceneNode,
  params: AdjustmentParams | FilterParams,
  canvasBounds: Bounds,
): SceneNode {
  switch (params.kind) {
    case "hueSaturation":
      return createShaderNode(createHueSaturationProgram(params), [input]);
    case "curves":
    case "levels":
      return createShaderNode(getToneProgram(params), [input]);
    case "blur":
      return buildBlur(input, params.radiusPx, canvasBounds);
    case "sharpen":
      return createShaderNode(createSharpenProgram(params.amount), [
        buildBlur(input, params.radiusPx, canvasBounds),
        input,
      ]);
    case "noise":
      return createShaderNode(createNoiseProgram(params.amount, params.sizePx), [input]);
  }
}
