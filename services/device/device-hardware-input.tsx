import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { NativeHardwareInput, NativeInputView } from "@/modules/hardware-input";
import {
  CONTROLLER_BUTTONS,
  type HardwareInput,
  type HardwareInputViewProps,
} from "@/services/hardware-input";

import { convertKeyCode } from "./key-codes";

function DeviceInputView({
  onStylusInput,
  onWheelInput,
  onSecondaryClick,
}: HardwareInputViewProps): ReactElement {
  return (
    <NativeInputView
      style={StyleSheet.absoluteFill}
      onStylusInput={({ nativeEvent }) => onStylusInput(nativeEvent)}
      onWheelInput={({ nativeEvent }) => onWheelInput(nativeEvent)}
      onSecondaryClick={({ nativeEvent }) => onSecondaryClick(nativeEvent)}
    />
  );
}

export function createDeviceHardwareInput(): HardwareInput {
  return {
    InputView: DeviceInputView,
    subscribeToKeys(listener) {
      const subscription = NativeHardwareInput.addListener(
        "onKeyDown",
        ({ keyCode, ...modifiers }) => {
          const code = convertKeyCode(keyCode);
          if (code && !TextInput.State.currentlyFocusedInput()) listener({ code, ...modifiers });
        },
      );
      return () => subscription.remove();
    },
    subscribeToController(listener) {
      const subscription = NativeHardwareInput.addListener(
        "onControllerButtonDown",
        ({ buttonIndex }) => listener(CONTROLLER_BUTTONS[buttonIndex]),
      );
      return () => subscription.remove();
    },
  };
}
