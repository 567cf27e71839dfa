import type { ColorScheme } from "@/constants/theme";

export interface SystemUi {
  /** Applies to the keyboard, pickers and share sheet. */
  setAppearance(appearance: ColorScheme | "system"): void;
  /** While enabled, the app switcher does not show the app's content. */
  setSnapshotProtection(isEnabled: boolean): Promise<void>;
  /** Opens the app's page in the system settings. */
  openAppSettings(): void;
}
