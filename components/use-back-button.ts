import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/context/services-context";

/** Redirects Android's Back action to `onPress` while the calling component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => backButton.interceptPresses(() => handlePress()), [backButton]);
}
