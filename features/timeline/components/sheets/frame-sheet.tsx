import type { ReactElement } from "react";

import { ActionRow } from "@/components/action-row";
import { deleteFrame, duplicateFrame, holdFrame, moveFrame } from "@/engine/animation/frame-edits";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { findChildIndexAt, getHoldCount } from "@/engine/animation/timeline";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import { useDocument, useEditor } from "@/store/editor-store";

import { EditSlider } from "./edit-slider";
import { PageSheet, type TrackPageProps } from "./page-sheet";

const MAX_SLIDER_HOLD_COUNT = 120;

/** Edits the frame that the track shows at the playhead. */
export function FrameSheet({ trackLayer, onBack, onClose }: TrackPageProps): ReactElement {
  const editor = useEditor();
  const drawing = useDocument((state) => state.drawing);
  const childIndex = useDocument((state) => findChildIndexAt(trackLayer, getPlayheadTimeMs(state)));
  const { name, children } = trackLayer;
  const frame = children[childIndex];

  function commitAndReturn(edit: LayerEdit): void {
    commitTimelineEdit(editor, edit);
    onBack();
  }

  return (
    <PageSheet
      title="Frame"
      subtitle={`${name} · ${childIndex + 1} of ${children.length}`}
      onBack={onBack}
      onClose={onClose}
    >
      <EditSlider
        label="Hold"
        min={1}
        max={MAX_SLIDER_HOLD_COUNT}
        step={1}
        exponent={2.5}
        value={getHoldCount(frame)}
        formatValue={(holdCount) => `${holdCount}×`}
        createEdit={(holdCount) => holdFrame(frame, holdCount)}
      />
      <ActionRow
        actions={[
          {
            label: "Duplicate",
            icon: "copy-outline",
            onPress: () => commitAndReturn(duplicateFrame(drawing, trackLayer, childIndex)),
          },
          {
            label: "Move Earlier",
            icon: "arrow-back",
            isDisabled: childIndex === 0,
            onPress: () => commitAndReturn(moveFrame(trackLayer, childIndex, childIndex - 1)),
          },
          {
            label: "Move Later",
            icon: "arrow-forward",
            isDisabled: childIndex === children.length - 1,
            onPress: () => commitAndReturn(moveFrame(trackLayer, childIndex, childIndex + 1)),
          },
          {
            label: "Delete",
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => commitAndReturn(deleteFrame(drawing, trackLayer, childIndex)),
          },
        ]}
      />
    </PageSheet>
  );
}
