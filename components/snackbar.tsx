import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import { useNotices, type Notice } from "@/store/notice-store";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface SnackbarProps {
  readonly notice: Notice;
}

export function Snackbar({ notice }: SnackbarProps): ReactElement {
  const { title, message, isError, action } = notice;
  const theme = useTheme();
  const dismissNotice = useNotices((state) => state.dismissNotice);
  const hasButtons = isError || action !== undefined;
  const colors = {
    backgroundColor: theme.surfaceBackground,
    // A shadow alone does not separate the card from a dark sheet.
    borderColor: theme.colorScheme === "dark" ? theme.controlBorder : theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };

  return (
    <Animated.View
      role="alert"
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[styles.card, hasButtons && styles.cardWithButtons, colors]}
    >
      {isError && <Icon name="alert-circle" size={24} color="labelDestructive" />}
      <View style={styles.texts}>
        <AppText variant="itemName" numberOfLines={3}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detailLabel" color="labelMuted">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="small"
          onPress={() => {
            dismissNotice();
            action.onPress();
          }}
        />
      )}
      {isError && (
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss"
          variant="plain"
          color="labelMuted"
          size={36}
          onPress={dismissNotice}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    alignItems: "center",
    gap: 8,
    pointerEvents: "box-none",
  },
  card: {
    maxWidth: 480,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 18,
  },
  cardWithButtons: { width: "100%", paddingRight: 8 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
});
