import type { IndexRange } from "@/engine/brush/centerline-cuts";
import { interpolateLinear } from "@/engine/geometry/scalar";
import { memoizeByIdentity } from "@/engine/memoize";

import type { Stroke } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementList } from "./element-list";
import { getElementShape, type Polyline } from "./element-shape";
import { findContacts, isPointErased } from "./hit-test";
import { getSections, hasSpanNear, type PolylineSection } from "./polyline-sections";
import { queryElements } from "./spatial-index";

const ROUNDING_TOLERANCE = 1e-6;

/** Returns the point indexes in `points`, a part of `stroke`, where the centerline of `other` crosses it. */
function findCrossingIndexes(stroke: Stroke, points: Polyline, other: Stroke): number[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    return findContacts(getElementShape(other), { start, end, radiusPx: 0 }).flatMap((contact) => {
      const pointIndex = interpolateLinear(start.pointIndex, end.pointIndex, contact.probeFraction);
      const isSamePoint =
        other === stroke && Math.abs(contact.pointIndex - pointIndex) < ROUNDING_TOLERANCE;
      const isCrossing = contact.distancePx < ROUNDING_TOLERANCE && !isSamePoint;
      return isCrossing && !isPointErased(other, contact.point) ? pointIndex : [];
    });
  });
}

/** Returns the point indexes of `stroke` where an end of `other` touches it without crossing. */
function findJunctionIndexes(stroke: Stroke, other: Stroke): number[] {
  if (other === stroke) return [];
  return getElementShape(other)
    .flatMap((polyline) => [polyline[0], polyline[polyline.length - 1]])
    .filter((end) => !isPointErased(other, end))
    .flatMap((end) => {
      const contacts = findContacts(getElementShape(stroke), {
        start: end,
        end,
        radiusPx: end.radiusPx,
      });
      contacts.sort((first, second) => first.distancePx - second.distancePx);
      return contacts.at(0)?.pointIndex ?? [];
    });
}

function getIndexRange({ points }: PolylineSection): IndexRange {
  return { startIndex: points[0].pointIndex, endIndex: points[points.length - 1].pointIndex };
}

/** Returns the point indexes in `section` of `stroke` where a stroke of `list` meets it. */
function findIntersectionIndexes(
  list: ElementList,
  stroke: Stroke,
  section: PolylineSection,
): number[] {
  const { startIndex, endIndex } = getIndexRange(section);
  return queryElements(list, section.bounds)
    .filter((other) => other.kind === "stroke")
    .filter((other) => hasSpanNear(section, getElementBounds(other)))
    .flatMap((other) => [
      ...findCrossingIndexes(stroke, section.points, other),
      ...findJunctionIndexes(stroke, other).filter(
        (index) => index >= startIndex && index <= endIndex,
      ),
    ]);
}

/**
 * Returns the part of `stroke`, an element of `list`, between the intersections on both sides of
 * `pointIndex`. It searches outward, so its cost depends on the length of that part only.
 */
export function findPartBetweenIntersections(
  list: ElementList,
  stroke: Stroke,
  pointIndex: number,
): IndexRange {
  const getIndexes = memoizeByIdentity((section: PolylineSection) =>
    findIntersectionIndexes(list, stroke, section),
  );
  const isEarlier = (index: number): boolean => index < pointIndex;
  const isLater = (index: number): boolean => index >= pointIndex;
  const sections = getElementShape(stroke).flatMap(getSections);
  const startSection = sections.findLast(
    (section) =>
      isEarlier(getIndexRange(section).startIndex) && getIndexes(section).some(isEarlier),
  );
  const endSection = sections.find(
    (section) => isLater(getIndexRange(section).endIndex) && getIndexes(section).some(isLater),
  );
  return {
    startIndex: startSection ? Math.max(...getIndexes(startSection).filter(isEarlier)) : 0,
    endIndex: endSection
      ? Math.min(...getIndexes(endSection).filter(isLater))
      : stroke.pointCount - 1,
  };
}
