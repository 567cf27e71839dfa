import { awaitPromise, type Job } from "@/engine/jobs/job";
import { renderRegion } from "@/engine/render/render-region";
import type { Editor } from "@/engine/tools/editor";
import { createPointerRouter } from "@/engine/tools/input/pointer-router";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import type { Services } from "@/services/services";
import type { EditorScope } from "@/store/editor-store";

import { createPaintTool } from "./create-paint-tool";
import { openTestPad } from "./test-pad";

const PAD_SIZE = { width: 16, height: 16 };
const POINTER_PHASES = ["down", "move", "move", "up"] as const;

/** Opens an editor that nothing shows. Its gestures do not suspend background jobs, so one may drive them. */
export function openHiddenPad(services: Services): Promise<Editor> {
  const scheduler = { ...services.scheduler, suspendBackgroundJobs: () => () => undefined };
  return openTestPad({ ...services, scheduler }, PAD_SIZE);
}

function* drawStroke(toolId: PaintToolId, scope: EditorScope): Job {
  const tool = createPaintTool(toolId, scope);
  const router = createPointerRouter(scope.editor, {
    getTool: () => tool,
    isFingerDrawingEnabled: () => true,
    startLongPress: () => null,
  });
  try {
    for (const [index, phase] of POINTER_PHASES.entries()) {
      yield;
      router.handleTouchInput(phase, {
        x: 4 * index,
        y: index ** 2,
        pointerId: 0,
        pointerType: "touch",
        timeMs: 16 * index,
      });
    }
    yield;
  } finally {
    router.cancelGestures();
  }
}

/**
 * Uses a tool once on a hidden pad. That loads its modules, decodes its textures and compiles its
 * shaders, all of which would otherwise delay the user's first stroke.
 */
export function* warmUpPaintTool(toolId: PaintToolId, scope: EditorScope): Job {
  const editor = yield* awaitPromise(openHiddenPad(scope.services));
  // The other tools do nothing without paint beneath them.
  if (toolId !== "brush") yield* drawStroke("brush", { ...scope, editor });
  yield* drawStroke(toolId, { ...scope, editor });
  yield* renderRegion(editor.renderContext, editor.getDrawing());
}
