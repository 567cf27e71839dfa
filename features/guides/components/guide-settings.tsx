import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPixels } from "@/components/format-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { ModePanel } from "@/components/mode-panel";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import { useFloatingMargins } from "@/components/use-floating-margins";
import type { Symmetry } from "@/engine/drawing/workspace";
import { createSizeBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { Editor } from "@/engine/tools/editor";
import { createVanishingPoints } from "@/engine/tools/guides/guide-geometry";
import { computeFreeScreenArea } from "@/features/guides/services/free-screen-area";
import {
  getVisibleGuides,
  updateDraft,
  useVisibleGuides,
} from "@/features/guides/store/guide-draft-store";
import { useEditor } from "@/store/editor-store";

const POINT_COUNT_OPTIONS = ["Off", "1 Point", "2 Points", "3 Points"].map((label, value) => ({
  label,
  value,
}));
const SYMMETRY_OPTIONS: readonly SelectOption<Symmetry["kind"] | "off">[] = [
  { value: "off", label: "Off" },
  { value: "vertical", label: "Vertical" },
  { value: "horizontal", label: "Horizontal" },
  { value: "radial", label: "Radial" },
];
const GRID_OPTIONS = [
  { value: "off", label: "Off" },
  { value: "on", label: "On" },
];
const DEFAULT_SEGMENT_COUNT = 6;
const DEFAULT_GRID_SPACING_PX = 128;

function OpacitySlider(): ReactElement {
  const editor = useEditor();
  const value = useVisibleGuides((guides) => guides.opacity);
  return (
    <LabeledSlider
      label="Opacity"
      min={0.1}
      max={1}
      step={0.01}
      value={value}
      onChange={(opacity) => updateDraft(editor, { opacity })}
      style={styles.slider}
    />
  );
}

export function PerspectiveSettings(): ReactElement {
  const editor = useEditor();
  const margins = useFloatingMargins();
  const pointCount = useVisibleGuides((guides) => guides.vanishingPoints.length);

  function resetPoints(nextPointCount: number): void {
    const viewport = editor.getLayerViewport();
    updateDraft(editor, {
      vanishingPoints: createVanishingPoints(
        nextPointCount,
        viewport,
        computeFreeScreenArea(viewport.screenSize, margins),
      ),
    });
  }

  return (
    <ModePanel>
      <SegmentedControl
        accessibilityLabel="Vanishing points"
        options={POINT_COUNT_OPTIONS}
        value={pointCount}
        onChange={resetPoints}
      />
      <OpacitySlider />
    </ModePanel>
  );
}

function updateSymmetry(editor: Editor, changes: Partial<Symmetry> & Pick<Symmetry, "kind">): void {
  const defaults = {
    center: getBoundsCenter(createSizeBounds(editor.getDrawing())),
    segmentCount: DEFAULT_SEGMENT_COUNT,
  };
  updateDraft(editor, {
    symmetry: { ...defaults, ...getVisibleGuides(editor).symmetry, ...changes },
  });
}

export function SymmetrySettings(): ReactElement {
  const editor = useEditor();
  const selectedKind = useVisibleGuides((guides) => guides.symmetry?.kind ?? "off");
  const segmentCount = useVisibleGuides(
    (guides) => guides.symmetry?.segmentCount ?? DEFAULT_SEGMENT_COUNT,
  );

  return (
    <ModePanel>
      <SegmentedControl
        accessibilityLabel="Symmetry"
        options={SYMMETRY_OPTIONS}
        value={selectedKind}
        onChange={(kind) =>
          kind === "off"
            ? updateDraft(editor, { symmetry: null })
            : updateSymmetry(editor, { kind })
        }
      />
      {selectedKind === "radial" ? (
        <LabeledSlider
          label="Segments"
          min={2}
          max={12}
          step={1}
          value={segmentCount}
          formatValue={String}
          onChange={(value) => updateSymmetry(editor, { kind: "radial", segmentCount: value })}
          style={styles.slider}
        />
      ) : (
        <OpacitySlider />
      )}
    </ModePanel>
  );
}

export function GridSettings(): ReactElement {
  const editor = useEditor();
  const spacingPx = useVisibleGuides((guides) => guides.gridSpacingPx);

  return (
    <ModePanel>
      <SegmentedControl
        accessibilityLabel="Grid"
        options={GRID_OPTIONS}
        value={spacingPx === null ? "off" : "on"}
        onChange={(value) =>
          updateDraft(editor, {
            gridSpacingPx: value === "on" ? (spacingPx ?? DEFAULT_GRID_SPACING_PX) : null,
          })
        }
      />
      {spacingPx === null ? (
        <OpacitySlider />
      ) : (
        <LabeledSlider
          label="Spacing"
          min={4}
          max={512}
          step={4}
          exponent={2}
          value={spacingPx}
          formatValue={formatPixels}
          onChange={(gridSpacingPx) => updateDraft(editor, { gridSpacingPx })}
          style={styles.slider}
        />
      )}
    </ModePanel>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: 10 },
});
