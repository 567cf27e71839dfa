import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { useServices } from "@/context/services-context";
import type { Brush } from "@/engine/brush/brush";
import { usePaintSettings } from "@/features/brushes/hooks/use-paint-settings";
import { getCategoryKey } from "@/features/brushes/services/brush-groups";
import { importPickedBrushes } from "@/features/brushes/services/import-brushes";
import { createCustomBrush } from "@/features/brushes/store/brush-library-store";
import type { PaintToolId } from "@/features/brushes/store/paint-tool-store";
import type { PanelProps } from "@/store/editor-store";

import { BrushEditorSheet } from "./editor/brush-editor-sheet";
import { BrushLibrarySheet } from "./library/brush-library-sheet";
import { ToolOptions } from "./library/tool-options";

const TITLES: Record<PaintToolId, string> = { brush: "Brushes", blend: "Blend", eraser: "Eraser" };

interface PaintToolPanelProps extends PanelProps {
  readonly toolId: PaintToolId;
}

/** The Brush Library of one tool, with the Brush Editor over it while a brush is being edited. */
export function PaintToolPanel({ toolId, onClose }: PaintToolPanelProps): ReactElement {
  const services = useServices();
  const { brush, setBrush } = usePaintSettings(toolId);
  const [editedBrush, setEditedBrush] = useState<Brush | null>(null);
  // A new `key` remounts the library at `groupKey`, or at Recent, where a new brush is the first row.
  const [libraryView, setLibraryView] = useState<{ key: string; groupKey?: string }>({ key: "" });

  function handleSaved(savedBrush: Brush, isNew: boolean): void {
    setBrush(savedBrush.id);
    if (isNew) setLibraryView({ key: savedBrush.id });
    setEditedBrush(null);
  }

  async function importBrushes(): Promise<void> {
    const firstBrush = (await importPickedBrushes(services)).at(0);
    if (!firstBrush) return;
    setBrush(firstBrush.id);
    setLibraryView({ key: firstBrush.id, groupKey: getCategoryKey(firstBrush.category) });
  }

  function startNewBrush(): void {
    setEditedBrush(createCustomBrush(brush, services.ids.createUuid(), "New Brush"));
  }

  return (
    <>
      <View aria-hidden={editedBrush !== null} style={[StyleSheet.absoluteFill, styles.library]}>
        <BrushLibrarySheet
          key={libraryView.key}
          initialGroupKey={libraryView.groupKey}
          title={TITLES[toolId]}
          toolId={toolId}
          selectedBrushId={brush.id}
          header={<ToolOptions toolId={toolId} />}
          footer={
            <View style={styles.footer}>
              {/* Imported brushes stamp, and only a mesh can blend. */}
              {toolId !== "blend" && (
                <Button
                  variant="secondary"
                  icon="download-outline"
                  label="Import"
                  onPress={importBrushes}
                  style={styles.footerButton}
                />
              )}
              <Button
                variant="secondary"
                icon="add"
                label="New Brush"
                onPress={startNewBrush}
                style={styles.footerButton}
              />
            </View>
          }
          onSelect={({ id }) => setBrush(id)}
          onEdit={setEditedBrush}
          onClose={onClose}
        />
      </View>
      {editedBrush && (
        <BrushEditorSheet
          brush={editedBrush}
          onSaved={handleSaved}
          onClose={() => setEditedBrush(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  library: { pointerEvents: "box-none" },
  footer: { flexDirection: "row", gap: 8 },
  footerButton: { flex: 1 },
});
