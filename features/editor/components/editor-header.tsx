import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FloatingHeader, FloatingLabel } from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import { UndoRedoButtons } from "@/components/undo-redo-buttons";
import { useIsCompactHeight, useIsWideLayout } from "@/components/use-window-layout";
import { LayersPanel } from "@/features/layers";
import { OrbitToggle, useShowsModel } from "@/features/model-painting";
import { FrameCounter } from "@/features/timeline";
import { useEditorScope, useEditorUi } from "@/store/editor-store";

import { ActionsSheet } from "./actions-sheet";

interface EditorHeaderProps {
  readonly onLeave: () => void;
}

export function EditorHeader({ onLeave }: EditorHeaderProps): ReactElement {
  const { drawingName } = useEditorScope();
  const showsModel = useShowsModel();
  const isWideLayout = useIsWideLayout();
  const isCompactHeight = useIsCompactHeight();
  const Panel = useEditorUi((state) => state.Panel);
  const togglePanel = useEditorUi((state) => state.togglePanel);

  return (
    <FloatingHeader
      leading={
        <>
          <IconButton
            variant="floating"
            icon="chevron-back"
            accessibilityLabel="Back"
            onPress={onLeave}
          />
          <IconButton
            variant="floating"
            icon="ellipsis-horizontal"
            accessibilityLabel="Actions"
            isSelected={Panel === ActionsSheet}
            onPress={() => togglePanel(ActionsSheet)}
          />
          {isWideLayout && !isCompactHeight && (
            <FloatingLabel text={drawingName} style={styles.name} />
          )}
        </>
      }
      center={showsModel ? <OrbitToggle /> : <FrameCounter />}
      trailing={
        <>
          <UndoRedoButtons />
          <IconButton
            variant="floating"
            icon="layers-outline"
            accessibilityLabel="Layers"
            isSelected={Panel === LayersPanel}
            onPress={() => togglePanel(LayersPanel)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: 220, borderRadius: 12 },
});
