import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { PromptDialog } from "@/components/prompt-dialog";
import { useServices } from "@/context/services-context";
import type { Color } from "@/engine/color/color";
import type { ImportedPalette } from "@/engine/formats/import/importer";
import { addPalette, usePalettes } from "@/features/color/store/palette-store";
import { importFiles, pickImportFiles } from "@/features/import";
import { useDocument } from "@/store/editor-store";

import { PaletteCard } from "./palette-card";

interface PaletteListProps {
  readonly selectedColor: Color;
  readonly onSelect: (color: Color) => void;
}

export function PaletteList({ selectedColor, onSelect }: PaletteListProps): ReactElement {
  const services = useServices();
  const palettes = usePalettes((state) => state.palettes);
  const colorProfile = useDocument((state) => state.drawing.colorProfile);
  const [isNaming, setIsNaming] = useState(false);

  function createPalette(name: string): void {
    addPalette(services, { name, colors: [{ color: selectedColor, colorProfile }] });
    setIsNaming(false);
  }

  async function importPalettes(): Promise<void> {
    await importFiles(services, await pickImportFiles(services), {
      accepts: (content) => content.kind === "palette",
      saveContent: async (content: ImportedPalette) => addPalette(services, content),
      acceptedFilesText: "a Procreate .swatches file",
      destinationText: "palettes",
    });
  }

  return (
    <View style={styles.list}>
      {palettes.length === 0 && (
        <View style={styles.emptyState}>
          <AppText variant="actionLabel" align="center">
            No palettes yet
          </AppText>
          <AppText variant="controlLabel" color="labelMuted" align="center">
            Start one with the current color, or import your Procreate swatches.
          </AppText>
        </View>
      )}
      {palettes.map((palette) => (
        <PaletteCard
          key={palette.id}
          palette={palette}
          selectedColor={selectedColor}
          onSelect={onSelect}
        />
      ))}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Import"
          onPress={importPalettes}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="add"
          label="New Palette"
          onPress={() => setIsNaming(true)}
          style={styles.button}
        />
      </View>
      {isNaming && (
        <PromptDialog
          title="New Palette"
          initialText={`Palette ${palettes.length + 1}`}
          submitLabel="Create"
          onSubmit={createPalette}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, marginVertical: 6 },
  emptyState: { gap: 6, padding: 24 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flexGrow: 1 },
});
