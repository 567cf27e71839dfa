import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import {
  type CanvasInput,
  type CanvasOutput,
  createCanvasRenderer,
} from "@/engine/render/screen/canvas-renderer";
import type { Editor } from "@/engine/tools/editor";

/** Skia's view on Android ignores the color space of what it draws. */
const SCREEN_PROFILE = Platform.OS === "ios" ? "p3" : "srgb";

function getCanvasInput({ documentStore, viewStore }: Editor): CanvasInput {
  const { drawing, activeLayerId } = documentStore.getState();
  const { previewDrawing, viewport, liveMark } = viewStore.getState();
  return { drawing: previewDrawing ?? drawing, activeLayerId, viewport, liveMark };
}

/** Renders the drawing of `editor` to `output` for as long as the component is mounted. */
export function useCanvasRenderer(editor: Editor, output: CanvasOutput): void {
  useEffect(() => {
    const renderer = createCanvasRenderer(
      {
        context: editor.renderContext,
        scheduler: editor.scheduler,
        screenProfile: SCREEN_PROFILE,
        output,
        requestFrame: (renderFrame) => requestAnimationFrame(renderFrame),
      },
      getCanvasInput(editor),
    );
    const updateInput = (): void => renderer.setInput(getCanvasInput(editor));
    const unsubscribeDocument = editor.documentStore.subscribe(updateInput);
    const unsubscribeView = editor.viewStore.subscribe(updateInput);
    const memorySubscription = AppState.addEventListener("memoryWarning", renderer.releaseMemory);
    return () => {
      unsubscribeDocument();
      unsubscribeView();
      memorySubscription.remove();
      renderer.dispose();
    };
  }, [editor, output]);
}
