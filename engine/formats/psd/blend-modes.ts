import type { BlendMode as PsdBlendMode } from "ag-psd";

import type { BlendMode } from "@/engine/drawing/blend-mode";

/** Apart from Linear Dodge, the names differ only in case and spaces. */
export function getPsdBlendMode(mode: BlendMode): PsdBlendMode {
  if (mode === "add") return "linear dodge";
  return mode.replace(/[A-Z]/g, " $&").toLowerCase() as PsdBlendMode;
}
