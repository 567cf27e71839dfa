/** Renders the pictures of docs/brush-samples.md, one for each category of presets. */
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import type { SkCanvas, SkFont } from "@shopify/react-native-skia";

import { loadNodeSkia } from "@/dev/node-skia";
import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { getPresetBrush, listPresetBrushes } from "@/engine/brush/presets";
import { buildStroke } from "@/engine/brush/stroke-builder";
import type { StrokeSample } from "@/engine/brush/stroke-data";
import { BLACK, type Color, WHITE } from "@/engine/color/color";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import type { Point } from "@/engine/geometry/point";
import { runJobSync } from "@/engine/jobs/job";
import { createLayerSampleTiles } from "@/engine/render/color-sampler";
import { getSolidPaint } from "@/engine/render/elements/shared-paint";
import { drawElements } from "@/engine/render/elements/draw-elements";
import { createRenderContext, type RenderContext } from "@/engine/render/render-context";
import { ClipOp, ImageFormat, SkiaBlendMode } from "@/engine/render/skia-api";

const OUTPUT_DIRECTORY = "docs/images/brushes";
const FONT_PATH = "@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf";
const ROW_SIZE = { width: 1120, height: 160 };
const DETAIL_WIDTH = 280;
const DETAIL_SCALE = 8;
/** The crest of the first mark. */
const DETAIL_CENTER: Point = { x: 125, y: 68 };
const EDGE_OFFSET_DIAMETERS = { outline: 0.4, mesh: 0.25, stamps: 0.05 };
const WEBP_QUALITY = 92;
const INK: Color = [0.11, 0.11, 0.13, 1];
const YELLOW: Color = [1, 0.82, 0, 1];
const BLUE: Color = [0.04, 0.24, 0.69, 1];
const RED: Color = [0.85, 0.2, 0.15, 1];
const { cos, PI, round, sin } = Math;

/** Returns the pen at `fraction` of a stroke, from 0 to 1. */
type PenPath = (fraction: number) => Point & Partial<StrokeSample>;

interface Mark {
  readonly path: PenPath;
  readonly sizeScale: number;
  readonly isFinger?: boolean;
}

const MARKS: readonly Mark[] = [
  {
    sizeScale: 1,
    path: (fraction) => ({
      x: 45 + 320 * fraction,
      y: 90 - 22 * sin(2 * PI * fraction),
      pressure: 0.1 + 0.9 * sin(PI * fraction),
    }),
  },
  {
    sizeScale: 0.6,
    isFinger: true,
    path: (fraction) => ({
      x: round(430 + 220 * fraction + 42 * sin(4 * PI * fraction)),
      y: round(88 + 36 * cos(4 * PI * fraction)),
    }),
  },
  {
    sizeScale: 0.5,
    path: (fraction) => ({
      x: 710 + 180 * fraction + 14 * sin(36 * fraction),
      y: 88 - 40 * sin(36 * fraction),
      pressure: 0.6,
    }),
  },
  { sizeScale: 0.6, isFinger: true, path: () => ({ x: 950, y: 55 }) },
  {
    sizeScale: 0.7,
    path: (fraction) => ({
      x: 960 + 115 * fraction,
      y: 120 - 35 * fraction,
      pressure: 0.75,
      tiltRad: 1.25,
    }),
  },
];

function createRowDrawing(strokes: readonly Stroke[]): Drawing {
  const layer = createPaintLayer({ id: 1, name: "Samples", elements: createElementList(strokes) });
  return { ...createDrawing({ ...ROW_SIZE, dpi: 72, colorProfile: "srgb" }), layers: [layer] };
}

function paintRow(context: RenderContext, brush: Brush): Stroke[] {
  const strokes: Stroke[] = [];

  function addMark(brushSnapshot: Brush, color: Color, { path, sizeScale, isFinger }: Mark): void {
    const id = strokes.length + 1;
    const style = {
      brushSnapshot,
      color,
      diameterPx: brushSnapshot.sizeDefaultPx * sizeScale,
      randomSeed: id,
      toolBehaviorVersion: 1,
    };
    const samples = Array.from({ length: 121 }, (_, index) => ({
      timeMs: 8 * index,
      pressure: 1,
      tiltRad: 0,
      azimuthRad: 0,
      rollRad: 0,
      ...path(index / 120),
    }));
    const { sampleColor } = createLayerSampleTiles(context, createRowDrawing(strokes), 1, {
      diameterPx: style.diameterPx,
      sampleBelow: false,
    });
    const options = { isFinger, sampleColor, stabilization: brushSnapshot.stabilization };
    strokes.push({
      ...buildStroke(style, samples, options),
      kind: "stroke",
      id,
      modifiers: [],
      preservesAlpha: false,
    });
  }

  function addBand(color: Color, x: number): void {
    addMark(getPresetBrush("solid-round"), color, {
      sizeScale: 1,
      path: (fraction) => ({ x, y: 52 + 76 * fraction }),
    });
  }

  if (isWetBrush(brush)) {
    [110, 540].forEach((x) => addBand(BLUE, x));
    [270, 770].forEach((x) => addBand(RED, x));
  }
  MARKS.forEach((mark) => addMark(brush, isWetBrush(brush) ? YELLOW : INK, mark));
  return strokes;
}

function drawRow(context: RenderContext, canvas: SkCanvas, font: SkFont, brush: Brush): void {
  const strokes = paintRow(context, brush);
  runJobSync(drawElements(context, canvas, strokes));
  canvas.drawText(brush.name, 12, 20, getSolidPaint(context, BLACK, SkiaBlendMode.SrcOver), font);
  canvas.save();
  canvas.translate(ROW_SIZE.width, 0);
  canvas.clipRect(
    { x: 0, y: 4, width: DETAIL_WIDTH, height: ROW_SIZE.height - 8 },
    ClipOp.Intersect,
    false,
  );
  canvas.translate(DETAIL_WIDTH / 2, ROW_SIZE.height / 2);
  canvas.scale(DETAIL_SCALE, DETAIL_SCALE);
  const edgeOffsetPx = brush.sizeDefaultPx * EDGE_OFFSET_DIAMETERS[brush.geometry];
  canvas.translate(-DETAIL_CENTER.x, edgeOffsetPx - DETAIL_CENTER.y);
  runJobSync(drawElements(context, canvas, strokes));
  canvas.restore();
}

function renderSheet(context: RenderContext, font: SkFont, brushes: readonly Brush[]): Uint8Array {
  const height = ROW_SIZE.height * brushes.length;
  const surface = context.skia.Surface.Make(ROW_SIZE.width + DETAIL_WIDTH, height);
  if (!surface) throw new Error(`Surface.Make returned null for height ${height}`);
  const canvas = surface.getCanvas();
  canvas.clear(Float32Array.from(WHITE));
  for (const brush of brushes) {
    drawRow(context, canvas, font, brush);
    canvas.translate(0, ROW_SIZE.height);
  }
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.WEBP, WEBP_QUALITY);
  image.dispose();
  surface.dispose();
  return bytes;
}

async function writeSamples(): Promise<void> {
  const skia = await loadNodeSkia();
  const context = createRenderContext(skia);
  const fontData = skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(FONT_PATH))));
  const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(fontData) ?? undefined, 16);
  const brushes = listPresetBrushes();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const category of new Set(brushes.map((brush) => brush.category))) {
    const sheet = renderSheet(
      context,
      font,
      brushes.filter((brush) => brush.category === category),
    );
    writeFileSync(`${OUTPUT_DIRECTORY}/${category.toLowerCase().replace(" ", "-")}.webp`, sheet);
  }
}

void writeSamples();
