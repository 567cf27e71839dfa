import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import { appendGridIndices } from "@/engine/brush/triangle-mesh";
import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer, type LayerId } from "@/engine/drawing/layer";
import type { Selection } from "@/engine/drawing/selection";
import { createRemoveOperation } from "@/engine/drawing/selection-operations";
import {
  type Bounds,
  computePointBounds,
  createSizeBounds,
  getBoundsSize,
} from "@/engine/geometry/bounds";
import {
  type BoxTransform,
  createBoxTransform,
  listWarpedGridPoints,
} from "@/engine/geometry/box-transform";
import { transformBounds } from "@/engine/geometry/matrix";
import type { Job } from "@/engine/jobs/job";
import { drawWithMatrix } from "@/engine/render/elements/canvas-helpers";
import { BYTES_PER_VERTEX } from "@/engine/render/elements/stroke-vertices";
import type { LiveMark } from "@/engine/render/live-mark";
import { createImageFromPixels, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";
import {
  FilterMode,
  MipmapMode,
  SkiaBlendMode,
  TileMode,
  VertexMode,
} from "@/engine/render/skia-api";
import type { ToolHost } from "@/engine/tools/tool";

const MAX_IMAGE_SIDE_PX = 1536;
const WARPED_SIDE_VERTEX_COUNT = 10;
const FLAT_SIDE_VERTEX_COUNT = 2;

/** The selection rasterized once, so that the cost of a drag frame is independent of its size. */
export interface FloatingSelection {
  readonly drawingWithoutSelection: Drawing;
  createMark(transform: BoxTransform): LiveMark;
}

/** The resource cache owns the paint, so a frame may still draw it after the drag has ended. */
function getImagePaint({ skia, resources }: RenderContext, pixelImage: PixelImage): SkPaint {
  function createPaint(): SkPaint {
    const image = createImageFromPixels(skia, pixelImage);
    const shader = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
    const paint = skia.Paint();
    paint.setShader(shader);
    shader.dispose();
    image.dispose();
    return paint;
  }
  return resources.getResource(pixelImage, createPaint, () => pixelImage.pixels.length);
}

/** Returns a mark that shows `pixelImage` stretched over the source bounds of `transform`. */
export function createImageMark(
  context: RenderContext,
  pixelImage: PixelImage,
  layerId: LayerId,
  transform: BoxTransform,
): LiveMark {
  const sideVertexCount = transform.mesh ? WARPED_SIDE_VERTEX_COUNT : FLAT_SIDE_VERTEX_COUNT;
  const positions = listWarpedGridPoints(transform, sideVertexCount);
  const texturePoints = listWarpedGridPoints(
    createBoxTransform(createSizeBounds(pixelImage)),
    sideVertexCount,
  );
  const indices: number[] = [];
  appendGridIndices(indices, 0, sideVertexCount, sideVertexCount);

  function draw(canvas: SkCanvas): void {
    const vertices = context.resources.getResource(
      positions,
      () =>
        context.skia.MakeVertices(
          VertexMode.Triangles,
          positions,
          texturePoints,
          undefined,
          indices,
        ),
      () => positions.length * BYTES_PER_VERTEX,
    );
    drawWithMatrix(canvas, transform.matrix, () =>
      canvas.drawVertices(vertices, SkiaBlendMode.Src, getImagePaint(context, pixelImage)),
    );
  }

  const segment = {
    bounds: transformBounds(transform.matrix, computePointBounds(positions)),
    draw,
  };
  return {
    layerId,
    vectorColor: null,
    canOverlay: true,
    getFinishedSegments: () => [],
    getTailSegment: () => segment,
    composite: (_canvas, drawBuffer) => drawBuffer(),
  };
}

/** `selection` is in paint order. While it floats, all of it shows in its top layer. */
export function* createFloatingSelection(
  host: ToolHost,
  selection: Selection,
  bounds: Bounds,
): Job<FloatingSelection> {
  const drawing = host.getDrawing();
  const layers = selection.map(({ layerId, elements }) =>
    createPaintLayer({ id: layerId, name: "", elements: createElementList(elements) }),
  );
  const { width, height } = getBoundsSize(bounds);
  const scale = Math.min(host.getLayerViewport().zoom, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  const topLayerId = selection[selection.length - 1].layerId;
  const selectionDrawing = { ...drawing, layers, backgroundVisible: false };
  const pixelImage = yield* renderRegion(host.renderContext, selectionDrawing, { bounds, scale });

  return {
    drawingWithoutSelection: applyOperation(drawing, createRemoveOperation(selection)).drawing,
    createMark: (transform) =>
      createImageMark(host.renderContext, pixelImage, topLayerId, transform),
  };
}
