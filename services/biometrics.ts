/** "denied" means that biometrics are off for the app, or not set up, in the system settings. */
export type AuthenticationResult = "granted" | "cancelled" | "denied";

export interface Biometrics {
  /** False if the device has no enrolled face or fingerprint. */
  isEnrolled(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
