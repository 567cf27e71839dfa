import { useEffect } from "react";

import { isWetBrush } from "@/engine/brush/brush";
import { startSamplePreloading } from "@/engine/tools/sample-preloader";
import { type PaintToolId, usePaintTools } from "@/features/brushes/store/paint-tool-store";
import { useEditor } from "@/store/editor-store";

import { usePaintSettings } from "./use-paint-settings";

/** While the tool picks up color, prepares the paint that its next stroke can sample. */
export function useSamplePreloading(toolId: PaintToolId): void {
  const editor = useEditor();
  const { brush, diameterPx } = usePaintSettings(toolId);
  const blendSamplesBelow = usePaintTools((state) => state.blendSamplesBelow);
  const picksUpColor = toolId === "blend" || (toolId === "brush" && isWetBrush(brush));
  const sampleBelow = brush.sampleBelow || (toolId === "blend" && blendSamplesBelow);

  useEffect(() => {
    if (picksUpColor) return startSamplePreloading(editor, { diameterPx, sampleBelow });
  }, [diameterPx, editor, picksUpColor, sampleBelow]);
}
