import { createEyedropperTool } from "@/engine/tools/eyedropper-tool";
import { EyedropperControls } from "@/features/color/components/eyedropper-controls";
import { getColorSampleStore } from "@/features/color/store/color-sample-store";
import { addRecentColor, setPaintColor } from "@/store/color-store";
import type { ToolDefinition } from "@/store/editor-store";

export const EYEDROPPER_TOOL: ToolDefinition = {
  label: "Pick Color",
  icon: "material:eyedropper-variant",
  ModeControls: EyedropperControls,
  createTool: (scope) =>
    createEyedropperTool(scope.editor, {
      onSample: (sample) => getColorSampleStore(scope.services).setState({ sample }),
      onPick(color) {
        setPaintColor(scope, color);
        addRecentColor(scope, color);
        scope.services.haptics.playFeedback("selection");
        scope.uiStore.getState().exitMode();
      },
    }),
};
