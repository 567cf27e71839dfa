import type { ReactElement } from "react";

import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";

import { ImageChooser, type TextureOption } from "./image-chooser";
import { type BrushDraftProps, SettingGroup, SettingSliders } from "./setting-controls";

const GRAIN_OPTIONS: readonly TextureOption[] = [
  { value: "smoothPaper", label: "Smooth" },
  { value: "roughPaper", label: "Rough" },
  { value: "laidPaper", label: "Laid" },
  { value: "canvas", label: "Canvas" },
  { value: "coldPress", label: "Mottled" },
  { value: "wax", label: "Wax" },
  { value: "halftone", label: "Dots" },
  { value: "hatching", label: "Lines" },
];

export function GrainSettings(draft: BrushDraftProps): ReactElement {
  const { brush, onChange } = draft;

  return (
    <>
      <ImageChooser
        kind="grain"
        options={GRAIN_OPTIONS}
        image={brush.grainImage}
        onChange={(grainImage) => onChange({ ...brush, grainImage })}
      />
      {brush.grainImage && (
        <>
          <SettingSliders
            {...draft}
            settings={["grainScale", "grainDepth", "contrast", "grainDetail"]}
          />
          <SettingGroup>
            <ListSection variant="outlined">
              <SwitchRow
                label="Shift with each stroke"
                description="Going over an area again fills in the grain."
                value={brush.grainShifts}
                onChange={(grainShifts) => onChange({ ...brush, grainShifts })}
              />
            </ListSection>
          </SettingGroup>
        </>
      )}
    </>
  );
}
