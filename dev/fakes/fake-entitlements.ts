import { EntitlementsError, type Entitlements } from "@/services/entitlements";

/** With "restorable", the store account owns a purchase that this device has not seen. */
export const STORE_CONDITIONS = [
  "available",
  "restorable",
  "slow",
  "cancelled",
  "unreachable",
  "refused",
  "pending",
] as const;
const SLOW_RESPONSE_DELAY_MS = 10_000;

export interface FakeEntitlements extends Entitlements {
  condition: (typeof STORE_CONDITIONS)[number];
  isOwned: boolean;
}

export function createFakeEntitlements(): FakeEntitlements {
  async function sendStoreRequest(): Promise<void> {
    const { condition } = entitlements;
    if (condition === "available" || condition === "restorable") return;
    if (condition !== "slow") throw new EntitlementsError(condition);
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }

  const entitlements: FakeEntitlements = {
    condition: "available",
    isOwned: false,
    isUnlocked: async () => entitlements.isOwned,
    async purchase() {
      await sendStoreRequest();
      entitlements.isOwned = true;
    },
    async restore() {
      await sendStoreRequest();
      entitlements.isOwned ||= entitlements.condition === "restorable";
      return entitlements.isOwned;
    },
  };
  return entitlements;
}
