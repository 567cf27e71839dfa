import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ActionRow, type IconAction } from "@/components/action-row";
import { ListRow, SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PromptDialog } from "@/components/prompt-dialog";
import { hasPicture } from "@/engine/animation/timeline";
import { moveTrack, updateTrack } from "@/engine/animation/track-edits";
import { deleteLayer } from "@/engine/drawing/layer-edits/content-edits";
import { type LayerEdit, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { activateTrack, commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import { useDocument, useEditor } from "@/store/editor-store";

import { ClipPreview, ClipSliders } from "./clip-controls";
import { EditSlider, FrameRateSlider } from "./edit-slider";
import { PageSheet, type TrackPageProps } from "./page-sheet";

function PictureRows({ trackLayer, onOpenPage }: TrackPageProps): ReactElement {
  const editor = useEditor();
  const { id: trackId, children, track } = trackLayer;

  function openFrame(): void {
    activateTrack(editor, trackLayer);
    onOpenPage({ kind: "frame", trackId });
  }

  return (
    <ListSection variant="outlined">
      {children.length > 0 && (
        <SwitchRow
          label="Repeat frames"
          icon="repeat"
          value={track.repeats}
          onChange={(repeats) =>
            commitTimelineEdit(editor, updateTrack(trackLayer, { repeats }, "Repeat frames"))
          }
        />
      )}
      {children.length > 0 && (
        <ListRow label="Current frame" icon="film-outline" hasChevron onPress={openFrame} />
      )}
      <ListRow
        label="Keyframes"
        icon="material:rhombus-outline"
        hasChevron
        onPress={() => onOpenPage({ kind: "keyframe", trackId })}
      />
    </ListSection>
  );
}

export function TrackSheet(props: TrackPageProps): ReactElement {
  const { trackLayer, onBack, onClose } = props;
  const { id, name, visible, opacity, track } = trackLayer;
  const editor = useEditor();
  const drawing = useDocument((state) => state.drawing);
  const [isRenaming, setIsRenaming] = useState(false);
  const commitEdit = (edit: LayerEdit): void => commitTimelineEdit(editor, edit);

  function createMoveAction(label: string, direction: 1 | -1): IconAction {
    const edit = moveTrack(drawing, trackLayer, direction);
    return {
      label,
      icon: direction > 0 ? "arrow-up" : "arrow-down",
      isDisabled: !edit,
      onPress: () => edit && commitEdit(edit),
    };
  }

  function renameTrack(nextName: string): void {
    setIsRenaming(false);
    commitEdit(updateLayer(id, { name: nextName }, "Rename track"));
  }

  function deleteTrack(): void {
    onBack();
    commitEdit({ ...deleteLayer(drawing, id), title: "Delete track" });
  }

  return (
    <PageSheet
      title={name}
      subtitle={visible ? undefined : "Muted"}
      onBack={onBack}
      onClose={onClose}
    >
      {track.clip?.source.video && <ClipPreview source={track.clip.source} />}
      <View>
        {track.clip && <ClipSliders trackLayer={trackLayer} clip={track.clip} />}
        {hasPicture(trackLayer) && (
          <>
            <FrameRateSlider trackLayer={trackLayer} />
            <EditSlider
              label="Opacity"
              min={0}
              max={1}
              step={0.01}
              value={opacity}
              hasPreview
              createEdit={(value) => updateLayer(id, { opacity: value }, "Track opacity")}
            />
          </>
        )}
      </View>
      {hasPicture(trackLayer) && <PictureRows {...props} />}
      <ActionRow
        actions={[
          { label: "Rename", icon: "pencil-outline", onPress: () => setIsRenaming(true) },
          {
            label: "Mute",
            icon: hasPicture(trackLayer) ? "eye-off-outline" : "volume-mute-outline",
            isSelected: !visible,
            onPress: () =>
              commitEdit(
                updateLayer(id, { visible: !visible }, visible ? "Mute track" : "Unmute track"),
              ),
          },
          createMoveAction("Move Up", 1),
          createMoveAction("Move Down", -1),
          { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: deleteTrack },
        ]}
      />
      {isRenaming && (
        <PromptDialog
          title="Rename Track"
          initialText={name}
          submitLabel="Rename"
          onSubmit={renameTrack}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </PageSheet>
  );
}
