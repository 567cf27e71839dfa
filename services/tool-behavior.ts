/** A change to how tools respond. It applies to new strokes only after the user accepts it. */
export interface ToolBehaviorUpdate {
  /** Greater than `INITIAL_TOOL_VERSION`. */
  readonly version: number;
  /** The question that the prompt asks. */
  readonly title: string;
  readonly summary: string;
  /** SVG path data of a sample stroke before and after the update, in a 120 × 60 view box. */
  readonly currentSamplePath: string;
  readonly updatedSamplePath: string;
}

export const INITIAL_TOOL_VERSION = 1;
