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
import { isSolidStroke } from "@/engine/render/elements/draw-stroke";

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

function describeStroke(stroke: Stroke, colorProfile: ColorProfile): Attributes {
  const { brushSnapshot: brush, color, modifiers } = stroke;
  const cuts = modifiers.filter((modifier) => modifier.kind === "cut");
  const parts = cutCenterline(computeCenterline(stroke), cuts);
  return {
    ...createFillAttributes(replaceAlpha(color, color[3] * brush.opacity), colorProfile),
    d: createPathData(modifiers, (writer) =>
      parts.forEach((nodes) => writeOutline(writer, brush, nodes)),
    ),
  };
}

/** True if one filled path can show `element`. */
export function isPathElement(element: DrawingElement): element is Fill | Stroke {
  if (element.kind === "image" || listErasures(element).length > 0) return false;
  return element.kind === "fill" || (isSolidStroke(element) && !element.clipPath);
}

/** `element` must pass `isPathElement`. */
export function formatElementPath(element: Fill | Stroke, colorProfile: ColorProfile): string {
  const attributes =
    element.kind === "fill"
      ? describeFill(element, colorProfile)
      : describeStroke(element, colorProfile);
  return `<path${formatAttributes(attributes)}/>`;
}
