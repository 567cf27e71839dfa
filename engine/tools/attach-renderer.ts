import {
  type CanvasInput,
  type CanvasRenderer,
  type CanvasRendererOptions,
  createCanvasRenderer,
} from "@/engine/render/screen/canvas-renderer";

import type { Editor } from "./editor";

export function getCanvasInput(editor: Editor): CanvasInput {
  const { viewport, isViewportFinal, liveMark } = editor.viewStore.getState();
  return {
    drawing: editor.getCanvasDrawing(),
    activeLayerId: editor.getActiveLayerId(),
    viewport,
    isViewportFinal,
    liveMark,
  };
}

/** Renders every change of `editor` to `options.output` until the result is disposed of. */
export function attachRenderer(
  editor: Editor,
  options: Omit<CanvasRendererOptions, "context" | "scheduler" | "thumbnail">,
): Omit<CanvasRenderer, "setInput"> {
  const renderer = createCanvasRenderer(
    {
      ...options,
      context: editor.renderContext,
      scheduler: editor.scheduler,
      thumbnail: editor.session.getThumbnail(),
    },
    getCanvasInput(editor),
  );
  const updateInput = (): void => renderer.setInput(getCanvasInput(editor));
  const unsubscribeDocument = editor.documentStore.subscribe(updateInput);
  const unsubscribeView = editor.viewStore.subscribe(updateInput);

  return {
    releaseMemory: renderer.releaseMemory,
    dispose() {
      unsubscribeDocument();
      unsubscribeView();
      renderer.dispose();
    },
  };
}
