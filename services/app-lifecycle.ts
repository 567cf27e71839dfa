/** The app is "inactive" on iOS under a system prompt and in the app switcher. */
export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface MemoryWarnings {
  subscribe(listener: () => void): () => void;
}
