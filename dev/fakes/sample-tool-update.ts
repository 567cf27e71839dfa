import type { ToolBehaviorUpdate } from "@/services/tool-behavior";

/** Exercises the consent prompt. The production app has no update yet. */
export const SAMPLE_TOOL_UPDATE: ToolBehaviorUpdate = {
  version: 2,
  title: "Try the updated ink?",
  summary: "Ink brushes can now taper more smoothly.",
  currentSamplePath:
    "M6 32C26 8 44 12 62 25S92 42 108 22A4 4 0 0 1 114 28C94 52 76 48 58 35S28 18 12 38A4 4 0 0 1 6 32Z",
  updatedSamplePath: "M4 38C26 8 44 11 63 24S94 42 116 22C94 52 76 49 57 36S26 18 4 38Z",
};
