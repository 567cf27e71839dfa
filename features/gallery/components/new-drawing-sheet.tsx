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
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { BuiltInModelName } from "@/engine/drawing/model/model";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { addDrawingToGallery } from "@/features/gallery/services/add-drawing";
import { DEFAULT_PRESET, listCanvasPresets } from "@/features/gallery/services/canvas-presets";
import { getDrawingHref } from "@/features/gallery/services/gallery-routes";
import { DEFAULT_DRAWING_NAME } from "@/services/library/file-name";
import type { LibraryDirectory } from "@/services/library/library-entry";

import { ModelTiles } from "./model-tiles";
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

  async function addAndOpenDrawing(name: string, drawing: Drawing): Promise<void> {
    const entry = await addDrawingToGallery(services, name, drawing, directory);
    if (entry) router.navigate(getDrawingHref(entry));
  }

  async function createCanvas(): Promise<void> {
    if (!size) return;
    onClose();
    await addAndOpenDrawing(DEFAULT_DRAWING_NAME, createDrawing({ ...size, colorProfile }));
  }

  async function createModel(name: BuiltInModelName): Promise<void> {
    onClose();
    const { createBuiltInModelDrawing } = await import("@/engine/drawing/model/built-in-models");
    await addAndOpenDrawing(
      name,
      await services.scheduler.runJob(createBuiltInModelDrawing(name), { priority: "interactive" }),
    );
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
          onPress={() => runCommand(createCanvas)}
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
      />
      <AppText role="heading" variant="itemName" style={styles.heading}>
        Or paint a 3D model
      </AppText>
      <ModelTiles onPress={(name) => runCommand(() => createModel(name))} />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  heading: { marginTop: 16, marginBottom: 8 },
});
