/** The one purchase that lifts the drawing limit. Failures are `EntitlementsError`s. */
export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  /** Presents the store's purchase sheet, and resolves once the app is unlocked. */
  purchase(): Promise<void>;
  /** Resolves with false if the store account has no purchase. */
  restore(): Promise<boolean>;
}

/** "pending" means that the payment awaits approval, such as a parent's. */
export type EntitlementsErrorReason = "cancelled" | "unreachable" | "refused" | "pending";

export class EntitlementsError extends Error {
  override name = "EntitlementsError";
  readonly reason: EntitlementsErrorReason;

  constructor(reason: EntitlementsErrorReason) {
    super(`the store request ended with reason "${reason}"`);
    this.reason = reason;
  }
}
