import type { LibraryDirectory } from "@/services/library/library-entry";
import { useShowNotice } from "@/store/notice-store";

import { useLibrary } from "./use-library";

/** Each function links to the system settings if biometrics are off. */
interface BiometricChecks {
  readonly checkEnrollment: () => Promise<boolean>;
  readonly requestAccess: (directories: readonly LibraryDirectory[]) => Promise<boolean>;
}

export function useBiometrics(): BiometricChecks {
  const { locks, services } = useLibrary();
  const showNotice = useShowNotice();

  function showDenialNotice(): void {
    showNotice({
      title: "Biometric unlock is off",
      message: "Locked stacks need it.",
      isError: true,
      action: { label: "Open Settings", onPress: services.systemUi.openAppSettings },
    });
  }

  return {
    async checkEnrollment() {
      const isEnrolled = await services.biometrics.isEnrolled();
      if (!isEnrolled) showDenialNotice();
      return isEnrolled;
    },
    async requestAccess(directories) {
      const result = await locks.unlockStacks(directories);
      if (result === "denied") showDenialNotice();
      return result === "granted";
    },
  };
}
