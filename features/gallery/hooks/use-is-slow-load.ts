import { useEffect, useState } from "react";

export const SLOW_LOAD_THRESHOLD_MS = 400;

/** Returns true once `isLoading` has lasted long enough that placeholders do not just flash. */
export function useIsSlowLoad(isLoading: boolean): boolean {
  const [hasThresholdElapsed, setHasThresholdElapsed] = useState(false);

  useEffect(() => {
    if (!isLoading) return;
    const timeoutId = setTimeout(() => setHasThresholdElapsed(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading]);
  return isLoading && hasThresholdElapsed;
}
