import { type ReactElement, useState } from "react";

import { ActionRow } from "@/components/action-row";
import { ChipRow } from "@/components/chip";
import { LabeledSlider } from "@/components/labeled-slider";
import { PanelSheet } from "@/components/panel-sheet";
import { PAPER_SIZES } from "@/constants/paper-sizes";
import type { PageLayout } from "@/engine/drawing/drawing";
import { getPageLayout } from "@/engine/drawing/pages";
import { formatCount } from "@/engine/format-count";
import { ExportPdfButton } from "@/features/export";
import {
  commitResize,
  deletePage,
  movePage,
  showPage,
} from "@/features/pages/services/page-commands";
import { useSelectedPageIndex } from "@/features/pages/store/selected-page-store";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

import { ResizeSheet } from "./resize-sheet";

const PRESETS = Object.values(PAPER_SIZES);
const SIZE_OPTIONS = [...PRESETS.map(({ name }) => name), "Custom"].map((name) => ({
  value: name,
  label: name,
}));
const MAX_MARGIN_INCHES = 1.5;

export function PagesSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const { editor } = scope;
  const drawing = useDocument((state) => state.drawing);
  const pageIndex = useSelectedPageIndex();
  const [isResizing, setIsResizing] = useState(false);
  if (isResizing) return <ResizeSheet onClose={() => setIsResizing(false)} />;

  const { pageCount, pageSize, marginPx } = getPageLayout(drawing);
  const currentPreset = PRESETS.find(
    ({ width, height, dpi }) =>
      width === pageSize.width && height === pageSize.height && dpi === drawing.dpi,
  );
  const createLayout = (marginInches: number): PageLayout => ({
    pageCount,
    pageSize,
    marginPx: marginInches * drawing.dpi,
  });

  function selectSize(name: string): void {
    const preset = PRESETS.find((candidate) => candidate.name === name);
    if (!preset) setIsResizing(true);
    else if (preset !== currentPreset)
      commitResize(scope, { ...preset, anchor: { x: 0.5, y: 0.5 }, scalesArt: true });
  }

  function openPage(): void {
    showPage(editor, pageIndex);
    onClose();
  }

  return (
    <PanelSheet
      title="Pages"
      subtitle={formatCount(pageCount, "page")}
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: openPage }}
      footer={<ExportPdfButton />}
    >
      <ChipRow
        accessibilityLabel="Page size"
        options={SIZE_OPTIONS}
        value={currentPreset?.name ?? "Custom"}
        onChange={selectSize}
      />
      <LabeledSlider
        label="Margins"
        min={0}
        max={MAX_MARGIN_INCHES}
        step={0.05}
        value={marginPx / drawing.dpi}
        formatValue={(inches) => `${Number(inches.toFixed(2))} in`}
        onChange={(inches) =>
          editor.setPreviewDrawing({ ...drawing, pageLayout: createLayout(inches) })
        }
        onCommit={(inches) =>
          editor.commitOperation(
            { kind: "updateDrawing", changes: { pageLayout: createLayout(inches) } },
            { category: "canvas", title: "Page margins", detail: "Canvas" },
          )
        }
      />
      <ActionRow
        actions={[
          { label: "Go to Page", icon: "scan-outline", onPress: openPage },
          {
            label: "Earlier",
            icon: "arrow-back",
            isDisabled: pageIndex === 0,
            onPress: () => movePage(scope, pageIndex, pageIndex - 1),
          },
          {
            label: "Later",
            icon: "arrow-forward",
            isDisabled: pageIndex === pageCount - 1,
            onPress: () => movePage(scope, pageIndex, pageIndex + 1),
          },
          {
            label: "Delete Page",
            icon: "trash-outline",
            isDestructive: true,
            isDisabled: pageCount === 1,
            onPress: () => deletePage(scope, pageIndex),
          },
        ]}
      />
    </PanelSheet>
  );
}
