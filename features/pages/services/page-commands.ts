import { arrangePages, type ResizeOptions, resizePages } from "@/engine/drawing/canvas-edits";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Operation } from "@/engine/drawing/operation";
import { getPageFrames } from "@/engine/drawing/pages";
import { formatInteger } from "@/engine/format-count";
import { fitViewport } from "@/engine/geometry/viewport-navigation";
import { LimitExceededError, MAX_CANVAS_SIDE_PX } from "@/engine/limits";
import type { Editor } from "@/engine/tools/editor";
import { selectPage } from "@/features/pages/store/selected-page-store";
import type { EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

/** Selects the page and fits it to the screen. */
export function showPage(editor: Editor, pageIndex: number): void {
  selectPage(editor, pageIndex);
  editor.setViewport(
    fitViewport(editor.getViewport(), getPageFrames(editor.getDrawing())[pageIndex]),
    "app",
  );
}

/** Returns false, after telling the user, if the canvas would be too large. */
function commitCanvasEdit(
  { editor, services }: EditorScope,
  title: string,
  shownPageIndex: number,
  createOperation: (drawing: Drawing) => Operation,
): boolean {
  try {
    editor.commitOperation(createOperation(editor.getDrawing()), {
      category: "canvas",
      title,
      detail: "Canvas",
    });
  } catch (error) {
    if (!(error instanceof LimitExceededError)) throw error;
    const message = `All pages together must fit ${formatInteger(MAX_CANVAS_SIDE_PX)} pixels a side.`;
    getNoticeStore(services)
      .getState()
      .showNotice({ title: "The canvas would be too large", message });
    return false;
  }
  showPage(editor, shownPageIndex);
  return true;
}

function listPageIndexes(drawing: Drawing): number[] {
  return [...getPageFrames(drawing).keys()];
}

export function addPage(scope: EditorScope): void {
  const indexes = listPageIndexes(scope.editor.getDrawing());
  commitCanvasEdit(scope, "Add page", indexes.length, (drawing) =>
    arrangePages(drawing, [...indexes, null]),
  );
}

export function deletePage(scope: EditorScope, pageIndex: number): void {
  const indexes = listPageIndexes(scope.editor.getDrawing()).filter((index) => index !== pageIndex);
  commitCanvasEdit(scope, "Delete page", Math.max(0, pageIndex - 1), (drawing) =>
    arrangePages(drawing, indexes),
  );
}

export function movePage(scope: EditorScope, pageIndex: number, targetIndex: number): void {
  const indexes = listPageIndexes(scope.editor.getDrawing()).filter((index) => index !== pageIndex);
  indexes.splice(targetIndex, 0, pageIndex);
  commitCanvasEdit(scope, "Move page", targetIndex, (drawing) => arrangePages(drawing, indexes));
}

export function commitResize(scope: EditorScope, options: ResizeOptions): boolean {
  return commitCanvasEdit(scope, "Resize canvas", 0, (drawing) => resizePages(drawing, options));
}
