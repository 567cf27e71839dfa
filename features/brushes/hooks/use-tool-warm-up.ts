import { useEffect } from "react";

import { createRestartableJob } from "@/engine/jobs/restartable-job";
import { warmUpPaintTool } from "@/features/brushes/services/warm-up-tool";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import { useEditorScope } from "@/store/editor-store";

import { usePaintSettings } from "./use-paint-settings";

/** Warms up the tool in the background whenever it or its brush is selected. */
export function useToolWarmUp(toolId: PaintToolId): void {
  const scope = useEditorScope();
  const { brush } = usePaintSettings(toolId);

  useEffect(() => {
    const warmUpJob = createRestartableJob(scope.services.scheduler);
    warmUpJob.start(warmUpPaintTool(toolId, scope));
    return warmUpJob.cancel;
  }, [scope, toolId, brush]);
}
