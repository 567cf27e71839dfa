import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";

import { AppText } from "./app-text";

interface ListSectionProps {
  readonly title?: string;
  readonly footnote?: string;
  /** Use "raised" on a screen and "outlined" inside a panel. */
  readonly variant?: "raised" | "outlined";
  readonly children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListSection({
  title,
  footnote,
  variant = "raised",
  children,
}: ListSectionProps): ReactElement {
  const theme = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  const cardStyle =
    variant === "raised"
      ? { backgroundColor: theme.surfaceBackground, boxShadow: theme.surfaceShadow }
      : {
          backgroundColor: theme.screenBackground,
          borderWidth: 1,
          borderColor: theme.dividerColor,
        };

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="itemName">
          {title}
        </AppText>
      )}
      <View style={[styles.card, cardStyle]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View style={[styles.divider, { backgroundColor: theme.dividerColor }]} />
            )}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="detailLabel" color="labelMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  card: { borderRadius: 18 },
  divider: { height: 1, marginHorizontal: 16 },
  footnote: { paddingHorizontal: 16 },
});
