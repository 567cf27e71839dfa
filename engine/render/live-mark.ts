import type { SkCanvas } from "@shopify/react-native-skia";

import type { Color } from "@/engine/color/color";
import type { LayerId } from "@/engine/drawing/layer";
import type { Bounds } from "@/engine/geometry/bounds";

export interface MarkSegment {
  /** In canvas coordinates. */
  readonly bounds: Bounds;
  /** Returns the outline, as `getOutlineSvgPath` does. Present if the mark has a `vectorColor`. */
  getSvgPath?(): string;
  /** Accumulates the segment into a buffer that started transparent, in canvas coordinates. */
  draw(canvas: SkCanvas): void;
}

/**
 * A stroke or erasure in progress. The renderer accumulates each finished segment once and redraws
 * only the tail, so the cost of a frame is independent of the length of the mark.
 */
export interface LiveMark {
  readonly layerId: LayerId;
  /** Set if the mark is an opaque, source-over outline, which the vector pass can draw. */
  readonly vectorColor: Color | null;
  /** True if the mark is only a source-over tail, which can be drawn on top of the finished tiles. */
  readonly canOverlay?: boolean;
  /** The list only grows, and its entries never change. */
  getFinishedSegments(): readonly MarkSegment[];
  /** Returns the part that the next sample may still change. */
  getTailSegment(): MarkSegment | null;
  /** Composites the buffer that `drawBuffer` paints onto the content of the layer in `canvas`. */
  composite(canvas: SkCanvas, drawBuffer: () => void): void;
}
