import type { Color } from "@/engine/color/color";
import type { TrackAppearance } from "@/engine/drawing/track";

import { createIsolateNode, createSceneNode, type SceneNode } from "./scene-node";

/** Mixes each color toward the tint by the tint's alpha, and keeps the alpha of the pixel. */
function createTintMatrix([red, green, blue, strength]: Color): number[] {
  const kept = 1 - strength;
  return [
    [kept, 0, 0, 0, red * strength],
    [0, kept, 0, 0, green * strength],
    [0, 0, kept, 0, blue * strength],
    [0, 0, 0, 1, 0],
  ].flat();
}

/** Returns `content` after the keyframed transform, tint and blur of its track. */
export function buildAppearance(
  content: SceneNode,
  { matrix, tint, blurSigmaPx }: TrackAppearance,
): SceneNode {
  const transformed = createSceneNode({ kind: "transform", matrix }, [content]);
  const tinted =
    tint[3] > 0
      ? createIsolateNode(transformed, { colorMatrix: createTintMatrix(tint) })
      : transformed;
  return blurSigmaPx > 0
    ? createSceneNode({ kind: "blur", sigmaPx: blurSigmaPx }, [tinted])
    : tinted;
}
