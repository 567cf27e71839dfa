import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { BOTTOM_CONTROLS_HEIGHT, SCREEN_MARGIN } from "@/constants/layout";
import { useMountCounter, useNotices } from "@/store/notice-store";

import { Snackbar } from "./snackbar";
import { useControlArea } from "./use-floating-margins";

const NOTICE_TIMEOUT_MS = 4000;

interface SnackbarHostProps {
  /** Cards that stay below the notice, such as the progress of an export. */
  readonly children: ReactNode;
}

/** Announces, shows and expires the current notice. The root layout renders it once. */
export function SnackbarHost({ children }: SnackbarHostProps): ReactElement {
  const { notice, openSheetCount, inlineHostCount, dismissNotice } = useNotices((state) => state);
  const isSheetOpen = openSheetCount > 0;
  const isHidden = inlineHostCount > 0;
  const { contentTop, right, bottom, left } = useControlArea(isSheetOpen);
  const position = isSheetOpen ? { top: contentTop } : { bottom: bottom + BOTTOM_CONTROLS_HEIGHT };

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.title);
    if (notice.isError) return;
    const timeoutId = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  return (
    <View
      testID="snackbar-host"
      style={[styles.host, position, { left, right }, isHidden && styles.hidden]}
    >
      {notice && !isHidden && <Snackbar notice={notice} />}
      {children}
    </View>
  );
}

/** Replaces `SnackbarHost` while it is mounted, inside a panel that leaves no room for a notice. */
export function InlineSnackbarHost(): ReactElement | null {
  const notice = useNotices((state) => state.notice);
  useMountCounter("inlineHostCount");
  if (!notice) return null;

  return (
    <View testID="inline-snackbar-host" style={styles.inlineHost}>
      <Snackbar notice={notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", alignItems: "center", gap: 8, pointerEvents: "box-none" },
  hidden: { display: "none" },
  inlineHost: { alignItems: "center", paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
