/**
 * The direction of a bone in degrees: 0 points down, 90 right and 180 up in the picture. A pair adds
 * the angle out of the picture plane, positive toward the viewer.
 */
export type BoneDirection = number | readonly [angleDeg: number, depthDeg: number];

/** Upper arm, forearm and hand; or thigh, shin and foot. */
export type LimbPose = readonly [BoneDirection, BoneDirection, BoneDirection];

export interface Pose {
  readonly name: string;
  /** 0 faces the viewer and 90 faces right. */
  readonly turnDeg: number;
  /** Pelvis, chest and head. */
  readonly spine: LimbPose;
  /** The limb on the left of the picture, which a turn brings nearer, and then the other one. */
  readonly arms: readonly [LimbPose, LimbPose];
  readonly legs: readonly [LimbPose, LimbPose];
}
