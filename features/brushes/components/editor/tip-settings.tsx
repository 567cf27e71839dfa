import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import type { Brush } from "@/engine/brush/brush";
import type { NumericSetting } from "@/features/brushes/services/brush-settings";

import { ImageChooser, type TextureOption } from "./image-chooser";
import { type BrushDraftProps, SettingGroup, SettingSliders } from "./setting-controls";

const GEOMETRY_OPTIONS: readonly SelectOption<Brush["geometry"]>[] = [
  { value: "outline", label: "Solid" },
  { value: "mesh", label: "Dragged" },
  { value: "stamps", label: "Stamped" },
];

const ROTATION_OPTIONS: readonly SelectOption<Brush["tipRotation"]>[] = [
  { value: "fixed", label: "Never" },
  { value: "direction", label: "With Stroke" },
  { value: "pen", label: "With Pen" },
];

const STRIP_OPTIONS: readonly TextureOption[] = [
  { value: "loadedBristles", label: "Loaded" },
  { value: "dryBristles", label: "Bristle" },
  { value: "rake", label: "Rake" },
  { value: "wash", label: "Wash" },
  { value: "felt", label: "Felt" },
  { value: "knife", label: "Knife" },
];

const STAMP_OPTIONS: readonly TextureOption[] = [
  { value: "sponge", label: "Sponge" },
  { value: "splat", label: "Splat" },
  { value: "cloud", label: "Cloud" },
  { value: "leaf", label: "Leaf" },
  { value: "grassBlade", label: "Grass" },
];

const SETTINGS_BY_GEOMETRY: Record<Brush["geometry"], readonly NumericSetting[]> = {
  outline: [],
  mesh: ["flow", "hardness", "contrast"],
  stamps: ["flow", "hardness", "contrast", "scatter", "sizeJitter", "angleJitter"],
};

export function TipSettings(draft: BrushDraftProps): ReactElement {
  const { brush, onChange } = draft;

  return (
    <>
      <SettingGroup>
        <SegmentedControl
          accessibilityLabel="Tip type"
          options={GEOMETRY_OPTIONS}
          value={brush.geometry}
          onChange={(geometry) => onChange({ ...brush, geometry })}
        />
      </SettingGroup>
      {brush.geometry !== "outline" && (
        <ImageChooser
          kind="tip"
          options={brush.geometry === "mesh" ? STRIP_OPTIONS : STAMP_OPTIONS}
          image={brush.tipImage}
          onChange={(tipImage) => onChange({ ...brush, tipImage })}
        />
      )}
      {brush.geometry === "mesh" && brush.tipImage && (
        <SettingSliders {...draft} settings={["tipStretch"]} />
      )}
      <SettingSliders
        {...draft}
        settings={["opacity", ...SETTINGS_BY_GEOMETRY[brush.geometry], "roundness", "tipAngleRad"]}
      />
      <SettingGroup title="Tip turns">
        <SegmentedControl
          accessibilityLabel="Tip turns"
          options={ROTATION_OPTIONS}
          value={brush.tipRotation}
          onChange={(tipRotation) => onChange({ ...brush, tipRotation })}
        />
      </SettingGroup>
    </>
  );
}
