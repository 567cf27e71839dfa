import type { LayerId } from "@/engine/drawing/layer";

/** A sheet that replaces the timeline until the user goes back. */
export type TimelinePage =
  | { readonly kind: "onionSkin" | "voice" }
  | { readonly kind: "track" | "frame" | "keyframe"; readonly trackId: LayerId };

export interface PageNavigation {
  readonly onBack: () => void;
  readonly onClose: () => void;
}
