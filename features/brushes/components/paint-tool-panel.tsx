import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { useServices } from "@/context/services-context";
import type { Brush } from "@/engine/brush/brush";
import { usePaintSettings } from "@/features/brushes/hooks/use-paint-settings";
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
  const { ids } = useServices();
  const { brush, setBrush } = usePaintSettings(toolId);
  const [editedBrush, setEditedBrush] = useState<Brush | null>(null);
  // Remounting the library returns it to Recent, where a new brush is the first row.
  const [libraryKey, setLibraryKey] = useState("");

  function handleSaved(savedBrush: Brush, isNew: boolean): void {
    setBrush(savedBrush.id);
    if (isNew) setLibraryKey(savedBrush.id);
    setEditedBrush(null);
  }

  function startNewBrush(): void {
    setEditedBrush(createCustomBrush(brush, ids.createUuid(), "New Brush"));
  }

  return (
    <>
      <View aria-hidden={editedBrush !== null} style={[StyleSheet.absoluteFill, styles.library]}>
        <BrushLibrarySheet
          key={libraryKey}
          title={TITLES[toolId]}
          toolId={toolId}
          selectedBrushId={brush.id}
          header={<ToolOptions toolId={toolId} />}
          footer={
            <Button variant="secondary" icon="add" label="New Brush" onPress={startNewBrush} />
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
});
