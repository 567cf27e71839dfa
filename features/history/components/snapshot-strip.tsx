import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { AppText } from "@/components/app-text";
import { PromptDialog } from "@/components/prompt-dialog";
import type { Snapshot } from "@/engine/drawing/history-step";
import { formatInteger } from "@/engine/format-count";
import { saveSnapshot } from "@/features/history/services/save-snapshot";
import { useDocument, useEditor } from "@/store/editor-store";

import { NewSnapshotCard, SnapshotCard } from "./snapshot-card";

type Prompt =
  { readonly kind: "new" } | { readonly kind: "menu" | "rename"; readonly snapshot: Snapshot };

export function SnapshotStrip(): ReactElement {
  const editor = useEditor();
  const { session } = editor;
  const snapshots = useDocument((state) => state.snapshots);
  const historyCursor = useDocument((state) => state.historyCursor);
  const scrollViewRef = useRef<ScrollView>(null);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const closePrompt = (): void => setPrompt(null);

  function submitName(name: string): void {
    if (prompt?.kind === "rename") session.setSnapshot({ ...prompt.snapshot, name });
    else void saveSnapshot(editor, name);
    closePrompt();
  }

  return (
    <View>
      <AppText role="heading" variant="itemName">
        Snapshots
      </AppText>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.cards}
      >
        {snapshots.map((snapshot) => (
          <SnapshotCard
            key={snapshot.historyCursor}
            snapshot={snapshot}
            isCurrent={snapshot.historyCursor === historyCursor}
            onJump={() => session.jumpToStep(snapshot.historyCursor)}
            onOpenMenu={() => setPrompt({ kind: "menu", snapshot })}
          />
        ))}
        <NewSnapshotCard
          isDisabled={snapshots.some((snapshot) => snapshot.historyCursor === historyCursor)}
          onPress={() => setPrompt({ kind: "new" })}
        />
      </ScrollView>
      {prompt?.kind === "menu" && (
        <ActionMenuSheet
          title={prompt.snapshot.name}
          subtitle={`Snapshot of step ${formatInteger(prompt.snapshot.historyCursor)}`}
          onClose={closePrompt}
          actions={[
            {
              label: "Rename",
              icon: "pencil-outline",
              onPress: () => setPrompt({ ...prompt, kind: "rename" }),
            },
            {
              label: "Remove Snapshot",
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => session.removeSnapshot(prompt.snapshot.historyCursor),
            },
          ]}
        />
      )}
      {prompt && prompt.kind !== "menu" && (
        <PromptDialog
          title={prompt.kind === "new" ? "New Snapshot" : "Rename Snapshot"}
          initialText={
            prompt.kind === "new" ? `Snapshot ${snapshots.length + 1}` : prompt.snapshot.name
          }
          submitLabel="Save"
          onSubmit={submitName}
          onCancel={closePrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingTop: 8 },
});
