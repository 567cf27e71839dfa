import type { Point } from "@/engine/geometry/point";
import { createJobQueue } from "@/engine/jobs/job-queue";
import { createFillTool, fillArea } from "@/engine/tools/fill/fill-tool";
import { FillControls } from "@/features/fill/components/fill-controls";
import { FillProgress } from "@/features/fill/components/fill-progress";
import { getFillOptionsStore, getFillProgressStore } from "@/features/fill/store/fill-store";
import { defineAppSingleton } from "@/services/app-singleton";
import { getPaintColor } from "@/store/color-store";
import type { EditorScope, ToolDefinition } from "@/store/editor-store";

/** Fills run in order, because each one may bound the next. */
const getFillQueue = defineAppSingleton(({ scheduler }) => createJobQueue(scheduler));

async function queueFill(scope: EditorScope, seedPoint: Point): Promise<void> {
  const { services, editor } = scope;
  const settings = { ...getFillOptionsStore(services).getState(), color: getPaintColor(scope) };
  const addPendingFills = (count: number): void =>
    getFillProgressStore(scope).setState((state) => ({
      pendingFillCount: state.pendingFillCount + count,
    }));

  addPendingFills(1);
  try {
    await getFillQueue(services).runJob(fillArea(editor, seedPoint, settings), {
      priority: "interactive",
    });
  } finally {
    addPendingFills(-1);
  }
}

export const FILL_TOOL: ToolDefinition = {
  label: "Fill",
  icon: "material:format-color-fill",
  allowsQuickMenu: true,
  createTool: (scope) => createFillTool((seedPoint) => queueFill(scope, seedPoint)),
  Controls: FillControls,
  Overlay: FillProgress,
};
