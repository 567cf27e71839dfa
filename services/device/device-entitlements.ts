import { StoreBilling, type BillingStatus } from "@/modules/store-billing";
import { EntitlementsError, type Entitlements } from "@/services/entitlements";

/** The non-consumable product in App Store Connect and in the Play Console. */
const UNLOCK_PRODUCT_ID = "app.filbert.unlock";

export function createDeviceEntitlements(): Entitlements {
  return {
    isUnlocked: async () => parseOwnership(await StoreBilling.queryOwnership(UNLOCK_PRODUCT_ID)),
    async purchase() {
      const isOwned = parseOwnership(await StoreBilling.purchaseProduct(UNLOCK_PRODUCT_ID));
      if (!isOwned) throw new EntitlementsError("refused");
    },
    restore: async () => parseOwnership(await StoreBilling.restoreOwnership(UNLOCK_PRODUCT_ID)),
  };
}

function parseOwnership(status: BillingStatus): boolean {
  if (status !== "owned" && status !== "notOwned") throw new EntitlementsError(status);
  return status === "owned";
}
