import { z } from "zod";

import { MAX_ONION_SKIN_COUNT } from "@/engine/animation/onion-skins";
import { definePersistedStore } from "@/store/define-store";

const skinCountSchema = z.int().min(0).max(MAX_ONION_SKIN_COUNT);

export const { useStore: useOnionSkinStore, useSelector: useOnionSkins } = definePersistedStore(
  "onionSkins",
  z.object({
    isEnabled: z.boolean().catch(true),
    beforeCount: skinCountSchema.catch(2),
    afterCount: skinCountSchema.catch(1),
    opacity: z.number().min(0).max(1).catch(0.3),
  }),
);
