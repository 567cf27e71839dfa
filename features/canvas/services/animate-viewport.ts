import { AccessibilityInfo } from "react-native";
import { Easing } from "react-native-reanimated";

import type { Viewport } from "@/engine/geometry/viewport";
import { interpolateViewport } from "@/engine/geometry/viewport-navigation";
import type { Editor, ViewportInitiator } from "@/engine/tools/editor";

const TRANSITION_DURATION_MS = 280;
const easeOut = Easing.out(Easing.cubic);

/** Moves the view to `end`. Any other change of the viewport stops the transition. */
export async function animateViewport(
  editor: Editor,
  end: Viewport,
  initiator: ViewportInitiator = "user",
): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return editor.setViewport(end, initiator);
  const start = editor.getViewport();
  const startTimeMs = performance.now();
  let previous = start;

  function renderFrame(): void {
    if (editor.getViewport() !== previous) return;
    const fraction = (performance.now() - startTimeMs) / TRANSITION_DURATION_MS;
    if (fraction >= 1) {
      editor.setViewport(end, initiator);
      return editor.endNavigation();
    }
    editor.setViewport(interpolateViewport(start, end, easeOut(fraction)), initiator);
    previous = editor.getViewport();
    requestAnimationFrame(renderFrame);
  }
  requestAnimationFrame(renderFrame);
}
