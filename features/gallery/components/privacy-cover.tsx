import { useEffect, useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useTheme } from "@/context/theme-context";
import { useLibrary, useLockState } from "@/features/gallery/hooks/use-library";
import { useNotices } from "@/store/notice-store";

/**
 * Covers the app in the app switcher while a stack is unlocked, because iOS's own protection is
 * only a blur. It also dismisses the notice when stacks relock, since that may name a drawing.
 */
export function PrivacyCover(): ReactElement | null {
  const theme = useTheme();
  const { locks, services } = useLibrary();
  const lifecycleState = useSyncExternalStore(
    services.lifecycle.subscribe,
    services.lifecycle.getState,
  );
  const hasUnlockedStack = useLockState().unlockedStackIds.size > 0;
  const dismissNotice = useNotices((state) => state.dismissNotice);

  useEffect(() => locks.subscribeToRelock(dismissNotice), [locks, dismissNotice]);

  if (lifecycleState === "active" || !hasUnlockedStack) return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: theme.screenBackground }]}
    >
      <AppText variant="displayLarge" align="center">
        Filbert
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center" },
});
