import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import {
  canvasFormSchema,
  CanvasSizeFields,
  createCanvasForm,
} from "@/components/canvas-size-fields";
import { PanelSheet } from "@/components/panel-sheet";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import { useServices } from "@/context/services-context";
import type { ColorProfile } from "@/engine/color/color";
import { createDrawing } from "@/engine/drawing/drawing";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { addDrawingToGallery } from "@/features/gallery/services/add-drawing";
import { DEFAULT_PRESET, listCanvasPresets } from "@/features/gallery/services/canvas-presets";
import { getDrawingHref } from "@/features/gallery/services/gallery-routes";
import { DEFAULT_DRAWING_NAME } from "@/services/library/file-name";
import type { LibraryDirectory } from "@/services/library/library-entry";

import { PresetTile } from "./preset-tile";

const PROFILE_OPTIONS: readonly SelectOption<ColorProfile>[] = [
  { value: "srgb", label: "sRGB" },
  { value: "p3", label: "Display P3" },
];

interface NewDrawingSheetProps {
  readonly directory?: LibraryDirectory;
  readonly onClose: () => void;
}

export function NewDrawingSheet({ directory, onClose }: NewDrawingSheetProps): ReactElement {
  const services = useServices();
  const runCommand = useRunCommand();
  const [form, setForm] = useState(createCanvasForm(DEFAULT_PRESET));
  const [colorProfile, setColorProfile] = useState<ColorProfile>("srgb");
  const size = canvasFormSchema.safeParse(form).data;

  async function createAndOpenDrawing(): Promise<void> {
    if (!size) return;
    onClose();
    const drawing = createDrawing({ ...size, colorProfile });
    const entry = await addDrawingToGallery(services, DEFAULT_DRAWING_NAME, drawing, directory);
    if (entry) router.navigate(getDrawingHref(entry));
  }

  return (
    <PanelSheet
      title="New Drawing"
      hasScrim
      onClose={onClose}
      footer={
        <Button
          label="Create Drawing"
          isDisabled={!size}
          onPress={() => runCommand(createAndOpenDrawing)}
        />
      }
    >
      <View role="radiogroup" aria-label="Presets" style={styles.presets}>
        {listCanvasPresets().map((preset) => (
          <PresetTile
            key={preset.name}
            preset={preset}
            isSelected={
              String(preset.width) === form.width && String(preset.height) === form.height
            }
            onPress={() => setForm(createCanvasForm(preset))}
          />
        ))}
      </View>
      <AppText role="heading" variant="itemName" style={styles.heading}>
        Size
      </AppText>
      <CanvasSizeFields form={form} onChange={setForm} />
      <AppText role="heading" variant="itemName" style={styles.heading}>
        Color profile
      </AppText>
      <SegmentedControl
        accessibilityLabel="Color profile"
        options={PROFILE_OPTIONS}
        value={colorProfile}
        onChange={setColorProfile}
        style={styles.profile}
      />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  heading: { marginTop: 16, marginBottom: 8 },
  profile: { marginBottom: 8 },
});
