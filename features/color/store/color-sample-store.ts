import { createStore } from "zustand";

import type { ColorSample } from "@/engine/tools/eyedropper-tool";
import { defineAppStore } from "@/store/define-store";

/** Holds the sample under the pointer during an eyedropper gesture. */
export const { getStore: getColorSampleStore, useSelector: useColorSample } = defineAppStore(() =>
  createStore<{ readonly sample: ColorSample | null }>(() => ({ sample: null })),
);
