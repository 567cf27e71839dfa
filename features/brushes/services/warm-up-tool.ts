import { awaitPromise, type Job } from "@/engine/jobs/job";
import { renderRegion } from "@/engine/render/render-region";
import { createPointerRouter } from "@/engine/tools/input/pointer-router";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import type { EditorScope } from "@/store/editor-store";

import { createPaintTool } from "./create-paint-tool";
import { openTestPad } from "./test-pad";

const PAD_SIZE = { width: 16, height: 16 };
const POINTER_PHASES = ["down", "move", "move", "up"] as const;

/** Takes one step, because a pointer that is down suspends the background jobs. */
function drawStroke(toolId: PaintToolId, scope: EditorScope): void {
  const tool = createPaintTool(toolId, scope);
  const router = createPointerRouter(scope.editor, {
    getTool: () => tool,
    isFingerDrawingEnabled: () => true,
    startLongPress: () => null,
  });
  for (const [index, phase] of POINTER_PHASES.entries()) {
    const point = { x: 4 * index, y: index ** 2 };
    router.handleTouchInput(phase, {
      ...point,
      pointerId: 0,
      pointerType: "touch",
      timeMs: 16 * index,
    });
  }
}

/**
 * Uses a tool once on a hidden pad. That loads its modules, decodes its textures and compiles its
 * shaders, all of which would otherwise delay the user's first stroke.
 */
export function* warmUpPaintTool(toolId: PaintToolId, scope: EditorScope): Job {
  const editor = yield* awaitPromise(openTestPad(scope.services, PAD_SIZE));
  // The other tools do nothing without paint beneath them.
  if (toolId !== "brush") drawStroke("brush", { ...scope, editor });
  yield;
  drawStroke(toolId, { ...scope, editor });
  yield;
  yield* renderRegion(editor.renderContext, editor.getDrawing());
}
