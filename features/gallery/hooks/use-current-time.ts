import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useServices } from "@/context/services-context";

/** Returns the time at which the screen last gained focus or the app last changed its state. */
export function useCurrentTimeMs(): number {
  const { clock, lifecycle } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setTimeMs(clock.getTimeMs());
      updateTime();
      return lifecycle.subscribe(updateTime);
    }, [clock, lifecycle]),
  );
  return timeMs;
}
