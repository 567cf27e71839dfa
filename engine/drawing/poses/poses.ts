import type { Pose } from "./pose";

/** A saved reference window refers to its pose by name. */
export const POSES_BY_GROUP: Record<string, readonly Pose[]> = {
  Standing: [
    {
      name: "At Ease",
      turnDeg: 0,
      spine: [180, 180, 180],
      arms: [
        [-10, -4, 0],
        [10, 4, 0],
      ],
      legs: [
        [-3, -1, [-35, 55]],
        [3, 1, [35, 55]],
      ],
    },
    {
      name: "Contrapposto",
      turnDeg: 15,
      spine: [170, 188, 174],
      arms: [
        [-48, 38, 50],
        [10, 2, -4],
      ],
      legs: [
        [5, 5, [-25, 55]],
        [8, [10, -20], [40, 40]],
      ],
    },
    {
      name: "Hero",
      turnDeg: 10,
      spine: [180, 180, 176],
      arms: [
        [-52, 40, 48],
        [52, -40, -48],
      ],
      legs: [
        [-15, -11, [-60, 40]],
        [15, 11, [60, 40]],
      ],
    },
    {
      name: "Wave",
      turnDeg: 20,
      spine: [176, 184, 176],
      arms: [
        [-10, 4, 8],
        [100, 168, 158],
      ],
      legs: [
        [-2, -3, [20, 55]],
        [10, 3, [65, 35]],
      ],
    },
    {
      name: "Walk",
      turnDeg: 78,
      spine: [178, 177, 178],
      arms: [
        [-26, -8, -4],
        [18, 58, 66],
      ],
      legs: [
        [26, 18, 108],
        [-12, -34, 42],
      ],
    },
  ],
  Sitting: [
    {
      name: "On a Chair",
      turnDeg: 62,
      spine: [184, 178, 176],
      arms: [
        [6, 68, 76],
        [10, 72, 80],
      ],
      legs: [
        [[86, 18], -4, [80, 15]],
        [[90, 10], 10, [84, 10]],
      ],
    },
    {
      name: "Cross-Legged",
      turnDeg: 0,
      spine: [180, 180, 180],
      arms: [
        [-20, [-42, 30], -50],
        [20, [42, 30], 50],
      ],
      legs: [
        [[-76, 28], [76, 18], 95],
        [[76, 28], [-80, 8], -100],
      ],
    },
    {
      name: "Thinker",
      turnDeg: 72,
      spine: [160, 130, 135],
      arms: [
        [22, 160, 205],
        [8, 70, 40],
      ],
      legs: [
        [100, -12, 80],
        [92, 2, 82],
      ],
    },
    {
      name: "Recline",
      turnDeg: 70,
      spine: [232, 214, 180],
      arms: [
        [-24, -14, -80],
        [48, 84, 50],
      ],
      legs: [
        [88, 88, 140],
        [132, 24, 84],
      ],
    },
    {
      name: "Kneel",
      turnDeg: 70,
      spine: [178, 176, 172],
      arms: [
        [-6, 14, 16],
        [22, 66, 50],
      ],
      legs: [
        [-6, -88, -70],
        [86, -2, 84],
      ],
    },
  ],
  Action: [
    {
      name: "Sprint",
      turnDeg: 80,
      spine: [152, 146, 160],
      arms: [
        [-74, -8, -10],
        [52, 146, 150],
      ],
      legs: [
        [88, -14, 62],
        [-34, -52, 8],
      ],
    },
    {
      name: "Jump",
      turnDeg: 10,
      spine: [180, 180, 184],
      arms: [
        [-138, -152, -156],
        [138, 152, 156],
      ],
      legs: [
        [-44, 4, -28],
        [48, -6, 26],
      ],
    },
    {
      name: "Punch",
      turnDeg: 48,
      spine: [172, 160, 172],
      arms: [
        [-18, 128, 140],
        [96, 94, 94],
      ],
      legs: [
        [-30, -40, 50],
        [46, 2, 84],
      ],
    },
    {
      name: "High Kick",
      turnDeg: 35,
      spine: [216, 222, 190],
      arms: [
        [-48, -128, -140],
        [58, 152, 160],
      ],
      legs: [
        [-4, -8, [-62, 30]],
        [120, 126, 138],
      ],
    },
    {
      name: "Throw",
      turnDeg: 35,
      spine: [186, 200, 172],
      arms: [
        [-96, -168, -140],
        [112, 118, 112],
      ],
      legs: [
        [-30, 2, [-58, 35]],
        [38, 30, 96],
      ],
    },
  ],
  Dance: [
    {
      name: "Arabesque",
      turnDeg: 60,
      spine: [136, 164, 176],
      arms: [
        [-96, -104, -96],
        [122, 128, 116],
      ],
      legs: [
        [-102, -106, -104],
        [0, -2, 10],
      ],
    },
    {
      name: "Leap",
      turnDeg: 55,
      spine: [178, 184, 188],
      arms: [
        [-108, -118, -106],
        [124, 134, 122],
      ],
      legs: [
        [-80, -92, -94],
        [92, 94, 96],
      ],
    },
    {
      name: "Twirl",
      turnDeg: 10,
      spine: [180, 180, 174],
      arms: [
        [-152, 156, 120],
        [152, -156, -120],
      ],
      legs: [
        [6, 3, 0],
        [66, -58, -36],
      ],
    },
    {
      name: "Lunge",
      turnDeg: 45,
      spine: [176, 188, 194],
      arms: [
        [-76, -88, -78],
        [142, 158, 150],
      ],
      legs: [
        [-54, -66, -50],
        [72, -2, 84],
      ],
    },
    {
      name: "Reach",
      turnDeg: 10,
      spine: [176, 202, 214],
      arms: [
        [-34, 52, 74],
        [176, 226, 252],
      ],
      legs: [
        [2, 2, [-60, 35]],
        [28, 30, 40],
      ],
    },
  ],
};

const POSES = Object.values(POSES_BY_GROUP).flat();

export function getPose(name: string): Pose {
  return POSES.find((pose) => pose.name === name) ?? POSES[0];
}
