import { createStore, type StoreApi } from "zustand/vanilla";

import type { AuthenticationResult } from "@/services/biometrics";
import type { Services } from "@/services/services";

import type { Catalog } from "./catalog";
import { getDirectoryId, type LibraryDirectory, type Stack } from "./library-entry";
import { LibraryError } from "./library-error";
import { getStackId } from "./stack-list";
import type { StorageLocation } from "./storage-location";

const PROMPT_MESSAGE = "Unlock your drawings";

export interface StackLockState {
  /** Each id is qualified by its location. */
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

/** `stacks` must include those of the directory's location. */
export function isAccessible(
  directory: LibraryDirectory,
  stacks: readonly Stack[],
  { unlockedStackIds }: StackLockState,
): boolean {
  return !directory.isLocked || unlockedStackIds.has(getQualifiedStackId(directory, stacks));
}

export function createStackLocks(
  { biometrics, systemUi }: Services,
  catalogs: Record<StorageLocation, Catalog>,
): StackLocks {
  const stateStore = createStore<StackLockState>(() => ({ unlockedStackIds: new Set() }));
  const getStacks = ({ location }: LibraryDirectory): readonly Stack[] =>
    catalogs[location].stateStore.getState().stacks;
  const canAccess = (directory: LibraryDirectory): boolean =>
    isAccessible(directory, getStacks(directory), stateStore.getState());

  return {
    stateStore,
    async unlockStacks(directories) {
      const lockedDirectories = directories.filter((directory) => !canAccess(directory));
      if (lockedDirectories.length === 0) return "granted";
      // A deep link can ask before the ids are read.
      for (const { location } of lockedDirectories) await catalogs[location].ensureLoaded();
      const stackIds = lockedDirectories.map((directory) =>
        getQualifiedStackId(directory, getStacks(directory)),
      );
      const result = await biometrics.authenticate(PROMPT_MESSAGE);
      if (result !== "granted") return result;
      await systemUi.setSnapshotProtection(true);
      stateStore.setState(({ unlockedStackIds }) => ({
        unlockedStackIds: new Set([...unlockedStackIds, ...stackIds]),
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

function getQualifiedStackId(directory: LibraryDirectory, stacks: readonly Stack[]): string {
  return `${directory.location}/${getStackId(directory, stacks)}`;
}
