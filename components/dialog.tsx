import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/context/theme-context";

import { AppText } from "./app-text";

export interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Also called by Android's Back action. */
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** A modal card that is open while it is mounted. */
export function Dialog({ title, message, onCancel, children }: DialogProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const cardColors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top, backgroundColor: theme.scrimBackground }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.viewport}
        >
          <View style={[styles.card, cardColors, { marginBottom: insets.bottom }]}>
            <View style={styles.texts}>
              <AppText role="heading" variant="statusTitle" align="center" numberOfLines={4}>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="controlLabel" color="labelMuted" align="center">
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  viewport: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 28,
    paddingVertical: 8,
  },
  card: { width: "100%", maxWidth: 380, gap: 10, padding: 20, borderRadius: 32 },
  texts: { gap: 6, paddingTop: 4, paddingBottom: 8 },
});
