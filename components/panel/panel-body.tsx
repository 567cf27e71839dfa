import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PanelScrollView } from "@/components/panel-scroll-view";
import { InlineSnackbarHost } from "@/components/snackbar-host";
import { SCREEN_MARGIN } from "@/constants/layout";

import type { PanelSheetProps } from "./panel-props";

interface PanelBodyProps extends PanelSheetProps {
  readonly showsNotices: boolean;
}

export function PanelBody({
  size = "fit",
  showsNotices,
  footer,
  children,
}: PanelBodyProps): ReactElement {
  return (
    <>
      <View style={[styles.content, size !== "fit" && styles.filledContent]}>
        {size === "fit" ? <PanelScrollView>{children}</PanelScrollView> : children}
      </View>
      {showsNotices && <InlineSnackbarHost />}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, paddingHorizontal: SCREEN_MARGIN },
  filledContent: { flex: 1 },
  footer: { paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
