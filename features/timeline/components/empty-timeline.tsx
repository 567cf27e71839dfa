import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { addTrack, convertLayerToTrack } from "@/engine/animation/track-edits";
import {
  commitTimelineEdit,
  selectAnimatableLayer,
} from "@/features/timeline/services/timeline-commands";
import { useDocument, useEditor } from "@/store/editor-store";

export function EmptyTimeline(): ReactElement {
  const editor = useEditor();
  const layer = useDocument(selectAnimatableLayer);

  return (
    <View style={styles.content}>
      <Icon name="film-outline" size={40} />
      <AppText role="heading" variant="statusTitle" align="center">
        Make it move
      </AppText>
      <AppText variant="controlLabel" color="labelMuted" align="center">
        A track plays its frames one after another. Layers outside a track show on every frame.
      </AppText>
      <View style={styles.actions}>
        {layer && (
          <Button
            label={`Animate “${layer.name}”`}
            onPress={() =>
              commitTimelineEdit(editor, convertLayerToTrack(editor.getDrawing(), layer.id))
            }
          />
        )}
        <Button
          label="Start an Empty Track"
          variant={layer ? "secondary" : "primary"}
          onPress={() => commitTimelineEdit(editor, addTrack(editor.getDrawing()))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    maxWidth: 320,
    alignItems: "center",
    gap: 6,
    paddingVertical: 12,
  },
  actions: { minWidth: 232, maxWidth: "100%", gap: 10, marginTop: 14 },
});
