import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { ChipRow } from "@/components/chip";
import { formatDegrees } from "@/components/format-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { PanelSheet } from "@/components/panel-sheet";
import type { SliderProps } from "@/components/use-slider";
import {
  convertColorToHsb,
  convertHsbToColor,
  formatHexColor,
  type HsbColor,
} from "@/engine/color/color-conversion";
import { type Light, MAX_LIGHT_COUNT } from "@/engine/drawing/model/model";
import { useCanvasClearOfSheet } from "@/features/canvas";
import { HUE_TRACK_COLORS } from "@/features/color";
import {
  addLight,
  commitLights,
  previewLights,
  selectLight,
} from "@/features/model-painting/services/light-commands";
import { useModelView } from "@/features/model-painting/store/model-view-store";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

import { LightMarkers } from "./light-markers";

const SHEET_HEIGHT = 388;

export function LightsSheet({ onClose }: PanelProps): ReactElement | null {
  const scope = useEditorScope();
  const { editor } = scope;
  const lights = useDocument((state) => state.drawing.model?.lights);
  const storedIndex = useModelView((state) => state.selectedLightIndex);
  const modelArea = useCanvasClearOfSheet(SHEET_HEIGHT);
  if (!lights) return null;

  const light = lights[Math.min(storedIndex, lights.length - 1)];
  const hsbColor = convertColorToHsb(light.color);
  const thumbColor = formatHexColor(light.color);
  const changeColor = (changes: Partial<HsbColor>): Pick<Light, "color"> => ({
    color: convertHsbToColor({ ...hsbColor, ...changes }),
  });
  const replaceLight = (changes: Partial<Light>): Light[] =>
    lights.map((other) => (other === light ? { ...light, ...changes } : other));
  const bindSlider = (
    getChanges: (value: number) => Partial<Light>,
  ): Pick<SliderProps, "onChange" | "onCommit"> => ({
    onChange: (value) => previewLights(editor, replaceLight(getChanges(value))),
    onCommit: (value) =>
      commitLights(editor, replaceLight(getChanges(value)), `${light.name} light`),
  });

  return (
    <>
      <LightMarkers area={modelArea} selectedIndex={lights.indexOf(light)} />
      <PanelSheet
        title="Lights"
        subtitle={`${lights.length} of ${MAX_LIGHT_COUNT}`}
        onClose={onClose}
        headerAction={{
          icon: "add",
          accessibilityLabel: "Add light",
          onPress: () => addLight(scope, lights),
        }}
      >
        <ChipRow
          accessibilityLabel="Light"
          options={lights.map(({ name }, index) => ({ value: index, label: name }))}
          value={lights.indexOf(light)}
          onChange={(index) => selectLight(editor, index)}
        />
        <LabeledSlider
          label="Color"
          min={0}
          max={359}
          value={hsbColor.hueDeg}
          formatValue={formatDegrees}
          trackColors={HUE_TRACK_COLORS}
          thumbColor={thumbColor}
          {...bindSlider((hueDeg) => changeColor({ hueDeg }))}
        />
        <LabeledSlider
          label="Saturation"
          min={0.01}
          max={1}
          value={hsbColor.saturation}
          trackColors={["#F4F4F4", formatHexColor(changeColor({ saturation: 1 }).color)]}
          thumbColor={thumbColor}
          {...bindSlider((saturation) => changeColor({ saturation }))}
        />
        <LabeledSlider
          label="Intensity"
          min={0}
          max={1.5}
          step={0.01}
          value={light.intensity}
          {...bindSlider((intensity) => ({ intensity }))}
        />
        <LabeledSlider
          label="Direction"
          min={0}
          max={360}
          step={1}
          value={light.directionDeg}
          formatValue={formatDegrees}
          {...bindSlider((directionDeg) => ({ directionDeg }))}
        />
        <LabeledSlider
          label="Height"
          min={-45}
          max={90}
          step={1}
          value={light.heightDeg}
          formatValue={formatDegrees}
          {...bindSlider((heightDeg) => ({ heightDeg }))}
        />
        <Button
          label={`Remove ${light.name} Light`}
          variant="secondary"
          size="small"
          isDisabled={lights.length === 1}
          onPress={() =>
            commitLights(
              editor,
              lights.filter((other) => other !== light),
              "Remove light",
            )
          }
        />
      </PanelSheet>
    </>
  );
}
