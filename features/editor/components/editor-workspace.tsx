import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { navigateBack } from "@/components/navigate-back";
import { useBackButton } from "@/components/use-back-button";
import { CanvasView } from "@/features/canvas";
import { openQuickMenu, QuickMenu, useQuickMenu, useShortcuts } from "@/features/controls";
import { GuideOverlay } from "@/features/guides";
import { SnapshotLossDialog } from "@/features/history";
import {
  createModelTool,
  ModelSurface,
  ModelToolbar,
  SeamOverlay,
  useShowsModel,
} from "@/features/model-painting";
import { PageOverlay } from "@/features/pages";
import { ReferenceWindows } from "@/features/reference";
import { PlaybackOverlay } from "@/features/timeline";
import { useDocument, useEditor, useEditorUi } from "@/store/editor-store";

import { EditorHeader } from "./editor-header";
import { EditorToolbar } from "./editor-toolbar";
import { GestureHint } from "./gesture-hint";
import { SaveFailureBanner } from "./save-failure-banner";

/** The canvas of the open drawing and everything that floats over it. */
export function EditorWorkspace(): ReactElement {
  const { session } = useEditor();
  const { tool, Panel, closePanel } = useEditorUi((state) => state);
  const isQuickMenuOpen = useQuickMenu((state) => state.center !== null);
  const showsModel = useShowsModel();
  const mesh = useDocument((state) => state.drawing.model?.mesh);

  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  async function saveAndLeave(): Promise<void> {
    if (await session.flush()) navigateBack();
    else setIsConfirmingLeave(true);
  }
  useBackButton(saveAndLeave);
  useShortcuts();

  return (
    <View style={styles.workspace}>
      <CanvasView
        openMenu={openQuickMenu}
        {...(showsModel && { Surface: ModelSurface, overrideTool: createModelTool })}
      />
      {!showsModel && <GuideOverlay />}
      {!showsModel && mesh && <SeamOverlay mesh={mesh} />}
      <PageOverlay />
      {tool.Overlay && <tool.Overlay />}
      <PlaybackOverlay />
      {tool.ModeControls ? (
        <tool.ModeControls />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.controls, isQuickMenuOpen && styles.hidden]}>
          <EditorHeader onLeave={saveAndLeave} />
          {!Panel && !mesh && <GestureHint />}
          <ModelToolbar />
          <EditorToolbar />
        </View>
      )}
      {!tool.ModeControls && <ReferenceWindows />}
      <SaveFailureBanner />
      {Panel && <Panel onClose={closePanel} />}
      <QuickMenu />
      <SnapshotLossDialog />
      {isConfirmingLeave && (
        <ConfirmDialog
          title="Leave without saving?"
          message="Your latest changes couldn’t be saved. If you leave now, they will be lost."
          cancelLabel="Keep Drawing"
          confirmLabel="Leave"
          isDestructive
          onCancel={() => setIsConfirmingLeave(false)}
          onConfirm={navigateBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  controls: { pointerEvents: "box-none" },
  hidden: { display: "none" },
});
