import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";

import { CanvasOverlay, type OverlayGraphic } from "@/components/canvas-overlay";
import type { PageLayout } from "@/engine/drawing/drawing";
import { computePageFrames, getPageLayout } from "@/engine/drawing/pages";
import {
  type Bounds,
  expandBounds,
  getBoundsCorners,
  isEmptyBounds,
  uniteBounds,
} from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { useDocument, useEditor, useEditorUi } from "@/store/editor-store";

import { PageOverview } from "./page-overview";
import { PagesSheet } from "./pages-sheet";

function outlineBounds(bounds: Bounds): Point[] {
  const corners = getBoundsCorners(bounds);
  return [...corners, corners[0]];
}

function createPageGraphic(layout: PageLayout): OverlayGraphic {
  const frames = computePageFrames(layout);
  const marginFrames =
    layout.marginPx > 0 ? frames.map((frame) => expandBounds(frame, -layout.marginPx)) : [];
  const surroundings = expandBounds(frames.reduce(uniteBounds), layout.pageSize.width);
  return {
    coveredArea: [surroundings, ...frames].map(outlineBounds),
    fineLines: marginFrames.filter((frame) => !isEmptyBounds(frame)).map(outlineBounds),
  };
}

function PageFrames({ layout }: { readonly layout: PageLayout }): ReactElement {
  const getGraphic = useCallback(() => createPageGraphic(layout), [layout]);
  return <CanvasOverlay space="canvas" getGraphic={getGraphic} />;
}

function PreviewedOverview(): ReactElement {
  const drawing = useDocument((state) => state.drawing);
  const previewDrawing = useStore(useEditor().viewStore, (state) => state.previewDrawing);
  return <PageOverview layout={getPageLayout(previewDrawing ?? drawing)} />;
}

/** Hides the gaps between pages and shows their margins. */
export function PageOverlay(): ReactElement | null {
  const layout = useDocument((state) => state.drawing.pageLayout);
  const isSheetOpen = useEditorUi((state) => state.Panel === PagesSheet);
  if (isSheetOpen) return <PreviewedOverview />;
  return layout && (layout.pageCount > 1 || layout.marginPx > 0) ? (
    <PageFrames layout={layout} />
  ) : null;
}
