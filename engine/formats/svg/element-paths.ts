import { computeCenterline } from "@/engine/brush/centerline";
import { cutCenterline } from "@/engine/brush/centerline-cuts";
import { createDeformedPathWriter } from "@/engine/brush/deformed-path-writer";
import type { PathWriter } from "@/engine/brush/path-writer";
import { writeOutline } from "@/engine/brush/stroke-outline";
import { type ColorProfile, replaceAlpha } from "@/engine/color/color";
import type { DrawingElement, Fill, Modifier, Stroke } from "@/engine/drawing/element";
import { listErasures } from "@/engine/drawing/erasures";
import { applyModifiersToPoint, isGeometricModifier } from "@/engine/drawing/placement";
import { writePolygon } from "@/engine/render/elements/draw-fill";

import { type Attributes, createFillAttributes, formatAttributes, roundNumber } from "./svg-markup";

function createPathData(
  modifiers: readonly Modifier[],
  writeContours: (writer: PathWriter) => void,
): string {
  const commands: string[] = [];
  const createCommand =
    (letter: string) =>
    (...coordinates: number[]) =>
      void commands.push(letter + coordinates.map(roundNumber).join(" "));
  const writer = {
    moveTo: createCommand("M"),
    lineTo: createCommand("L"),
    cubicTo: createCommand("C"),
  };
  writeContours(
    modifiers.some(isGeometricModifier)
      ? createDeformedPathWriter(writer, (point) => applyModifiersToPoint(modifiers, point))
      : writer,
  );
  return commands.join("");
}

function describeFill(
  { color, contours, modifiers }: Fill,
  colorProfile: ColorProfile,
): Attributes {
  return {
    ...createFillAttributes(color, colorProfile),
    "fill-rule": "evenodd",
    d: createPathData(modifiers, (writer) =>
      contours.forEach((contour) => writePolygon(writer, contour)),
    ),
  };
}

function describeStroke(stroke: Stroke, colorProfile: ColorProfile): Attributes | null {
  const { brushSnapshot: brush, color, modifiers } = stroke;
  if (brush.geometry !== "outline" || brush.grainImage || stroke.clipPath) return null;
  const cuts = modifiers.filter((modifier) => modifier.kind === "cut");
  const parts = cutCenterline(computeCenterline(stroke), cuts);
  return {
    ...createFillAttributes(replaceAlpha(color, color[3] * brush.opacity), colorProfile),
    d: createPathData(modifiers, (writer) =>
      parts.forEach((nodes) => writeOutline(writer, brush, nodes)),
    ),
  };
}

/** Returns `element` as a `path`, or null if one filled path cannot show it. */
export function formatElementPath(
  element: DrawingElement,
  colorProfile: ColorProfile,
): string | null {
  if (element.kind === "image" || listErasures(element).length > 0) return null;
  const attributes =
    element.kind === "fill"
      ? describeFill(element, colorProfile)
      : describeStroke(element, colorProfile);
  return attributes && `<path${formatAttributes(attributes)}/>`;
}
