import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardFan, type CardFanLayout } from "@/components/card-fan";
import { useTheme } from "@/context/theme-context";
import { formatCount } from "@/engine/format-count";
import { useDirectoryDrawings } from "@/features/gallery/hooks/use-directory-drawings";
import { useAccessCheck } from "@/features/gallery/hooks/use-library";
import { getStackHref } from "@/features/gallery/services/gallery-routes";
import type { Stack } from "@/services/library/library-entry";

import { DrawingThumbnail } from "./drawing-thumbnail";
import { GridCard, PICTURE_FRAME } from "./grid-card";
import { LockedFan } from "./locked-fan";

const FAN_LAYOUT: CardFanLayout = { cardWidth: 112, cardHeight: 121, offsetX: 12, offsetY: -13 };

interface StackGridItemProps {
  readonly stack: Stack;
  readonly isDisabled: boolean;
  readonly onOpenMenu: (stack: Stack) => void;
}

export const StackGridItem = memo(function StackGridItem({
  stack,
  isDisabled,
  onOpenMenu,
}: StackGridItemProps): ReactElement {
  const theme = useTheme();
  const drawings = useDirectoryDrawings(stack);
  const isAccessible = useAccessCheck();
  const isUnlocked = isAccessible(stack);
  const lockLabel = isUnlocked ? "Unlocked" : "Locked";

  function renderCard(index: number): ReactElement {
    const entry = drawings.at(index);
    if (entry) return <DrawingThumbnail entry={entry} />;
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.controlBackground }]} />;
  }

  return (
    <GridCard
      name={stack.stackName}
      detail={stack.isLocked ? lockLabel : formatCount(drawings.length, "drawing")}
      isDisabled={isDisabled}
      onPress={() => router.navigate(getStackHref(stack))}
      onOpenMenu={isDisabled ? undefined : () => onOpenMenu(stack)}
    >
      <View style={styles.picture}>
        {stack.isLocked ? (
          <LockedFan {...FAN_LAYOUT} isUnlocked={isUnlocked} />
        ) : (
          <CardFan
            {...FAN_LAYOUT}
            front={renderCard(0)}
            left={renderCard(1)}
            right={renderCard(2)}
          />
        )}
      </View>
    </GridCard>
  );
});

const styles = StyleSheet.create({
  picture: {
    height: PICTURE_FRAME.height,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 8,
  },
});
