import { router } from "expo-router";

import { getUnlockStore } from "@/features/purchase/store/purchase-store";
import { getLibrary, listAllDrawings } from "@/services/library/library";
import type { Services } from "@/services/services";

import { countLimitedDrawings } from "./count-drawings";

export const FREE_DRAWING_COUNT = 10;

/** Resolves with true if `addedCount` more drawings are allowed. Otherwise opens the Unlock screen. */
export async function checkDrawingLimit(services: Services, addedCount = 1): Promise<boolean> {
  if (getUnlockStore(services).getState().isUnlocked) return true;
  const drawings = await listAllDrawings(getLibrary(services));
  if (countLimitedDrawings(drawings) + addedCount <= FREE_DRAWING_COUNT) return true;
  router.navigate({ pathname: "/unlock", params: { reason: "limit" } });
  return false;
}
