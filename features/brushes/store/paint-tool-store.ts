import { z } from "zod";

import type { Brush } from "@/engine/brush/brush";
import { getPresetBrush } from "@/engine/brush/presets";
import { clamp } from "@/engine/geometry/scalar";
import { ERASER_MODES } from "@/engine/tools/eraser/eraser-tool";
import { definePersistedStore } from "@/store/define-store";

const MAX_RECENT_BRUSH_COUNT = 10;
const DEFAULT_BRUSH_IDS = { brush: "studio-ink", blend: "soft-blender", eraser: "solid-round" };
/** Gives a new user one brush of each main kind. */
const INITIAL_RECENT_IDS = {
  brush: [
    "studio-ink",
    "filbert-bristle",
    "soft-pencil",
    "wet-wash",
    "oil-filbert",
    "sidewalk-chalk",
    "broad-nib",
    "fine-spatter",
  ],
  blend: ["soft-blender", "bristle-blender", "paper-stump"],
  eraser: ["solid-round", "soft-airbrush", "studio-ink", "soft-pastel"],
};

export type PaintToolId = keyof typeof DEFAULT_BRUSH_IDS;

const toolStateSchema = z.object({
  brushId: z.string(),
  /** The last size of each brush that this tool has used, by brush id. */
  diametersPx: z.record(z.string(), z.number().positive()),
  opacity: z.number().min(0).max(1),
  /** Most recent first. */
  recentBrushIds: z.array(z.string()),
});

export type PaintToolState = z.infer<typeof toolStateSchema>;

function createInitialState(toolId: PaintToolId): PaintToolState {
  return {
    brushId: DEFAULT_BRUSH_IDS[toolId],
    diametersPx: {},
    opacity: 1,
    recentBrushIds: INITIAL_RECENT_IDS[toolId],
  };
}

export const {
  getStore: getPaintToolStore,
  useStore: usePaintToolStore,
  useSelector: usePaintTools,
} = definePersistedStore(
  "paint-tools",
  z.object({
    brush: toolStateSchema.catch(createInitialState("brush")),
    blend: toolStateSchema.catch(createInitialState("blend")),
    eraser: toolStateSchema.catch(createInitialState("eraser")),
    eraserMode: z.enum(ERASER_MODES).catch("area"),
    blendSamplesBelow: z.boolean().catch(false),
  }),
);

export interface PaintSettings {
  readonly brush: Brush;
  readonly diameterPx: number;
  readonly opacity: number;
}

/** A tool whose brush was deleted returns to its default brush. */
export function resolvePaintSettings(
  toolId: PaintToolId,
  state: PaintToolState,
  brushes: readonly Brush[],
): PaintSettings {
  const findBrush = (brushId: string): Brush | undefined =>
    brushes.find(({ id }) => id === brushId);
  const defaultId = DEFAULT_BRUSH_IDS[toolId];
  const brush = findBrush(state.brushId) ?? findBrush(defaultId) ?? getPresetBrush(defaultId);
  const diameterPx = clamp(
    state.diametersPx[brush.id] ?? brush.sizeDefaultPx,
    brush.sizeMinPx,
    brush.sizeMaxPx,
  );
  return { brush, diameterPx, opacity: state.opacity };
}

export function selectBrush(state: PaintToolState, brushId: string): PaintToolState {
  const otherIds = state.recentBrushIds.filter((id) => id !== brushId);
  return {
    ...state,
    brushId,
    recentBrushIds: [brushId, ...otherIds].slice(0, MAX_RECENT_BRUSH_COUNT),
  };
}
