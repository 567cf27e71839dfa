import type { ComponentType } from "react";

import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Point } from "@/engine/geometry/point";
import type { PointerPhase } from "@/engine/tools/input/pointer-router";

// All positions are in points, relative to the input view.

export interface StylusInput {
  readonly phase: PointerPhase;
  /** Every sample since the previous event, oldest first. There is at least one. */
  readonly samples: readonly StrokeSample[];
}

/** A step of a mouse wheel or of a trackpad gesture, at the position of the pointer. */
export interface WheelInput extends Point {
  readonly offsetX: number;
  readonly offsetY: number;
  readonly zoomFactor: number;
}

export interface HardwareInputViewProps {
  readonly onStylusInput: (input: StylusInput) => void;
  readonly onWheelInput: (input: WheelInput) => void;
  readonly onSecondaryClick: (screenPoint: Point) => void;
}

export interface KeyPress {
  /** The physical key, as a W3C `KeyboardEvent.code` such as "KeyZ". */
  readonly code: string;
  /** Command or Control. */
  readonly hasCommand: boolean;
  readonly hasShift: boolean;
  readonly hasAlt: boolean;
}

/** In the order of the W3C standard gamepad layout. */
export const CONTROLLER_BUTTONS = [
  "A",
  "B",
  "X",
  "Y",
  "L1",
  "R1",
  "L2",
  "R2",
  "Select",
  "Start",
  "L3",
  "R3",
  "Up",
  "Down",
  "Left",
  "Right",
] as const;

export type ControllerButton = (typeof CONTROLLER_BUTTONS)[number];

export interface HardwareInput {
  /**
   * A transparent view that fills its parent and reports what gesture-handler cannot: which of
   * several pointers is the stylus, its coalesced samples and roll, and the wheel.
   */
  readonly InputView: ComponentType<HardwareInputViewProps>;
  /** Keys that are typed into a text field are not reported. */
  subscribeToKeys(listener: (keyPress: KeyPress) => void): () => void;
  subscribeToController(listener: (button: ControllerButton) => void): () => void;
}
