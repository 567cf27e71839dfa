import type { ExportSettings } from "@/features/export/store/export-settings-store";

type FrameRange = NonNullable<ExportSettings["frameRange"]>;

/** A stored range applies only to the animation that it was chosen for, until its length changes. */
export function resolveFrameRange(
  storedRange: FrameRange | null,
  drawingName: string,
  frameCount: number,
): FrameRange {
  const isApplicable =
    storedRange?.drawingName === drawingName && storedRange.frameCount === frameCount;
  return isApplicable
    ? storedRange
    : { drawingName, frameCount, firstNumber: 1, lastNumber: frameCount };
}
