import type { z } from "zod";
import { createStore, useStore as useZustandStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useServices } from "@/context/services-context";
import { defineAppSingleton } from "@/services/app-singleton";
import type { Services } from "@/services/services";

export interface StoreAccessors<State> {
  readonly getStore: (services: Services) => StoreApi<State>;
  /** Returns the store without subscribing to it. */
  readonly useStore: () => StoreApi<State>;
  readonly useSelector: <Selection>(selector: (state: State) => Selection) => Selection;
}

/** Defines a store that is created on first use and lives until the app terminates. */
export function defineAppStore<State>(
  createAppStore: (services: Services) => StoreApi<State>,
): StoreAccessors<State> {
  const getStore = defineAppSingleton(createAppStore);
  const useStore = (): StoreApi<State> => getStore(useServices());

  return { getStore, useStore, useSelector: (selector) => useZustandStore(useStore(), selector) };
}

/**
 * Defines an app store of JSON data that every `setState` saves under `storageKey`. Give each
 * field of `schema` a `.catch()` default, so that a missing or invalid field resets no other.
 */
export function definePersistedStore<State extends object>(
  storageKey: string,
  schema: z.ZodType<State>,
): StoreAccessors<State> {
  return defineAppStore(({ settingsStorage }) =>
    createStore<State>()(
      persist(() => schema.parse({}), {
        name: storageKey,
        storage: createJSONStorage(() => settingsStorage),
        merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
      }),
    ),
  );
}
