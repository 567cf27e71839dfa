import { EventEmitter } from "node:events";

import { createElement, type ReactElement } from "react";

import type {
  ControllerButton,
  HardwareInput,
  HardwareInputViewProps,
  KeyPress,
} from "@/services/hardware-input";

export interface FakeHardwareInput extends HardwareInput {
  simulateKey(code: string, modifiers?: Partial<KeyPress>): void;
  simulateButton(button: ControllerButton): void;
}

/** A host element, so that this file also loads without React Native. Tests fire its props. */
function FakeInputView(props: HardwareInputViewProps): ReactElement {
  return createElement("InputView", { testID: "input-view", ...props });
}

export function createFakeHardwareInput(): FakeHardwareInput {
  const emitter = new EventEmitter();

  function addListener<Value>(eventName: string, listener: (value: Value) => void): () => void {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  return {
    InputView: FakeInputView,
    subscribeToKeys: (listener) => addListener("key", listener),
    subscribeToController: (listener) => addListener("button", listener),
    simulateKey: (code, modifiers) =>
      emitter.emit("key", {
        code,
        hasCommand: false,
        hasShift: false,
        hasAlt: false,
        ...modifiers,
      }),
    simulateButton: (button) => emitter.emit("button", button),
  };
}
