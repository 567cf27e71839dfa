import type { Symmetry } from "@/engine/drawing/workspace";
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  IDENTITY_MATRIX,
  type Matrix,
} from "@/engine/geometry/matrix";
import { createGestureGroup } from "@/engine/tools/gesture-group";
import type { Tool, ToolHost } from "@/engine/tools/tool";
import { transformSample } from "@/engine/tools/transform-sample";

function listLinearMaps({ kind, segmentCount }: Symmetry): Matrix[] {
  if (kind === "vertical") return [IDENTITY_MATRIX, createScaling(-1, 1)];
  if (kind === "horizontal") return [IDENTITY_MATRIX, createScaling(1, -1)];
  return Array.from({ length: segmentCount }, (_, index) =>
    createRotation((2 * Math.PI * index) / segmentCount),
  );
}

/** Repeats each gesture for every copy of `symmetry`. The first copy is the user's own. */
export function createSymmetricTool(
  host: ToolHost,
  symmetry: Symmetry,
  createTool: (host: ToolHost, copyIndex: number) => Tool,
): Tool {
  const { x, y } = symmetry.center;
  const matrices = listLinearMaps(symmetry).map((linearMap) =>
    composeMatrices(createTranslation(-x, -y), linearMap, createTranslation(x, y)),
  );

  return {
    startGesture(firstSample, pointerType) {
      if (!host.requestPaintTarget()) return null;
      const group = createGestureGroup(host);
      const gestures = matrices.map((matrix, index) =>
        createTool(group.createMemberHost(), index).startGesture(
          transformSample(matrix, firstSample),
          pointerType,
        ),
      );
      return {
        addSamples: (samples) =>
          gestures.forEach((gesture, index) =>
            gesture?.addSamples(samples.map((sample) => transformSample(matrices[index], sample))),
          ),
        finish() {
          gestures.forEach((gesture) => gesture?.finish());
          group.commitMembers();
        },
        cancel: () => gestures.forEach((gesture) => gesture?.cancel()),
      };
    },
  };
}
