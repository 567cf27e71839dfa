import type { Brush } from "./brush";
import { computeCenterline } from "./centerline";
import type { CenterlineNode } from "./centerline-node";
import { writeNibOutline } from "./nib-outline";
import { createSvgPathWriter, type PathWriter } from "./path-writer";
import { writeRoundOutline } from "./round-outline";
import type { StrokeData } from "./stroke-data";

export function writeOutline(
  writer: PathWriter,
  brush: Brush,
  nodes: readonly CenterlineNode[],
): void {
  if (brush.roundness < 1) writeNibOutline(writer, brush, nodes);
  else writeRoundOutline(writer, nodes);
}

export function getOutlineSvgPath(brush: Brush, nodes: readonly CenterlineNode[]): string {
  const writer = createSvgPathWriter();
  writeOutline(writer, brush, nodes);
  return writer.getSvgPath();
}

/** Returns the outline of `stroke` before any modifier, to be filled by the nonzero rule. */
export function getStrokeSvgPath(stroke: StrokeData): string {
  return getOutlineSvgPath(stroke.brushSnapshot, computeCenterline(stroke));
}
