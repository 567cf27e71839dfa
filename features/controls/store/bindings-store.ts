import { z } from "zod";

import { definePersistedStore } from "@/store/define-store";

export const QUICK_MENU_SLOT_COUNT = 6;

const bindingsSchema = z.object({
  /** Action ids, clockwise from the top. Null is an empty slot. */
  quickMenu: z
    .array(z.string().nullable())
    .length(QUICK_MENU_SLOT_COUNT)
    .catch(["undo", "pickColor", "newLayer", "flipView", "fitScreen", "eraser"]),
});

export const { getStore: getBindingsStore, useSelector: useBindings } = definePersistedStore(
  "bindings",
  bindingsSchema,
);
