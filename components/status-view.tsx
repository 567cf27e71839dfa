import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icon-name";
import { SCREEN_MARGIN } from "@/constants/layout";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { StatusIllustration } from "./status-illustration";
import { useIsCompactHeight } from "./use-window-layout";

interface StatusViewProps {
  /** The icon of the front card. Without it, that card shows a brush stroke. */
  readonly icon?: IconName;
  /** Replaces the fanned cards. */
  readonly illustration?: ReactElement;
  readonly title: string;
  readonly message: string;
  readonly primaryAction?: ButtonProps;
  readonly secondaryAction?: ButtonProps;
}

/** An empty, locked or failed state that fills its parent. */
export function StatusView({
  icon,
  illustration = <StatusIllustration icon={icon} />,
  title,
  message,
  primaryAction,
  secondaryAction,
}: StatusViewProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isCompactHeight && <View style={styles.illustration}>{illustration}</View>}
      <AppText role="heading" variant="statusTitle" align="center">
        {title}
      </AppText>
      <AppText variant="controlLabel" color="labelMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={[styles.actions, isCompactHeight && styles.actionRow]}>
        {primaryAction && <Button {...primaryAction} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SCREEN_MARGIN },
  illustration: { alignItems: "center", marginBottom: 32 },
  message: { maxWidth: 310, marginTop: 6 },
  actions: { minWidth: 232, gap: 10, marginTop: 24 },
  actionRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginTop: 12 },
});
