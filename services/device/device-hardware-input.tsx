import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { NativeInputView } from "@/modules/hardware-input";
import type { HardwareInput, HardwareInputViewProps } from "@/services/hardware-input";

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
  return { InputView: DeviceInputView };
}
