import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { SegmentedControl } from "@/components/segmented-control";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { getKeyframeIndex, getTimelineFps } from "@/engine/animation/timeline";
import { type Color, replaceAlpha } from "@/engine/color/color";
import { convertColorProfile, formatHexColor } from "@/engine/color/color-conversion";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import { ColorPickerSheet, ColorSwatch } from "@/features/color";
import { previewLayerEdit, usePreviewCleanup } from "@/features/layers";
import {
  createKeyframeEditing,
  type KeyframeEditing,
} from "@/features/timeline/services/keyframe-editing";
import {
  describePropertySlider,
  EASING_OPTIONS,
  getScalarValue,
  KEYFRAME_GROUPS,
  listKeyedGroups,
} from "@/features/timeline/services/keyframe-groups";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { EditSlider } from "./edit-slider";
import { PageSheet, type TrackPageProps } from "./page-sheet";

const GROUP_OPTIONS = KEYFRAME_GROUPS.map(({ label }, index) => ({ value: index, label }));

interface EditingProps {
  readonly editing: KeyframeEditing;
}

function TintPicker({
  editing,
  onClose,
}: EditingProps & { readonly onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { tint } = editing.values;
  // A color chosen at no strength would seem to do nothing.
  const createEdit = (color: Color): LayerEdit =>
    editing.setValues({ tint: replaceAlpha(color, getScalarValue(tint) || 1) });
  usePreviewCleanup();

  return (
    <ColorPickerSheet
      title="Tint"
      hasWheel={false}
      initialColor={replaceAlpha(tint, 1)}
      onChange={(color) => previewLayerEdit(editor, createEdit(color))}
      onConfirm={(color) => {
        commitTimelineEdit(editor, createEdit(color));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}

function KeyframeFooter({ editing }: EditingProps): ReactElement {
  const editor = useEditor();
  const { stepFrame } = usePlayback();
  const { easing, hasKeyframe } = editing;

  return (
    <>
      {easing ? (
        <SegmentedControl
          accessibilityLabel="Easing"
          options={EASING_OPTIONS}
          value={easing}
          onChange={(value) => commitTimelineEdit(editor, editing.setEasing(value))}
        />
      ) : (
        <AppText variant="controlLabel" color="labelMuted" align="center" style={styles.hint}>
          Go to a later frame and change a value. The track animates up to that frame.
        </AppText>
      )}
      <View style={styles.buttons}>
        <IconButton
          size={50}
          icon="play-skip-back"
          accessibilityLabel="Previous frame"
          onPress={() => stepFrame(-1)}
        />
        <Button
          label={hasKeyframe ? "Delete Keyframe" : "Add Keyframe"}
          variant={hasKeyframe ? "destructive" : "secondary"}
          onPress={() =>
            commitTimelineEdit(
              editor,
              hasKeyframe ? editing.deleteKeyframe() : editing.setValues({}),
            )
          }
          style={styles.mainButton}
        />
        <IconButton
          size={50}
          icon="play-skip-forward"
          accessibilityLabel="Next frame"
          onPress={() => stepFrame(1)}
        />
      </View>
    </>
  );
}

/** Edits the keyframes of a track at the playhead. Changing a value adds one there. */
export function KeyframeSheet({ trackLayer, onBack, onClose }: TrackPageProps): ReactElement {
  const drawing = useDocument((state) => state.drawing);
  const frameIndex = useDocument((state) => state.frameIndex);
  const fps = getTimelineFps(drawing);
  const [isPickingTint, setIsPickingTint] = useState(false);
  const [group, setGroup] = useState(() => {
    const { keyframes } = trackLayer.track;
    const currentKeyframes = keyframes.filter(
      ({ timeMs }) => getKeyframeIndex(timeMs, fps) === frameIndex,
    );
    return [
      ...listKeyedGroups(currentKeyframes),
      ...listKeyedGroups(keyframes),
      ...KEYFRAME_GROUPS,
    ][0];
  });
  const editing = createKeyframeEditing(trackLayer, group, frameIndex, fps);
  const { values } = editing;
  const tintHexColor = formatHexColor(
    convertColorProfile(values.tint, drawing.colorProfile, "srgb"),
  );
  if (isPickingTint)
    return <TintPicker editing={editing} onClose={() => setIsPickingTint(false)} />;

  return (
    <PageSheet
      title="Keyframe"
      subtitle={`${trackLayer.name} · Frame ${frameIndex + 1}`}
      onBack={onBack}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel="Property"
        options={GROUP_OPTIONS}
        value={KEYFRAME_GROUPS.indexOf(group)}
        onChange={(index) => setGroup(KEYFRAME_GROUPS[index])}
      />
      <View style={styles.values}>
        {group.properties.includes("tint") && (
          <ListSection variant="outlined">
            <ListRow
              label="Tint color"
              trailing={<ColorSwatch hexColor={tintHexColor} size={24} />}
              hasChevron
              onPress={() => setIsPickingTint(true)}
            />
          </ListSection>
        )}
        {group.properties.map((property) => (
          <EditSlider
            key={property}
            {...describePropertySlider(property, drawing)}
            value={getScalarValue(values[property])}
            hasPreview
            createEdit={(value) =>
              editing.setValues({
                [property]: property === "tint" ? replaceAlpha(values.tint, value) : value,
              })
            }
          />
        ))}
      </View>
      <KeyframeFooter editing={editing} />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps its height whichever property is chosen.
  values: { minHeight: 94, justifyContent: "center" },
  hint: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingHorizontal: 32 },
  buttons: { flexDirection: "row", gap: 8 },
  mainButton: { flex: 1 },
});
