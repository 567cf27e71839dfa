import { z } from "zod";
import { createStore } from "zustand";

import { EntitlementsError, type EntitlementsErrorReason } from "@/services/entitlements";
import type { Services } from "@/services/services";
import { defineAppStore, definePersistedStore } from "@/store/define-store";

/** A past unlock. It is never revoked, because an offline or signed-out store also reports none. */
export const { getStore: getUnlockStore, useSelector: useUnlockState } = definePersistedStore(
  "purchase",
  z.object({ isUnlocked: z.boolean().catch(false) }),
);

type StoreRequest = "purchase" | "restore";
export type PurchaseFailure = EntitlementsErrorReason | "nothingToRestore";

interface PurchaseState {
  readonly pendingRequest: StoreRequest | null;
  readonly failure: { readonly request: StoreRequest; readonly reason: PurchaseFailure } | null;
  readonly sendRequest: (request: StoreRequest) => Promise<void>;
  readonly clearFailure: () => void;
}

/** Outlives the Unlock screen, so that the user can leave it while the store is slow. */
export const { useSelector: usePurchase } = defineAppStore((services) =>
  createStore<PurchaseState>((setState, getState) => ({
    pendingRequest: null,
    failure: null,
    async sendRequest(request) {
      if (getState().pendingRequest) return;
      setState({ pendingRequest: request, failure: null });
      const reason = await sendStoreRequest(services, request);
      if (reason === null) getUnlockStore(services).setState({ isUnlocked: true });
      setState({ pendingRequest: null, failure: reason && { request, reason } });
    },
    clearFailure: () => setState({ failure: null }),
  })),
);

/**
 * Picks up a purchase made on another device or approved later, now and on each activation. An
 * unlocked app also queries, because the query retries a failed acknowledgement, without which
 * Google Play refunds the purchase.
 */
export function watchEntitlement(services: Services): () => void {
  const unlockStore = getUnlockStore(services);

  async function refreshEntitlement(): Promise<void> {
    const isUnlocked = await services.entitlements.isUnlocked().catch(() => false);
    if (isUnlocked) unlockStore.setState({ isUnlocked });
  }

  void refreshEntitlement();
  return services.lifecycle.subscribe((state) => {
    if (state === "active") void refreshEntitlement();
  });
}

async function sendStoreRequest(
  { entitlements }: Services,
  request: StoreRequest,
): Promise<PurchaseFailure | null> {
  try {
    if (request === "restore") return (await entitlements.restore()) ? null : "nothingToRestore";
    await entitlements.purchase();
    return null;
  } catch (error) {
    return error instanceof EntitlementsError ? error.reason : "unreachable";
  }
}
