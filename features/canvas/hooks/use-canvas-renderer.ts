import { useEffect } from "react";
import { Platform } from "react-native";

import { useServices } from "@/context/services-context";
import type { CanvasOutput } from "@/engine/render/screen/canvas-renderer";
import { attachRenderer } from "@/engine/tools/attach-renderer";
import type { Editor } from "@/engine/tools/editor";

/** Skia's view on Android ignores the color space of what it draws. */
const SCREEN_PROFILE = Platform.OS === "ios" ? "p3" : "srgb";

/** Renders `editor` to `output` for as long as the component is mounted. */
export function useCanvasRenderer(editor: Editor, output: CanvasOutput): void {
  const { memoryWarnings } = useServices();

  useEffect(() => {
    const renderer = attachRenderer(editor, {
      screenProfile: SCREEN_PROFILE,
      output,
      requestFrame: (renderFrame) => requestAnimationFrame(renderFrame),
    });
    const unsubscribe = memoryWarnings.subscribe(() => {
      renderer.releaseMemory();
      editor.renderContext.resources.trim(0);
    });
    return () => {
      unsubscribe();
      renderer.dispose();
    };
  }, [editor, output, memoryWarnings]);
}
