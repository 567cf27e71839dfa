import { isPlainOutlineBrush } from "@/engine/brush/brush";
import {
  type Bounds,
  computePointBounds,
  containsPoint,
  expandBounds,
  hasOverlap,
} from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { interpolateLinear } from "@/engine/geometry/scalar";
import {
  computeClosestApproach,
  interpolatePoints,
  isInsidePolygons,
} from "@/engine/geometry/segment";

import type { DrawingElement } from "./element";
import type { ElementList } from "./element-list";
import { getElementShape, type Polyline, type ShapePoint } from "./element-shape";
import { getErasureShape, listErasures } from "./erasures";
import { getSections, isSpanNear } from "./polyline-sections";
import { queryElements } from "./spatial-index";

/** The area that a circle sweeps from `start` to `end`, in canvas coordinates. They are equal for a tap. */
export interface Probe {
  readonly start: Point;
  readonly end: Point;
  readonly radiusPx: number;
}

export interface Contact {
  /** The painted point nearest to the axis of the probe. */
  readonly point: Point;
  /** From the axis of the probe to the centerline or boundary. It is 0 inside a fill or an image. */
  readonly distancePx: number;
  /** The position along the probe, from 0 to 1. */
  readonly probeFraction: number;
  /** The position along a stroke, as a fractional index of its stored points. */
  readonly pointIndex: number;
}

export interface ElementHit extends Contact {
  readonly element: DrawingElement;
}

export function getProbeBounds({ start, end, radiusPx }: Probe): Bounds {
  return expandBounds(computePointBounds([start, end]), radiusPx);
}

function findSpanContact(start: ShapePoint, end: ShapePoint, probe: Probe): Contact | null {
  const { firstFraction, secondFraction, distance } = computeClosestApproach(
    start,
    end,
    probe.start,
    probe.end,
  );
  const radiusPx = interpolateLinear(start.radiusPx, end.radiusPx, firstFraction);
  if (distance > radiusPx + probe.radiusPx) return null;
  const center = interpolatePoints(start, end, firstFraction);
  const probePoint = interpolatePoints(probe.start, probe.end, secondFraction);
  return {
    point:
      distance <= radiusPx
        ? probePoint
        : interpolatePoints(center, probePoint, radiusPx / distance),
    distancePx: distance,
    probeFraction: secondFraction,
    pointIndex: interpolateLinear(start.pointIndex, end.pointIndex, firstFraction),
  };
}

/** Returns one contact for each span of `shape` that `probe` touches. */
export function findContacts(shape: readonly Polyline[], probe: Probe): Contact[] {
  const bounds = getProbeBounds(probe);
  const contacts: Contact[] = [];
  for (const polyline of shape) {
    for (const { points, bounds: sectionBounds } of getSections(polyline)) {
      if (!hasOverlap(sectionBounds, bounds)) continue;
      for (let index = 1; index < points.length; index++) {
        if (!isSpanNear(points[index - 1], points[index], bounds)) continue;
        const contact = findSpanContact(points[index - 1], points[index], probe);
        if (contact) contacts.push(contact);
      }
    }
  }
  return contacts;
}

/** Includes contacts with parts that are erased. */
function findElementContacts(element: DrawingElement, probe: Probe): Contact[] {
  const shape = getElementShape(element);
  const contacts = findContacts(shape, probe);
  if (element.kind !== "stroke" && isInsidePolygons(shape, probe.end)) {
    contacts.push({ point: probe.end, distancePx: 0, probeFraction: 1, pointIndex: 0 });
  }
  return contacts;
}

/** Soft, textured and translucent erasures leave paint, so only solid ones count. */
export function isPointErased(element: DrawingElement, point: Point): boolean {
  const solidShapes = listErasures(element)
    .filter(({ bounds }) => containsPoint(bounds, point))
    .filter(({ stroke }) => stroke.color[3] === 1 && isPlainOutlineBrush(stroke.brushSnapshot))
    .map(getErasureShape);
  return findContacts(solidShapes, { start: point, end: point, radiusPx: 0 }).length > 0;
}

/** Returns the nearest contact of `probe` with the visible paint of `element`. */
export function hitTestElement(element: DrawingElement, probe: Probe): ElementHit | null {
  const contact = findElementContacts(element, probe)
    .sort((first, second) => first.distancePx - second.distancePx)
    .find(({ point }) => !isPointErased(element, point));
  return contact ? { ...contact, element } : null;
}

/** Returns a hit for each element that `probe` touches, bottom first. */
export function hitTestElements(list: ElementList, probe: Probe): ElementHit[] {
  return queryElements(list, getProbeBounds(probe)).flatMap(
    (element) => hitTestElement(element, probe) ?? [],
  );
}
