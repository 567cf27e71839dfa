import type { Point } from "@/engine/geometry/point";

import type { BoneDirection, LimbPose, Pose } from "./pose";

// Lengths are in head heights. The figure is a little under eight heads tall.

/** `z` grows toward the viewer. */
interface Joint extends Point {
  readonly z: number;
}

/** A solid of revolution with rounded ends. */
export interface FigurePart {
  readonly start: Joint;
  readonly end: Joint;
  /** At evenly spaced positions from `start` to `end`. */
  readonly radii: readonly number[];
  readonly isJoint: boolean;
}

interface Bone {
  readonly length: number;
  readonly radii: readonly number[];
  /** The radius of the ball joint at the start of the bone. */
  readonly jointRadius: number;
}

const ARM_BONES: readonly Bone[] = [
  { length: 1.4, radii: [0.21, 0.23, 0.2, 0.15], jointRadius: 0.23 },
  { length: 1.15, radii: [0.16, 0.18, 0.14, 0.1], jointRadius: 0.15 },
  { length: 0.72, radii: [0.11, 0.15, 0.12, 0.06], jointRadius: 0.1 },
];
const LEG_BONES: readonly Bone[] = [
  { length: 1.95, radii: [0.33, 0.34, 0.28, 0.21], jointRadius: 0.28 },
  { length: 1.8, radii: [0.2, 0.25, 0.18, 0.12], jointRadius: 0.2 },
  { length: 0.92, radii: [0.16, 0.17, 0.14, 0.09], jointRadius: 0.13 },
];
const PELVIS: Bone = { length: 1.25, radii: [0.6, 0.54, 0.42], jointRadius: 0 };
const CHEST: Bone = { length: 1.6, radii: [0.44, 0.6, 0.68], jointRadius: 0.38 };
const HEAD: Bone = { length: 1.1, radii: [0.24, 0.35, 0.38], jointRadius: 0.19 };
const SHOULDER_HALF_WIDTH = 0.78;
const SHOULDER_HEIGHT = 1.25;
const HIP_HALF_WIDTH = 0.36;
const HIP_HEIGHT = 0.4;
/** The torso is this much narrower from the side than from the front. */
const TORSO_FLATTENING = 0.2;

const convertToRadians = (angleDeg: number): number => (angleDeg * Math.PI) / 180;

function extendJoint(joint: Joint, direction: BoneDirection, length: number): Joint {
  const [angleRad, depthRad] = (typeof direction === "number" ? [direction, 0] : direction).map(
    convertToRadians,
  );
  const planarLength = length * Math.cos(depthRad);
  return {
    x: joint.x + planarLength * Math.sin(angleRad),
    y: joint.y + planarLength * Math.cos(angleRad),
    z: joint.z + length * Math.sin(depthRad),
  };
}

/** The rounded ends of the bone stop short of its joints, so that the balls show. */
function buildBone(
  start: Joint,
  direction: BoneDirection,
  bone: Bone,
  widthFactor: number = 1,
): FigurePart[] {
  const radii = bone.radii.map((radius) => radius * widthFactor);
  return [
    { start, end: start, radii: [bone.jointRadius, bone.jointRadius], isJoint: true },
    {
      start: extendJoint(start, direction, radii[0] + bone.jointRadius * 0.15),
      end: extendJoint(start, direction, bone.length - radii[radii.length - 1]),
      radii,
      isJoint: false,
    },
  ];
}

function buildLimb(root: Joint, pose: LimbPose, bones: readonly Bone[]): FigurePart[] {
  let joint = root;
  return bones.flatMap((bone, index) => {
    const parts = buildBone(joint, pose[index], bone);
    joint = extendJoint(joint, pose[index], bone.length);
    return parts;
  });
}

/** Returns the parts of the figure from back to front. */
export function buildFigureParts({ turnDeg, spine, arms, legs }: Pose): FigurePart[] {
  const [pelvisDirection, chestDirection, headDirection] = spine;
  const widthFactor = 1 - TORSO_FLATTENING * Math.sin(convertToRadians(turnDeg));
  const hipCenter = { x: 0, y: 0, z: 0 };
  const pelvisBase = extendJoint(hipCenter, pelvisDirection, -HIP_HEIGHT);
  const waist = extendJoint(pelvisBase, pelvisDirection, PELVIS.length);
  const neck = extendJoint(waist, chestDirection, CHEST.length + 0.06);
  const shoulderCenter = extendJoint(waist, chestDirection, SHOULDER_HEIGHT);
  const limbs = [-1, 1].flatMap((side, index) => [
    ...buildLimb(
      extendJoint(hipCenter, [90, -turnDeg], side * HIP_HALF_WIDTH),
      legs[index],
      LEG_BONES,
    ),
    ...buildLimb(
      extendJoint(shoulderCenter, [90, -turnDeg], side * SHOULDER_HALF_WIDTH),
      arms[index],
      ARM_BONES,
    ),
  ]);
  const torso = [
    ...buildBone(pelvisBase, pelvisDirection, PELVIS, widthFactor),
    ...buildBone(waist, chestDirection, CHEST, widthFactor),
    ...buildBone(neck, headDirection, HEAD),
  ];
  const getDepth = ({ start, end, isJoint }: FigurePart): number =>
    (start.z + end.z) / 2 - (isJoint ? 0.3 : 0);
  return [...limbs, ...torso].sort((first, second) => getDepth(first) - getDepth(second));
}
