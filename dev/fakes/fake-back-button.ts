import type { BackButton } from "@/services/back-button";

export interface FakeBackButton extends BackButton {
  simulatePress(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();

  return {
    interceptPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    simulatePress: () => [...listeners].at(-1)?.(),
  };
}
