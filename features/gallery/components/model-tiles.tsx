import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import mugArtwork from "@/assets/artwork/mug.webp";
import sphereArtwork from "@/assets/artwork/sphere.webp";
import vaseArtwork from "@/assets/artwork/vase.webp";
import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { CoverImage } from "@/components/cover-image";
import { useTheme } from "@/context/theme-context";
import { BUILT_IN_MODEL_NAMES, type BuiltInModelName } from "@/engine/drawing/model/model";

const ARTWORK_BY_NAME: Record<BuiltInModelName, number> = {
  Sphere: sphereArtwork,
  Vase: vaseArtwork,
  Mug: mugArtwork,
};

interface ModelTilesProps {
  readonly onPress: (name: BuiltInModelName) => void;
}

export function ModelTiles({ onPress }: ModelTilesProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      {BUILT_IN_MODEL_NAMES.map((name) => (
        <AppPressable
          key={name}
          aria-label={`Paint a ${name.toLowerCase()}`}
          onPress={() => onPress(name)}
          style={[styles.tile, { backgroundColor: theme.controlBackground }]}
        >
          <View style={styles.picture}>
            <CoverImage source={ARTWORK_BY_NAME[name]} />
          </View>
          <AppText variant="itemName">{name}</AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8, marginBottom: 8 },
  tile: { flex: 1, alignItems: "center", gap: 6, paddingVertical: 10, borderRadius: 18 },
  picture: { width: 56, height: 56, borderRadius: 12, overflow: "hidden" },
});
