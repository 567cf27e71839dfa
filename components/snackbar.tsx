import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { BOTTOM_CONTROLS_HEIGHT, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import { useNotices, useNoticeStore, type Notice } from "@/store/notice-store";

import { AppText } from "./app-text";
import { Button } from "./button";
import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT, useFloatingMargins } from "./floating-bars";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { useIsWideLayout } from "./use-wide-layout";

const NOTICE_TIMEOUT_MS = 4000;

interface SnackbarHostProps {
  /** Cards that stay below the notice, such as the progress of an export. */
  readonly children: ReactNode;
}

/** Shows the current notice of the notice store. The root layout renders it once. */
export function SnackbarHost({ children }: SnackbarHostProps): ReactElement {
  const notice = useNotices((state) => (state.isShownInline ? null : state.notice));
  const isSheetOpen = useNotices((state) => state.openSheetCount > 0);
  const { top, right, bottom, left } = useFloatingMargins();
  const sidePanelWidth = useIsWideLayout() ? SIDE_PANEL_WIDTH + SCREEN_MARGIN : 0;
  const position = isSheetOpen
    ? {
        top: top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP,
        left,
        right: right + sidePanelWidth,
      }
    : { bottom: bottom + BOTTOM_CONTROLS_HEIGHT, left, right };

  return (
    <View testID="snackbar-host" style={[styles.host, position]}>
      {notice && <Snackbar notice={notice} />}
      {children}
    </View>
  );
}

/** Moves `SnackbarHost` to the top of the window, clear of a sheet, while the calling component is mounted. */
export function useSnackbarAboveSheet(): void {
  const noticeStore = useNoticeStore();
  useEffect(() => {
    noticeStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () =>
      noticeStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [noticeStore]);
}

/** While it is mounted, it shows the notice in place of `SnackbarHost`, for a sheet that may fill the window. */
export function InlineSnackbar(): ReactElement | null {
  const noticeStore = useNoticeStore();
  const notice = useNotices((state) => state.notice);
  useEffect(() => {
    noticeStore.setState({ isShownInline: true });
    return () => noticeStore.setState({ isShownInline: false });
  }, [noticeStore]);

  return notice && <Snackbar notice={notice} />;
}

interface SnackbarProps {
  readonly notice: Notice;
}

function Snackbar({ notice }: SnackbarProps): ReactElement {
  const { title, message, isError, action } = notice;
  const theme = useTheme();
  const dismissNotice = useNotices((state) => state.dismissNotice);
  const colors = {
    backgroundColor: theme.surfaceBackground,
    // A shadow alone does not separate the card from a dark sheet.
    borderColor: theme.colorScheme === "dark" ? theme.controlBorder : theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.title);
    if (notice.isError) return;
    const timeoutId = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  return (
    <Animated.View
      role="alert"
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[styles.card, colors]}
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
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 16,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: 18,
  },
  texts: { flex: 1, paddingVertical: 12 },
});
