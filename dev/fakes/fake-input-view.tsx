import type { ReactElement } from "react";
import { View } from "react-native";

import type { HardwareInputViewProps } from "@/services/hardware-input";

/** Exposes its listeners as props, which screen tests call through `fireEvent`. */
export function FakeInputView(props: HardwareInputViewProps): ReactElement {
  return <View testID="input-view" {...props} />;
}
