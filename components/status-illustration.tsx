import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import bristleStroke from "@/assets/artwork/bristle-stroke.webp";
import spatterStroke from "@/assets/artwork/spatter-stroke.webp";
import washStroke from "@/assets/artwork/wash-stroke.webp";
import type { IconName } from "@/constants/icon-name";
import { SHORT_WINDOW_MAX_HEIGHT } from "@/constants/layout";

import { CardFan } from "./card-fan";
import { CoverImage } from "./cover-image";
import { SelectionGradient } from "./gradient-fill";
import { Icon } from "./icon";

const SHORT_WINDOW_SCALE = 0.6;

interface StatusIllustrationProps {
  readonly icon?: IconName;
}

export function StatusIllustration({ icon }: StatusIllustrationProps): ReactElement {
  const scale = useWindowDimensions().height > SHORT_WINDOW_MAX_HEIGHT ? 1 : SHORT_WINDOW_SCALE;
  const front = icon ? (
    <View style={styles.iconCard}>
      <SelectionGradient />
      <Icon name={icon} size={52 * scale} color="labelOnSelection" />
    </View>
  ) : (
    <CoverImage source={bristleStroke} />
  );

  return (
    <CardFan
      front={front}
      left={<CoverImage source={washStroke} />}
      right={<CoverImage source={spatterStroke} />}
      cardWidth={128 * scale}
      cardHeight={164 * scale}
      offsetX={72 * scale}
    />
  );
}

const styles = StyleSheet.create({
  iconCard: { flex: 1, alignItems: "center", justifyContent: "center" },
});
