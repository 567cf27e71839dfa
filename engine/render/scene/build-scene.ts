import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import { replaceAlpha, WHITE } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ElementChunk } from "@/engine/drawing/element-list";
import {
  type ElementLayer,
  type GroupLayer,
  isEffectLayer,
  type Layer,
  type LayerId,
  listClippingGroups,
  type MaskLayer,
  type PaintLayer,
  readsBackdrop,
} from "@/engine/drawing/layer";
import { type Bounds, createSizeBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";
import {
  createBlendProgram,
  createMixProgram,
  SKIA_BLEND_MODES,
} from "@/engine/render/shaders/blend-programs";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { buildAppearance } from "./build-appearance";
import { buildEffect } from "./build-effect";
import {
  createColorNode,
  createElementsNode,
  createIsolateNode,
  createSceneNode,
  createSequenceNode,
  createShaderNode,
  isSourceOver,
  type SceneNode,
} from "./scene-node";

/**
 * Marks the position of a layer in the scene. `node` replaces the elements of a paint layer or mask,
 * and is drawn over the children of a group or the input of an adjustment or filter.
 */
export interface LayerPlaceholder {
  readonly layerId: LayerId;
  readonly node: SceneNode;
}

interface BuildContext {
  readonly canvasBounds: Bounds;
  readonly placeholder: LayerPlaceholder | null;
}

/** The nodes that are composited so far, bottom first. */
type Backdrop = readonly SceneNode[];

const ZERO_COLOR_ROWS = new Array<number>(15).fill(0);
const LUMINANCE_TO_ALPHA = [...ZERO_COLOR_ROWS, 0.3, 0.59, 0.11, 0, 0];
const INVERTED_LUMINANCE_TO_ALPHA = [...ZERO_COLOR_ROWS, -0.3, -0.59, -0.11, 1, 0];

const hasAlphaPreservingElement = memoizeByIdentity((chunk: ElementChunk) =>
  chunk.some((element) => element.preservesAlpha),
);

function getPlaceholderNodes(layerId: LayerId, { placeholder }: BuildContext): SceneNode[] {
  return placeholder?.layerId === layerId ? [placeholder.node] : [];
}

function buildElements(layer: ElementLayer, context: BuildContext): SceneNode {
  const [node = createElementsNode(layer.elements)] = getPlaceholderNodes(layer.id, context);
  return layer.elements.some(hasAlphaPreservingElement) ? createIsolateNode(node) : node;
}

function buildMaskCoverage(mask: MaskLayer, context: BuildContext): SceneNode {
  const gray = mask.baseLuminance;
  return createIsolateNode(
    createSequenceNode([createColorNode([gray, gray, gray, 1]), buildElements(mask, context)]),
    {
      colorMatrix: mask.inverted ? INVERTED_LUMINANCE_TO_ALPHA : LUMINANCE_TO_ALPHA,
    },
  );
}

function applyMask(node: SceneNode, { mask }: Layer, context: BuildContext): SceneNode {
  return mask?.enabled
    ? createSceneNode({ kind: "mask" }, [node, buildMaskCoverage(mask, context)])
    : node;
}

/** Returns the masked pixels of `layer`, before its opacity and blend mode. */
function buildContent(layer: PaintLayer | GroupLayer, context: BuildContext): SceneNode {
  if (layer.kind === "paint") return applyMask(buildElements(layer, context), layer, context);
  const sequence = createSequenceNode([
    ...compositeLayers([], layer.children, context),
    ...getPlaceholderNodes(layer.id, context),
  ]);
  const content = applyMask(
    sequence.children.every(isSourceOver) ? sequence : createIsolateNode(sequence),
    layer,
    context,
  );
  return layer.appearance ? buildAppearance(content, layer.appearance) : content;
}

/** Composites `content` with the opacity and blend mode of `layer`. */
function blendContent(
  backdrop: Backdrop,
  content: SceneNode,
  layer: Layer,
  preservesAlpha: boolean,
): Backdrop {
  const { opacity } = layer;
  const mode = layer.kind === "group" && layer.passThrough ? "normal" : layer.blendMode;
  if (mode === "normal" && opacity === 1 && !preservesAlpha) return [...backdrop, content];

  const clippedBlendMode = mode === "normal" ? SkiaBlendMode.SrcATop : undefined;
  const blendMode = preservesAlpha ? clippedBlendMode : SKIA_BLEND_MODES[mode];
  if (blendMode !== undefined)
    return [...backdrop, createIsolateNode(content, { blendMode, opacity })];

  const program = createBlendProgram(mode, opacity, preservesAlpha);
  return [createShaderNode(program, [createSequenceNode(backdrop), content])];
}

/** Replaces `backdrop` by `buildResult(backdrop)`, as far as the opacity and mask of `layer` reach. */
function replaceBackdrop(
  backdrop: Backdrop,
  buildResult: (input: SceneNode) => SceneNode,
  layer: Layer,
  preservesAlpha: boolean,
  context: BuildContext,
): Backdrop {
  const inputNodes = [...backdrop, ...getPlaceholderNodes(layer.id, context)];
  const input = createSceneNode({ kind: "shared" }, [createSequenceNode(inputNodes)]);
  const result = buildResult(input);
  const mode = layer.kind === "group" ? "normal" : layer.blendMode;
  if (mode === "normal" && layer.opacity === 1 && !layer.mask?.enabled && !preservesAlpha)
    return [result];

  const coverage = applyMask(createColorNode(replaceAlpha(WHITE, layer.opacity)), layer, context);
  return [createShaderNode(createMixProgram(mode, preservesAlpha), [result, input, coverage])];
}

function compositeLayer(
  backdrop: Backdrop,
  layer: Layer,
  preservesAlpha: boolean,
  context: BuildContext,
): Backdrop {
  if (isEffectLayer(layer)) {
    const buildResult = (input: SceneNode): SceneNode =>
      buildEffect(input, layer.params, context.canvasBounds);
    return replaceBackdrop(backdrop, buildResult, layer, preservesAlpha, context);
  }
  if (layer.kind === "group" && layer.passThrough && !preservesAlpha && readsBackdrop(layer)) {
    if (layer.opacity === 1 && !layer.mask?.enabled)
      return compositeLayers(backdrop, layer.children, context);
    const buildResult = (input: SceneNode): SceneNode =>
      createSequenceNode(compositeLayers([input], layer.children, context));
    return replaceBackdrop(backdrop, buildResult, layer, false, context);
  }
  return blendContent(backdrop, buildContent(layer, context), layer, preservesAlpha);
}

/** As in Photoshop, the clipped layers blend with `base` alone, and the result takes its settings. */
function compositeClippingGroup(
  backdrop: Backdrop,
  [base, ...clippedLayers]: readonly Layer[],
  context: BuildContext,
): Backdrop {
  if (!base.visible) return backdrop;
  const visibleLayers = clippedLayers.filter((layer) => layer.visible);
  if (visibleLayers.length === 0 || isEffectLayer(base)) {
    return [base, ...visibleLayers].reduce(
      (nodes, layer) => compositeLayer(nodes, layer, false, context),
      backdrop,
    );
  }
  const content = visibleLayers.reduce<Backdrop>(
    (nodes, layer) => compositeLayer(nodes, layer, true, context),
    [buildContent(base, context)],
  );
  return blendContent(backdrop, createIsolateNode(createSequenceNode(content)), base, false);
}

function compositeLayers(
  backdrop: Backdrop,
  layers: readonly Layer[],
  context: BuildContext,
): Backdrop {
  return listClippingGroups(layers).reduce(
    (nodes, group) => compositeClippingGroup(nodes, group, context),
    backdrop,
  );
}

/** Returns the scene of `drawing` in its own color profile. It is not clipped to the canvas. */
export function buildScene(
  drawing: Drawing,
  placeholder: LayerPlaceholder | null = null,
): SceneNode {
  const background = drawing.backgroundVisible ? [createColorNode(drawing.backgroundColor)] : [];
  const context = { canvasBounds: createSizeBounds(drawing), placeholder };
  // An animation that the caller has not evaluated shows its first frame.
  const { layers } = evaluateDrawing(drawing, 0);
  return createSequenceNode(compositeLayers(background, layers, context));
}
