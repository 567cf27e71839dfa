import type { Biometrics } from "@/services/biometrics";

export const BIOMETRICS_CONDITIONS = ["granted", "cancelled", "denied", "notEnrolled"] as const;

export interface FakeBiometrics extends Biometrics {
  condition: (typeof BIOMETRICS_CONDITIONS)[number];
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    condition: "granted",
    isEnrolled: async () => biometrics.condition !== "notEnrolled",
    authenticate: async () =>
      biometrics.condition === "notEnrolled" ? "denied" : biometrics.condition,
  };
  return biometrics;
}
