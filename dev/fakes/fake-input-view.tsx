import { createElement, type ReactElement } from "react";

import type { HardwareInputViewProps } from "@/services/hardware-input";

/** Exposes its listeners as props, which screen tests call through `fireEvent`. */
export function FakeInputView(props: HardwareInputViewProps): ReactElement {
  // Naming the host component keeps react-native out of the fakes, which also load in plain Node.
  return createElement("View", { testID: "input-view", ...props });
}
