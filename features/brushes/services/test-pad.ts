import { PixelRatio } from "react-native";

import { LIGHT_THEME } from "@/constants/theme";
import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { type Color, WHITE } from "@/engine/color/color";
import { parseHexColor } from "@/engine/color/color-conversion";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { openDrawingSession } from "@/engine/file/open-session";
import type { Size } from "@/engine/geometry/point";
import { type Job, runJobSync } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import {
  createBrushPreview,
  createUnderpainting,
  type PreviewStyle,
  WET_PREVIEW_COLOR,
} from "@/engine/render/brush-preview";
import { computeOutputSize } from "@/engine/render/render-region";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createEditor, type Editor } from "@/engine/tools/editor";
import { createPointerRouter, type PointerRouter } from "@/engine/tools/input/pointer-router";
import type { Tool } from "@/engine/tools/tool";
import type { Services } from "@/services/services";

import { computePreviewDiameterPx } from "./brush-thumbnail";
import { createLazyStringListener } from "@/features/brushes/store/lazy-string-store";

const CANVAS_PIXELS_PER_POINT = 2;
const DRY_PREVIEW_COLOR: Color = [0.89, 0.28, 0.18, 1];

/** Opens an editor on a drawing that exists only in memory and fills `screenSize`. */
export async function openTestPad(services: Services, screenSize: Size): Promise<Editor> {
  const { clock, ids, renderContext, scheduler } = services;
  const canvasSize = computeOutputSize(screenSize, CANVAS_PIXELS_PER_POINT);
  const drawing: Drawing = {
    ...createDrawing({ ...canvasSize, dpi: 72, colorProfile: "srgb" }),
    backgroundColor: parseHexColor(LIGHT_THEME.previewBackground) ?? WHITE,
  };
  const bytes = createDrawingFileBytes(drawing, {
    id: ids.createUuid(),
    createdAtMs: clock.getTimeMs(),
  });
  const pixelRatio = PixelRatio.get();
  return createEditor({
    session: await openDrawingSession(createMemoryDrawingFile(bytes), clock),
    renderContext,
    scheduler,
    viewport: {
      screenSize,
      pixelRatio,
      zoom: pixelRatio / CANVAS_PIXELS_PER_POINT,
      rotationRad: 0,
      flipped: false,
      origin: { x: 0, y: 0 },
    },
    onPaintRefused: () => undefined,
  });
}

function getPadStyle(editor: Editor, brush: Brush): PreviewStyle {
  return {
    brushSnapshot: brush,
    color: isWetBrush(brush) ? WET_PREVIEW_COLOR : DRY_PREVIEW_COLOR,
    diameterPx: computePreviewDiameterPx(brush, editor.getDrawing().height),
  };
}

function isPadUnused(editor: Editor): boolean {
  return editor.session.getState().historyCursor === 0;
}

/** Shows every stroke on the pad as `brush` draws it, until the returned function is called. */
export function showBrushOnPad(editor: Editor, brush: Brush): () => void {
  const previewJob = createRestartableJob(editor.scheduler);

  function* updatePreview(): Job {
    const style = getPadStyle(editor, brush);
    // The editor clears the preview before it publishes a change, so read the session itself.
    const { drawing } = editor.session.getState();
    editor.setPreviewDrawing(yield* createBrushPreview(editor.renderContext, drawing, style));
  }

  previewJob.start(updatePreview(), "interactive");
  const unsubscribe = editor.viewStore.subscribe(({ previewDrawing, liveMark }, previous) => {
    // A commit or an undo clears the preview. Replacing it at once keeps the pad from flashing.
    const isPreviewCleared = previous.previewDrawing !== null && previewDrawing === null;
    const isStrokeEnded = previous.liveMark !== null && liveMark === null;
    if (!isPreviewCleared && !(isStrokeEnded && isPadUnused(editor))) return;
    previewJob.cancel();
    runJobSync(updatePreview());
  });
  return () => {
    unsubscribe();
    previewJob.cancel();
  };
}

export function createPadRouter(
  editor: Editor,
  brush: Brush,
  toolBehaviorVersion: number,
): PointerRouter {
  const { color, diameterPx } = getPadStyle(editor, brush);
  // A wet brush must pick up the paint that the pad shows.
  const getDrawing = (): Drawing =>
    editor.viewStore.getState().previewDrawing ?? editor.getDrawing();
  const tool = createBrushTool(
    { ...editor, getDrawing },
    () => ({ brush, color, diameterPx, toolBehaviorVersion }),
    createLazyStringListener(editor),
  );

  function prepareTool(): Tool {
    if (isPadUnused(editor))
      editor.setPreviewDrawing(createUnderpainting(editor.getDrawing(), brush));
    return tool;
  }

  return createPointerRouter(editor, {
    getTool: prepareTool,
    isFingerDrawingEnabled: () => true,
    startLongPress: () => null,
  });
}
