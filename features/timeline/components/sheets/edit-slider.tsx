import type { ReactElement } from "react";

import { LabeledSlider } from "@/components/labeled-slider";
import type { SliderProps } from "@/components/use-slider";
import { updateTrack } from "@/engine/animation/track-edits";
import type { TrackLayer } from "@/engine/drawing/layer";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import { MAX_FPS, MIN_FPS } from "@/engine/drawing/track";
import { previewLayerEdit } from "@/features/layers";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import { useEditor } from "@/store/editor-store";

interface EditSliderProps extends SliderProps {
  readonly createEdit: (value: number) => LayerEdit;
  /** Shows each intermediate value on the canvas. */
  readonly hasPreview?: boolean;
}

/** A slider whose drag is one history step. */
export function EditSlider({
  createEdit,
  hasPreview = false,
  ...sliderProps
}: EditSliderProps): ReactElement {
  const editor = useEditor();
  return (
    <LabeledSlider
      {...sliderProps}
      onChange={(value) => hasPreview && previewLayerEdit(editor, createEdit(value))}
      onCommit={(value) => commitTimelineEdit(editor, createEdit(value))}
    />
  );
}

export function FrameRateSlider({ trackLayer }: { readonly trackLayer: TrackLayer }): ReactElement {
  return (
    <EditSlider
      label="Frame rate"
      min={MIN_FPS}
      max={MAX_FPS}
      step={1}
      value={trackLayer.track.fps}
      formatValue={(fps) => `${fps} fps`}
      createEdit={(fps) => updateTrack(trackLayer, { fps }, "Frame rate")}
    />
  );
}
