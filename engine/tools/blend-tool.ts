import { type Brush, convertToMeshBrush, isWetBrush } from "@/engine/brush/brush";
import { memoizeByIdentity } from "@/engine/memoize";

import { createBrushTool } from "./brush-tool";
import type { BrushToolSettings, LazyStringListener } from "./stroke-gesture";
import type { Tool, ToolHost } from "./tool";

const MIN_BLEND_MIXING = 0.7;

export interface BlendToolSettings extends BrushToolSettings {
  /** True to pick up color from the layers below, even if the brush does not. */
  readonly sampleBelow: boolean;
}

/** Returns `brush` with no paint of its own. Results are shared, so that a file stores each once. */
const getBlendingBrush = memoizeByIdentity((brush: Brush): Brush => {
  if (isWetBrush(brush) && brush.paintLoad === 0) return brush;
  return {
    ...convertToMeshBrush(brush),
    mixing: Math.max(brush.mixing, MIN_BLEND_MIXING),
    paintLoad: 0,
  };
});

const getBrushSamplingBelow = memoizeByIdentity((brush: Brush): Brush => ({
  ...brush,
  sampleBelow: true,
}));

/** The alpha of the settings' `color` is the strength of the blend. */
export function createBlendTool(
  host: ToolHost,
  getSettings: () => BlendToolSettings,
  onLazyStringChange?: LazyStringListener,
): Tool {
  function getBrushSettings(): BrushToolSettings {
    const { sampleBelow, ...settings } = getSettings();
    const brush = getBlendingBrush(settings.brush);
    return { ...settings, brush: sampleBelow ? getBrushSamplingBelow(brush) : brush };
  }

  return createBrushTool(host, getBrushSettings, onLazyStringChange);
}
