import { Platform } from "react-native";

import type { TriggerMapName } from "@/features/controls/store/bindings-store";
import type { HardwareInput, KeyPress } from "@/services/hardware-input";

const ALPHANUMERIC_PREFIX = /^(Key|Digit)(?=.$)/;
const KEY_LABELS: Partial<Record<string, string>> = {
  Enter: "Enter",
  Backspace: "Backspace",
  Delete: "Delete",
  Space: "Space",
  Minus: "−",
  Equal: "=",
  BracketLeft: "[",
  BracketRight: "]",
  Backslash: "\\",
  Semicolon: ";",
  Quote: "'",
  Backquote: "`",
  Comma: ",",
  Period: ".",
  Slash: "/",
  ArrowLeft: "←",
  ArrowUp: "↑",
  ArrowRight: "→",
  ArrowDown: "↓",
};
const MODIFIER_LABELS: Partial<Record<string, string>> =
  Platform.OS === "ios" ? { Alt: "⌥", Shift: "⇧", Command: "⌘" } : { Command: "Ctrl" };

function formatChord({ code, hasAlt, hasShift, hasCommand }: KeyPress): string {
  return [hasAlt && "Alt", hasShift && "Shift", hasCommand && "Command", code]
    .filter(Boolean)
    .join("+");
}

/** Calls `listener` with each trigger that can be stored in the map `mapName`. */
export function subscribeToTriggers(
  hardwareInput: HardwareInput,
  mapName: TriggerMapName,
  listener: (trigger: string) => void,
): () => void {
  if (mapName === "controllerMap")
    return hardwareInput.subscribeToController((button) => listener(button));
  return hardwareInput.subscribeToKeys((keyPress) => {
    if (ALPHANUMERIC_PREFIX.test(keyPress.code) || keyPress.code in KEY_LABELS)
      listener(formatChord(keyPress));
  });
}

/** Returns the text of each key cap of `trigger`. */
export function listTriggerLabels(trigger: string): string[] {
  return trigger
    .split("+")
    .map(
      (part) => MODIFIER_LABELS[part] ?? KEY_LABELS[part] ?? part.replace(ALPHANUMERIC_PREFIX, ""),
    );
}

/** Gives `trigger` to `actionId` alone. A null `trigger` unbinds the action. */
export function assignTrigger(
  triggerMap: Record<string, string>,
  actionId: string,
  trigger: string | null,
): Record<string, string> {
  const otherEntries = Object.entries(triggerMap).filter(
    ([id, existing]) => id !== actionId && existing !== trigger,
  );
  return Object.fromEntries(
    trigger === null ? otherEntries : [...otherEntries, [actionId, trigger]],
  );
}
