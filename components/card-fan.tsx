import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/context/theme-context";

const RADIUS_PER_WIDTH = 1 / 7;
const FRAME_WIDTH = 2;

export interface CardFanLayout {
  readonly cardWidth: number;
  readonly cardHeight: number;
  /** The distance from the center of the front card to the center of each rear card. */
  readonly offsetX: number;
  readonly offsetY?: number;
}

interface CardFanProps extends CardFanLayout {
  /** The content of each card, which must fill it. */
  readonly front: ReactNode;
  readonly left: ReactNode;
  readonly right: ReactNode;
}

/** Three overlapping cards, of which the rear two are rotated outward. */
export function CardFan({
  front,
  left,
  right,
  cardWidth,
  cardHeight,
  offsetX,
  offsetY = 0,
}: CardFanProps): ReactElement {
  const theme = useTheme();
  const borderRadius = cardWidth * RADIUS_PER_WIDTH;

  function renderCard(content: ReactNode, transform: ViewStyle["transform"]): ReactNode {
    const cardStyle = { borderRadius, transform, backgroundColor: theme.surfaceBackground };
    return (
      <View style={[StyleSheet.absoluteFill, styles.card, cardStyle]}>
        <View style={[styles.content, { borderRadius: borderRadius - FRAME_WIDTH }]}>
          {content}
        </View>
      </View>
    );
  }

  return (
    <View aria-hidden style={{ width: cardWidth, height: cardHeight }}>
      {renderCard(left, createTransform(-offsetX, offsetY, -12, 0.86))}
      {renderCard(right, createTransform(offsetX, offsetY, 10, 0.9))}
      {renderCard(front, [])}
    </View>
  );
}

function createTransform(
  translateX: number,
  translateY: number,
  rotationDeg: number,
  scale: number,
): ViewStyle["transform"] {
  return [{ translateX }, { translateY }, { rotate: `${rotationDeg}deg` }, { scale }];
}

const styles = StyleSheet.create({
  card: { padding: FRAME_WIDTH, boxShadow: "0 2px 10px #00000021" },
  content: { flex: 1, overflow: "hidden" },
});
