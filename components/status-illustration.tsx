import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import bristleStroke from "@/assets/artwork/bristle-stroke.webp";
import spatterStroke from "@/assets/artwork/spatter-stroke.webp";
import washStroke from "@/assets/artwork/wash-stroke.webp";
import type { IconName } from "@/constants/icon-name";

import { CardFan } from "./card-fan";
import { CoverImage } from "./cover-image";
import { SelectionGradient } from "./gradient-fill";
import { Icon } from "./icon";
import { useIsShortWindow } from "./use-window-layout";

const SHORT_WINDOW_SCALE = 0.6;

interface StatusIllustrationProps {
  readonly icon?: IconName;
}

export function StatusIllustration({ icon }: StatusIllustrationProps): ReactElement {
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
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
