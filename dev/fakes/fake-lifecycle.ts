import { createStore } from "zustand/vanilla";

import type { AppLifecycle, LifecycleState } from "@/services/app-lifecycle";

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  return createStore<LifecycleState>(() => "active");
}
