import {
  CONTROLLER_BUTTONS,
  type ControllerButton,
  type HardwareInput,
} from "@/services/hardware-input";

import { BrowserInputView } from "./browser-input-view";

const GAMEPAD_POLL_INTERVAL_MS = 30;
/** With Command or Control, these keys would otherwise also act on the page. */
const PAGE_SHORTCUT_CODES = ["KeyA", "KeyD", "Digit0", "Digit1", "Equal", "Minus"];

function listPressedButtons(): ControllerButton[] {
  const gamepads = navigator.getGamepads();
  return CONTROLLER_BUTTONS.filter((_, index) =>
    gamepads.some((gamepad) => gamepad?.buttons[index]?.pressed),
  );
}

export function createBrowserHardwareInput(): HardwareInput {
  return {
    InputView: BrowserInputView,

    subscribeToKeys(listener) {
      function handleKeyDown(event: KeyboardEvent): void {
        if (event.target instanceof HTMLInputElement) return;
        const hasCommand = event.metaKey || event.ctrlKey;
        if (hasCommand && PAGE_SHORTCUT_CODES.includes(event.code)) event.preventDefault();
        listener({ code: event.code, hasCommand, hasShift: event.shiftKey, hasAlt: event.altKey });
      }
      addEventListener("keydown", handleKeyDown, true);
      return () => removeEventListener("keydown", handleKeyDown, true);
    },

    subscribeToController(listener) {
      let previousButtons = listPressedButtons();
      let pollTimer: ReturnType<typeof setTimeout> | undefined;

      /** Repeats for as long as a gamepad is connected. */
      function pollButtons(): void {
        clearTimeout(pollTimer);
        if (navigator.getGamepads().some(Boolean))
          pollTimer = setTimeout(pollButtons, GAMEPAD_POLL_INTERVAL_MS);
        const buttons = listPressedButtons();
        buttons.filter((button) => !previousButtons.includes(button)).forEach(listener);
        previousButtons = buttons;
      }

      pollButtons();
      addEventListener("gamepadconnected", pollButtons);
      return () => {
        clearTimeout(pollTimer);
        removeEventListener("gamepadconnected", pollButtons);
      };
    },
  };
}
