import type { ReactNode } from "react";

import type { IconName } from "@/constants/icon-name";

export const PANEL_RADIUS = 26;

/**
 * - "fit": as tall as the content, which scrolls if it exceeds the window.
 * - "half" and "tall": snaps at 50% and 80% of the window, and opens at the named one.
 * - "full": reaches the top inset.
 *
 * Except with "fit", the children fill the visible height and provide their own scrolling, with a
 * `FlashList` or a `PanelScrollView`.
 */
export type PanelSize = "fit" | "half" | "tall" | "full";

export interface PanelHeaderAction {
  readonly icon: IconName;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
}

export interface PanelSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly size?: PanelSize;
  /** Dims and blocks the screen behind the panel. */
  readonly hasScrim?: boolean;
  /** Set to false if `onClose` may keep the panel mounted, such as to confirm a discard. */
  readonly canDragToClose?: boolean;
  readonly onClose: () => void;
  /** Replaces the close button with a back button. */
  readonly onBack?: () => void;
  readonly headerAction?: PanelHeaderAction;
  /** Custom controls in place of `headerAction`. */
  readonly headerControls?: ReactNode;
  /** Keeps the bottom sheet in a window that is both wide and tall, for content that needs the width. */
  readonly spansWindow?: boolean;
  /** Stays visible below the scrolling content. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}
