import { getBoundsCenter, getBoundsSize, uniteBounds } from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  IDENTITY_MATRIX,
  type Matrix,
} from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import { LimitExceededError, MAX_CANVAS_SIDE_PX } from "@/engine/limits";

import type { CanvasSettings, Drawing, PageLayout } from "./drawing";
import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import { getElementIds, listElements } from "./element-list";
import { isElementLayer } from "./layer";
import { flattenLayersAndMasks } from "./layer-tree";
import { appendModifierToAll } from "./modifiers";
import type { Operation } from "./operation";
import { computePageFrames, findNearestPageIndex, getPageFrames, getPageLayout } from "./pages";

export interface ResizeOptions extends Omit<CanvasSettings, "colorProfile"> {
  /** The point of the page that the art stays attached to, as fractions of its size. */
  readonly anchor: Point;
  /** If true, the art is scaled with the page width. */
  readonly scalesArt: boolean;
}

function isIdentity(matrix: Matrix | null): boolean {
  return matrix?.every((value, index) => value === IDENTITY_MATRIX[index]) ?? false;
}

/** Applies each page's matrix to the elements centered nearest to that page. Null deletes them. */
function moveArt(drawing: Drawing, pageMatrices: readonly (Matrix | null)[]): Operation[] {
  if (pageMatrices.every(isIdentity)) return [];
  const frames = getPageFrames(drawing);
  return flattenLayersAndMasks(drawing.layers)
    .filter(isElementLayer)
    .flatMap(({ id: layerId, elements }) => {
      const elementsByPage = frames.map((): DrawingElement[] => []);
      for (const element of listElements(elements)) {
        elementsByPage[
          findNearestPageIndex(frames, getBoundsCenter(getElementBounds(element)))
        ].push(element);
      }
      return elementsByPage.flatMap((pageElements, pageIndex): Operation[] => {
        const matrix = pageMatrices[pageIndex];
        if (pageElements.length === 0 || isIdentity(matrix)) return [];
        if (!matrix)
          return [{ kind: "removeElements", layerId, elementIds: getElementIds(pageElements) }];
        return [
          {
            kind: "replaceElements",
            layerId,
            elements: appendModifierToAll(pageElements, { kind: "transform", matrix }),
          },
        ];
      });
    });
}

/** `pageMatrix` maps art from the coordinates of its old page to those of its new one. */
function changeLayout(
  drawing: Drawing,
  pageLayout: PageLayout,
  sourceIndexes: readonly (number | null)[],
  pageMatrix: Matrix,
  dpi: number,
): Operation {
  const frames = computePageFrames(pageLayout);
  const { width, height } = getBoundsSize(frames.reduce(uniteBounds));
  if (Math.max(width, height) > MAX_CANVAS_SIDE_PX) {
    throw new LimitExceededError(
      `width ${width} or height ${height} exceeds MAX_CANVAS_SIDE_PX ${MAX_CANVAS_SIDE_PX}`,
    );
  }
  const matrices = getPageFrames(drawing).map((source, sourceIndex) => {
    if (!sourceIndexes.includes(sourceIndex)) return null;
    const target = frames[sourceIndexes.indexOf(sourceIndex)];
    return composeMatrices(
      createTranslation(-source.minX, -source.minY),
      pageMatrix,
      createTranslation(target.minX, target.minY),
    );
  });
  return {
    kind: "batch",
    operations: [
      ...moveArt(drawing, matrices),
      { kind: "updateDrawing", changes: { width, height, dpi, pageLayout } },
    ],
  };
}

/**
 * Adds, reorders and deletes pages with their art. `sourceIndexes` holds the current index of each
 * resulting page, or null for a new one. Throws a LimitExceededError if the canvas gets too large.
 */
export function arrangePages(
  drawing: Drawing,
  sourceIndexes: readonly (number | null)[],
): Operation {
  const pageLayout = { ...getPageLayout(drawing), pageCount: sourceIndexes.length };
  return changeLayout(drawing, pageLayout, sourceIndexes, IDENTITY_MATRIX, drawing.dpi);
}

/** Resizes every page, or a canvas without pages. Throws a LimitExceededError if the canvas gets too large. */
export function resizePages(
  drawing: Drawing,
  { width, height, dpi, anchor, scalesArt }: ResizeOptions,
): Operation {
  const { pageCount, pageSize, marginPx } = getPageLayout(drawing);
  const pageMatrix = composeMatrices(
    createTranslation(
      -Math.round(anchor.x * pageSize.width),
      -Math.round(anchor.y * pageSize.height),
    ),
    createScaling(scalesArt ? width / pageSize.width : 1),
    createTranslation(Math.round(anchor.x * width), Math.round(anchor.y * height)),
  );
  const pageLayout = {
    pageCount,
    pageSize: { width, height },
    marginPx: (marginPx * dpi) / drawing.dpi,
  };
  return changeLayout(drawing, pageLayout, [...Array(pageCount).keys()], pageMatrix, dpi);
}
