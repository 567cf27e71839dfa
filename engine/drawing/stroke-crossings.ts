import type { IndexRange } from "@/engine/brush/centerline-cuts";
import { interpolateLinear } from "@/engine/geometry/scalar";

import type { Stroke } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementList } from "./element-list";
import { getElementShape } from "./element-shape";
import { findContacts, isPointErased } from "./hit-test";
import { queryElements } from "./spatial-index";

const ROUNDING_TOLERANCE = 1e-6;

/** Returns the point indexes of `stroke` where the centerline of `other`, or its own, crosses it. */
function findCrossingIndexes(stroke: Stroke, other: Stroke): number[] {
  return getElementShape(stroke).flatMap((polyline) =>
    polyline.slice(1).flatMap((end, index) => {
      const start = polyline[index];
      return findContacts(getElementShape(other), { start, end, radiusPx: 0 }).flatMap(
        (contact) => {
          const pointIndex = interpolateLinear(
            start.pointIndex,
            end.pointIndex,
            contact.probeFraction,
          );
          const isSamePoint =
            other === stroke && Math.abs(contact.pointIndex - pointIndex) < ROUNDING_TOLERANCE;
          const isCrossing = contact.distancePx < ROUNDING_TOLERANCE && !isSamePoint;
          return isCrossing && !isPointErased(other, contact.point) ? pointIndex : [];
        },
      );
    }),
  );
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

/** Divides `stroke`, an element of `list`, at every place where a stroke of `list` meets it. */
export function splitAtIntersections(list: ElementList, stroke: Stroke): IndexRange[] {
  const intersectionIndexes = queryElements(list, getElementBounds(stroke))
    .filter((other) => other.kind === "stroke")
    .flatMap((other) => [
      ...findCrossingIndexes(stroke, other),
      ...findJunctionIndexes(stroke, other),
    ])
    .sort((first, second) => first - second);
  const boundaries = [0, ...intersectionIndexes, stroke.pointCount - 1];
  return boundaries
    .slice(1)
    .map((endIndex, index) => ({ startIndex: boundaries[index], endIndex }));
}
