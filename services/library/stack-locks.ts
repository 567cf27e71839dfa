import { createStore, type StoreApi } from "zustand/vanilla";

import type { AuthenticationResult } from "@/services/biometrics";
import type { Services } from "@/services/services";

import { getDirectoryId, type LibraryDirectory } from "./library-entry";
import { LibraryError } from "./library-error";

const PROMPT_MESSAGE = "Unlock your drawings";

export interface StackLockState {
  readonly unlockedStackIds: ReadonlySet<string>;
}

/** Tracks which locked stacks the user has authenticated for. Nothing is persisted. */
export interface StackLocks {
  readonly stateStore: StoreApi<StackLockState>;
  /** Prompts once, and only if one of `directories` is inaccessible. */
  unlockStacks(directories: readonly LibraryDirectory[]): Promise<AuthenticationResult>;
  relockStacks(): void;
  subscribeToRelock(listener: () => void): () => void;
  assertAccessible(directory: LibraryDirectory): void;
}

export function isAccessible(directory: LibraryDirectory, lockState: StackLockState): boolean {
  return !directory.isLocked || lockState.unlockedStackIds.has(getDirectoryId(directory));
}

export function createStackLocks({ biometrics, systemUi }: Services): StackLocks {
  const stateStore = createStore<StackLockState>(() => ({ unlockedStackIds: new Set() }));
  const canAccess = (directory: LibraryDirectory): boolean =>
    isAccessible(directory, stateStore.getState());

  return {
    stateStore,
    async unlockStacks(directories) {
      if (directories.every(canAccess)) return "granted";
      const result = await biometrics.authenticate(PROMPT_MESSAGE);
      if (result !== "granted") return result;
      await systemUi.setSnapshotProtection(true);
      stateStore.setState(({ unlockedStackIds }) => ({
        unlockedStackIds: new Set([...unlockedStackIds, ...directories.map(getDirectoryId)]),
      }));
      return result;
    },
    relockStacks: () => stateStore.setState(stateStore.getInitialState(), true),
    subscribeToRelock: (listener) =>
      stateStore.subscribe(({ unlockedStackIds }) => {
        if (unlockedStackIds.size === 0) listener();
      }),
    assertAccessible(directory) {
      if (!canAccess(directory)) throw new LibraryError("locked", getDirectoryId(directory));
    },
  };
}
