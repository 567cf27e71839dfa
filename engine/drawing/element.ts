import type { StrokeData } from "@/engine/brush/stroke-data";
import type { Color } from "@/engine/color/color";
import type { ContentBlob } from "@/engine/content-blob";
import type { Bounds } from "@/engine/geometry/bounds";
import type { Matrix } from "@/engine/geometry/matrix";
import type { WarpMesh } from "@/engine/geometry/warp-mesh";

/**
 * Unique within a layer, which paints its elements in ascending id order. An element that is
 * inserted between two others has a fractional id.
 */
export type ElementId = number;

/**
 * A change that is applied each time the element renders. Its coordinates are those produced by the
 * modifiers before it. The elements changed by one gesture share one modifier object.
 */
export type Modifier =
  | { readonly kind: "transform"; readonly matrix: Matrix }
  | { readonly kind: "warp"; readonly mesh: WarpMesh }
  | { readonly kind: "erasure"; readonly stroke: StrokeData }
  /** Removes the part of a stroke between two fractional point indexes. */
  | { readonly kind: "cut"; readonly startIndex: number; readonly endIndex: number };

interface ElementBase {
  readonly id: ElementId;
  /** Contains all paint of the element, before any modifier. */
  readonly localBounds: Bounds;
  readonly modifiers: readonly Modifier[];
  /** True if painted under alpha lock: it changes the color beneath it, never the alpha. */
  readonly preservesAlpha: boolean;
}

export interface Stroke extends ElementBase, StrokeData {
  readonly kind: "stroke";
}

export interface Fill extends ElementBase {
  readonly kind: "fill";
  readonly color: Color;
  /** Closed polygons as interleaved x and y coordinates, filled by the even-odd rule. */
  readonly contours: readonly (readonly number[])[];
}

/** A bitmap stretched over `localBounds`. */
export interface ImageElement extends ElementBase {
  readonly kind: "image";
  /** PNG, JPEG or WebP bytes. */
  readonly image: ContentBlob;
  readonly opacity: number;
  /** Shared by the tiles of a bitmap that is split into several elements. */
  readonly tileSetId?: string;
}

export type DrawingElement = Stroke | Fill | ImageElement;
