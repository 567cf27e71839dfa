import type { Bounds } from "./bounds";
import type { Size } from "./point";

/** Returns the largest bounds with the aspect ratio of `content` that are centered in `container`. */
export function fitCenteredBounds(content: Size, container: Size): Bounds {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const minX = Math.max(0, (container.width - content.width * scale) / 2);
  const minY = Math.max(0, (container.height - content.height * scale) / 2);
  return { minX, minY, maxX: container.width - minX, maxY: container.height - minY };
}
