import { z } from "zod";

import { definePersistedStore } from "@/store/define-store";

export const QUICK_MENU_SLOT_COUNT = 6;

/** Maps an action id to its trigger: a key chord such as "Shift+Command+KeyZ", or a controller button. */
const triggerMapSchema = z.record(z.string(), z.string());

const bindingsSchema = z.object({
  /** Action ids, clockwise from the top. Null is an empty slot. */
  quickMenu: z
    .array(z.string().nullable())
    .length(QUICK_MENU_SLOT_COUNT)
    .catch(["undo", "pickColor", "newLayer", "flipView", "fitScreen", "eraser"]),
  shortcuts: triggerMapSchema.catch({
    brush: "KeyB",
    blend: "KeyN",
    eraser: "KeyE",
    fill: "KeyG",
    select: "KeyS",
    transform: "KeyV",
    pickColor: "KeyI",
    color: "KeyC",
    smallerBrush: "BracketLeft",
    largerBrush: "BracketRight",
    undo: "Command+KeyZ",
    redo: "Shift+Command+KeyZ",
    layers: "KeyL",
    newLayer: "Shift+KeyN",
    history: "KeyY",
    fitScreen: "Command+Digit0",
    actualSize: "Command+Digit1",
    flipView: "KeyH",
    zoomIn: "Command+Equal",
    zoomOut: "Command+Minus",
    selectAll: "Command+KeyA",
    cut: "Command+KeyX",
    copy: "Command+KeyC",
    paste: "Command+KeyV",
    duplicate: "Command+KeyD",
    delete: "Backspace",
  }),
  controllerMap: triggerMapSchema.catch({
    brush: "A",
    eraser: "B",
    pickColor: "X",
    layers: "Y",
    undo: "L1",
    redo: "R1",
    zoomOut: "L2",
    zoomIn: "R2",
    largerBrush: "Up",
    smallerBrush: "Down",
    fitScreen: "Start",
  }),
});

export type Bindings = z.infer<typeof bindingsSchema>;
export type TriggerMapName = "shortcuts" | "controllerMap";

export const DEFAULT_BINDINGS = bindingsSchema.parse({});

export const {
  getStore: getBindingsStore,
  useStore: useBindingsStore,
  useSelector: useBindings,
} = definePersistedStore("bindings", bindingsSchema);
