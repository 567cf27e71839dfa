import { fromByteArray } from "base64-js";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import type { SelectOption } from "@/components/select-option";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { getTexture, type TextureName } from "@/engine/brush/presets/textures";
import type { ContentBlob } from "@/engine/content-blob";
import { memoizeByIdentity } from "@/engine/memoize";
import type { BrushImageKind } from "@/engine/render/brush-image";
import { useBrushImagePicker } from "@/features/brushes/hooks/use-brush-image-picker";

export type TextureOption = SelectOption<TextureName>;

const getImageSource = memoizeByIdentity(({ bytes }: ContentBlob) => ({
  uri: `data:image/png;base64,${fromByteArray(bytes)}`,
}));

interface SwatchProps {
  readonly label: string;
  /** Undefined for a swatch that is a button, not a choice. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

function Swatch({ label, isSelected, onPress, children }: SwatchProps): ReactElement {
  const theme = useTheme();

  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, isSelected && { borderColor: theme.labelStrong }]}>
        <View style={[styles.picture, { backgroundColor: theme.controlBackground }]}>
          {children}
        </View>
      </View>
      <AppText variant="iconCaption" color={isSelected ? "labelStrong" : "labelMuted"}>
        {label}
      </AppText>
    </AppPressable>
  );
}

interface ImageChooserProps {
  readonly kind: BrushImageKind;
  readonly options: readonly TextureOption[];
  readonly image: ContentBlob | null;
  readonly onChange: (image: ContentBlob | null) => void;
}

/** Offers a picture from the photo library, no image, and the bundled `options`. */
export function ImageChooser({ kind, options, image, onChange }: ImageChooserProps): ReactElement {
  const { isConverting, pickImage } = useBrushImagePicker(kind, onChange);
  const choices = options.map(({ value, label }) => ({ label, blob: getTexture(value) }));
  if (image && !choices.some(({ blob }) => blob.hash === image.hash))
    choices.unshift({ label: "Custom", blob: image });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <Swatch label="Photo" onPress={() => void pickImage()}>
        {isConverting ? <ActivityIndicator /> : <Icon name="add" size={24} />}
      </Swatch>
      <Swatch label="None" isSelected={image === null} onPress={() => onChange(null)}>
        <Icon name="ban-outline" color="labelMuted" />
      </Swatch>
      {choices.map(({ label, blob }) => (
        <Swatch
          key={label}
          label={label}
          isSelected={blob.hash === image?.hash}
          onPress={() => onChange(blob)}
        >
          <Image
            source={getImageSource(blob)}
            alt=""
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        </Swatch>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 4, paddingHorizontal: SCREEN_MARGIN - 4, paddingVertical: 8 },
  swatch: { alignItems: "center", gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: 18 },
  picture: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    overflow: "hidden",
  },
});
