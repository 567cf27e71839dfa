import { getLibrary } from "@/services/library/library";
import type { Services } from "@/services/services";

/**
 * Returns a check for an export that starts now. The drawing may be in any stack that is unlocked,
 * so the check asks for biometrics if one of those has locked again.
 */
export function captureStackAccess(services: Services): () => Promise<boolean> {
  const { stateStore } = getLibrary(services).locks;
  const stackIds = [...stateStore.getState().unlockedStackIds];

  return async () =>
    stackIds.every((id) => stateStore.getState().unlockedStackIds.has(id)) ||
    (await services.biometrics.authenticate("Unlock to share your export")) === "granted";
}
