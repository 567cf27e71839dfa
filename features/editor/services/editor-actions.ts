import type { ComponentType } from "react";

import type { Drawing } from "@/engine/drawing/drawing";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { fitViewport, flipViewport, zoomViewport } from "@/engine/geometry/viewport-navigation";
import { BLEND_TOOL, BRUSH_TOOL, ERASER_TOOL, stepBrushSize } from "@/features/brushes";
import { animateViewport } from "@/features/canvas";
import { ColorPanel, EYEDROPPER_TOOL } from "@/features/color";
import { InsertImageSheet } from "@/features/editor/components/insert-image-sheet";
import { ExportSheet } from "@/features/export";
import { FILL_TOOL } from "@/features/fill";
import { GUIDES_TOOL } from "@/features/guides";
import { HistoryPanel } from "@/features/history";
import { addLayerAboveActive, LayersPanel } from "@/features/layers";
import { PagesSheet, ResizeSheet } from "@/features/pages";
import { PosesSheet, ReferenceSheet } from "@/features/reference";
import { SELECT_TOOL, SELECTION_ACTIONS } from "@/features/selection";
import { TimelapseScreen } from "@/features/timelapse";
import { TIMELINE_ACTIONS } from "@/features/timeline";
import type { EditorAction, PanelProps, ToolDefinition } from "@/store/editor-store";

const ZOOM_STEP_FACTOR = Math.SQRT2;

function createToolAction(id: string, tool: ToolDefinition): EditorAction {
  return {
    id,
    label: tool.label,
    icon: tool.icon,
    section: "Tools",
    run: ({ uiStore }) => uiStore.getState().selectTool(tool),
  };
}

function createPanelToggle(Panel: ComponentType<PanelProps>): EditorAction["run"] {
  return ({ uiStore }) => uiStore.getState().togglePanel(Panel);
}

/** In toolbar order. */
export const TOOLBAR_TOOLS: readonly ToolDefinition[] = [
  BRUSH_TOOL,
  BLEND_TOOL,
  ERASER_TOOL,
  FILL_TOOL,
  SELECT_TOOL,
];

/** The ids of the actions in the grid of the Actions sheet, in order. */
export const SHEET_ACTION_IDS: readonly string[] = [
  "history",
  "timeline",
  "pages",
  "timelapse",
  "insertImage",
  "reference",
  "poses",
  "perspective",
  "fitScreen",
  "actualSize",
  "flipView",
  "resizeCanvas",
];

export const EDITOR_ACTIONS: readonly EditorAction[] = [
  createToolAction("brush", BRUSH_TOOL),
  createToolAction("blend", BLEND_TOOL),
  createToolAction("eraser", ERASER_TOOL),
  createToolAction("fill", FILL_TOOL),
  createToolAction("select", SELECT_TOOL),
  ...SELECTION_ACTIONS,
  createToolAction("pickColor", EYEDROPPER_TOOL),
  {
    id: "color",
    label: "Color",
    icon: "color-palette-outline",
    section: "Tools",
    run: createPanelToggle(ColorPanel),
  },
  {
    id: "smallerBrush",
    label: "Smaller Brush",
    icon: "material:circle-small",
    section: "Tools",
    run: (scope) => stepBrushSize(scope, -1),
  },
  {
    id: "largerBrush",
    label: "Larger Brush",
    icon: "material:circle",
    section: "Tools",
    run: (scope) => stepBrushSize(scope, 1),
  },
  {
    id: "undo",
    label: "Undo",
    icon: "arrow-undo-outline",
    section: "Canvas",
    run: ({ editor }) => editor.session.undo(),
  },
  {
    id: "redo",
    label: "Redo",
    icon: "arrow-redo-outline",
    section: "Canvas",
    run: ({ editor }) => editor.session.redo(),
  },
  {
    id: "layers",
    label: "Layers",
    icon: "layers-outline",
    section: "Canvas",
    run: createPanelToggle(LayersPanel),
  },
  {
    id: "history",
    label: "History",
    icon: "material:history",
    section: "Canvas",
    run: createPanelToggle(HistoryPanel),
  },
  {
    id: "newLayer",
    label: "New Layer",
    icon: "material:layers-plus",
    section: "Canvas",
    run: ({ editor }) => addLayerAboveActive(editor),
  },
  {
    id: "insertImage",
    label: "Insert Image",
    icon: "material:image-plus-outline",
    section: "Canvas",
    run: createPanelToggle(InsertImageSheet),
  },
  {
    id: "fitScreen",
    label: "Fit Screen",
    icon: "scan-outline",
    section: "Canvas",
    run: ({ editor }) =>
      void animateViewport(
        editor,
        fitViewport(editor.getViewport(), createSizeBounds(editor.getDrawing())),
      ),
  },
  {
    id: "actualSize",
    label: "Actual Size",
    icon: "material:magnify-scan",
    section: "Canvas",
    run: ({ editor }) =>
      void animateViewport(
        editor,
        zoomViewport(editor.getViewport(), 1 / editor.getViewport().zoom),
      ),
  },
  {
    id: "flipView",
    label: "Flip View",
    icon: "material:flip-horizontal",
    section: "Canvas",
    run: ({ editor }) => editor.setViewport(flipViewport(editor.getViewport())),
  },
  {
    id: "zoomIn",
    label: "Zoom In",
    icon: "material:magnify-plus-outline",
    section: "Canvas",
    run: ({ editor }) => editor.setViewport(zoomViewport(editor.getViewport(), ZOOM_STEP_FACTOR)),
  },
  {
    id: "zoomOut",
    label: "Zoom Out",
    icon: "material:magnify-minus-outline",
    section: "Canvas",
    run: ({ editor }) =>
      editor.setViewport(zoomViewport(editor.getViewport(), 1 / ZOOM_STEP_FACTOR)),
  },
  {
    id: "resizeCanvas",
    label: "Resize Canvas",
    icon: "crop",
    section: "Canvas",
    run: createPanelToggle(ResizeSheet),
  },
  {
    id: "export",
    label: "Export",
    icon: "share-outline",
    section: "Canvas",
    run: createPanelToggle(ExportSheet),
  },
  {
    id: "pages",
    label: "Pages",
    icon: "book-outline",
    section: "Studios",
    run: createPanelToggle(PagesSheet),
  },
  ...TIMELINE_ACTIONS,
  {
    id: "timelapse",
    label: "Timelapse",
    icon: "material:timelapse",
    section: "Studios",
    run: createPanelToggle(TimelapseScreen),
  },
  {
    id: "reference",
    label: "Reference",
    icon: "image-outline",
    section: "Studios",
    run: createPanelToggle(ReferenceSheet),
  },
  {
    id: "poses",
    label: "Poses",
    icon: "body-outline",
    section: "Studios",
    run: createPanelToggle(PosesSheet),
  },
  { ...createToolAction("perspective", GUIDES_TOOL), section: "Studios" },
];

/** The canvas of a model is its texture, which has a fixed size and no animation. */
export function listEditorActions({ model }: Drawing): readonly EditorAction[] {
  const excludedIds = model
    ? ["resizeCanvas", "pages", ...TIMELINE_ACTIONS.map(({ id }) => id)]
    : [];
  return EDITOR_ACTIONS.filter(({ id }) => !excludedIds.includes(id));
}
