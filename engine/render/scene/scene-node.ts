import type { Color } from "@/engine/color/color";
import type { ElementList } from "@/engine/drawing/element-list";
import { type Bounds, EMPTY_BOUNDS, uniteBounds } from "@/engine/geometry/bounds";
import type { Matrix } from "@/engine/geometry/matrix";
import type { LiveMark, MarkSegment } from "@/engine/render/live-mark";
import type { ShaderProgram } from "@/engine/render/shaders/shader-program";
import { SkiaBlendMode } from "@/engine/render/skia-api";

export interface IsolationOptions {
  readonly blendMode: SkiaBlendMode;
  readonly opacity: number;
  /** A 4×5 matrix that is applied to unpremultiplied colors. */
  readonly colorMatrix: readonly number[] | null;
}

type SceneOperation =
  /** Covers the whole plane. */
  | { readonly kind: "color"; readonly color: Color }
  | { readonly kind: "elements"; readonly elements: ElementList }
  /** Draws the first `segmentCount` entries of `segments`, a list that may still grow. */
  | {
      readonly kind: "segments";
      readonly segments: readonly MarkSegment[];
      readonly segmentCount: number;
      readonly bounds: Bounds;
    }
  /** Draws its children in order. Unless all are source-over, its target starts transparent. */
  | { readonly kind: "sequence" }
  /** Draws its child on a transparent target, then composites the result. */
  | ({ readonly kind: "isolate" } & IsolationOptions)
  /** Multiplies its first child by the alpha of its second. */
  | { readonly kind: "mask" }
  | { readonly kind: "clip"; readonly bounds: Bounds }
  /** Draws its child, from its geometry, under an affine `matrix`. */
  | { readonly kind: "transform"; readonly matrix: Matrix }
  | { readonly kind: "blur"; readonly sigmaPx: number }
  /** Evaluates `program` with its children as the inputs. */
  | { readonly kind: "shader"; readonly program: ShaderProgram }
  /** Composites its child as the buffer of `liveMark`. */
  | { readonly kind: "liveMark"; readonly liveMark: LiveMark }
  /** Has several parents, and is rasterized once for all of them. */
  | { readonly kind: "shared" }
  /** Keeps its child rasterized between renders, and updates only what changed. */
  | { readonly kind: "cache"; readonly cacheKey: string; readonly keepsCheckpoint: boolean };

/**
 * A node of the immutable graph that describes how to composite a drawing, in canvas coordinates.
 * The graph has no Skia objects, so it can be built, compared and culled without rendering.
 */
export type SceneNode = SceneOperation & {
  readonly children: readonly SceneNode[];
  /** Belongs to `memoizeByNode`. */
  readonly memoizedValues: Record<symbol, unknown>;
};

export type SceneNodeOfKind<Kind extends SceneNode["kind"]> = Extract<SceneNode, { kind: Kind }>;

/** `operation` can be another node, whose children the result replaces. */
export function createSceneNode(
  operation: SceneOperation,
  children: readonly SceneNode[] = [],
): SceneNode {
  return { ...operation, children, memoizedValues: {} };
}

/**
 * Caches the result of `computeValue` on the node. Every frame creates nodes, and the entries of a
 * long-lived WeakMap would keep them until the next full garbage collection.
 */
export function memoizeByNode<Value>(
  computeValue: (node: SceneNode) => Value,
): (node: SceneNode) => Value {
  const key = Symbol("memoizedValue");
  return (node) => (node.memoizedValues[key] ??= computeValue(node)) as Value;
}

export function createColorNode(color: Color): SceneNode {
  return createSceneNode({ kind: "color", color });
}

export function createElementsNode(elements: ElementList): SceneNode {
  return createSceneNode({ kind: "elements", elements });
}

/** If `previous` was created from the same list, only the entries added since then are read. */
export function createSegmentsNode(
  segments: readonly MarkSegment[],
  previous?: SceneNode,
): SceneNode {
  const base = previous?.kind === "segments" && previous.segments === segments ? previous : null;
  const bounds = segments
    .slice(base?.segmentCount ?? 0)
    .map((segment) => segment.bounds)
    .reduce(uniteBounds, base?.bounds ?? EMPTY_BOUNDS);
  return createSceneNode({ kind: "segments", segments, segmentCount: segments.length, bounds });
}

export function createSequenceNode(children: readonly SceneNode[]): SceneNode {
  return createSceneNode({ kind: "sequence" }, children);
}

export function createIsolateNode(
  child: SceneNode,
  options: Partial<IsolationOptions> = {},
): SceneNode {
  const { blendMode = SkiaBlendMode.SrcOver, opacity = 1, colorMatrix = null } = options;
  return createSceneNode({ kind: "isolate", blendMode, opacity, colorMatrix }, [child]);
}

export function createClipNode(child: SceneNode, bounds: Bounds): SceneNode {
  return createSceneNode({ kind: "clip", bounds }, [child]);
}

export function createShaderNode(program: ShaderProgram, inputs: readonly SceneNode[]): SceneNode {
  return createSceneNode({ kind: "shader", program }, inputs);
}

export function createCacheNode(
  child: SceneNode,
  cacheKey: string,
  { keepsCheckpoint = false }: { keepsCheckpoint?: boolean } = {},
): SceneNode {
  return createSceneNode({ kind: "cache", cacheKey, keepsCheckpoint }, [child]);
}

/** True if `node` can be merged with adjacent source-over nodes before it meets its backdrop. */
export function isSourceOver(node: SceneNode): boolean {
  return node.kind !== "isolate" || node.blendMode === SkiaBlendMode.SrcOver;
}
