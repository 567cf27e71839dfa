import { z } from "zod";

import { getTexture, type TextureName } from "@/engine/brush/presets/textures";
import { readEncodedPixels } from "@/engine/formats/image/read-encoded-pixels";
import {
  type BrushSettings,
  collectBrushes,
  type ConvertedBrush,
  convertGrainImage,
  convertTipImage,
} from "@/engine/formats/import/brush-import";
import type {
  ImportContext,
  ImportedBrushes,
  ImportSource,
} from "@/engine/formats/import/importer";
import { isBinaryPlist, readBinaryPlist } from "@/engine/formats/plist/read-binary-plist";
import { readKeyedArchive } from "@/engine/formats/plist/read-keyed-archive";
import type { ZipArchive } from "@/engine/formats/zip/read-zip";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import type { PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";

import {
  convertBrushSettings,
  type ProcreateBrush,
  procreateBrushSchema,
} from "./import-brush-settings";

const SETTINGS_FILE_NAME = "Brush.archive";
const SET_INDEX_PATH = "brushset.plist";
/** Reset/ holds the original settings, and Sub01/ the second half of a dual brush. */
const AUXILIARY_DIRECTORY_PATTERN = /(^|\/)(Reset|Sub\d+)\//;
const MAX_GRAIN_REPEAT_WIDTH_PX = 400;
/** At full depth, a substitute grain would hide most of the stroke. */
const SUBSTITUTE_GRAIN_DEPTH = 0.7;
const SQUARE_TIP: PixelImage = { width: 1, height: 1, pixels: Uint8Array.of(255, 255, 255, 255) };

/** Substitutes for the images that ship inside Procreate, by file name. */
const TIP_SUBSTITUTES: readonly [RegExp, BrushSettings][] = [
  [/soft|air/i, { hardness: 0 }],
  [/oval|flat|chisel/i, { roundness: 0.5 }],
];
const GRAIN_SUBSTITUTES: readonly [RegExp, TextureName][] = [
  [/canvas|linen/i, "canvas"],
  [/wash|water/i, "coldPress"],
  [/sketch|pencil/i, "smoothPaper"],
];

function isBundledImage(path: string | null): path is string {
  return path !== null && !path.includes("Blank");
}

function* convertTip(
  context: RenderContext,
  brush: ProcreateBrush,
  image: PixelImage | null,
): Job<BrushSettings> {
  const { bundledShapePath, shapeInverted } = brush;
  if (image) return yield* convertTipImage(context, image, { isInverted: shapeInverted });
  if (!isBundledImage(bundledShapePath)) return yield* convertTipImage(context, SQUARE_TIP, {});
  return TIP_SUBSTITUTES.find(([pattern]) => pattern.test(bundledShapePath))?.[1] ?? {};
}

function* convertGrain(
  context: RenderContext,
  brush: ProcreateBrush,
  image: PixelImage | null,
): Job<BrushSettings> {
  const { bundledGrainPath, grainDepth, textureScale, textureInverted: isInverted } = brush;
  if (image) {
    const repeatWidthPx = Math.min(image.width, MAX_GRAIN_REPEAT_WIDTH_PX) * textureScale;
    return {
      ...(yield* convertGrainImage(context, image, repeatWidthPx, { isInverted })),
      grainDepth,
    };
  }
  if (!isBundledImage(bundledGrainPath)) return {};
  const substitute = GRAIN_SUBSTITUTES.find(([pattern]) => pattern.test(bundledGrainPath));
  return {
    grainImage: getTexture(substitute?.[1] ?? "roughPaper"),
    grainDepth: grainDepth * SUBSTITUTE_GRAIN_DEPTH,
  };
}

/** `directory` is empty or ends with a slash. */
function* convertBrush(
  context: RenderContext,
  { archive, baseName }: ImportSource,
  directory: string,
): Job<ConvertedBrush> {
  function* readImage(fileName: string): Job<PixelImage | null> {
    if (!archive.paths.includes(directory + fileName)) return null;
    return readEncodedPixels(context.skia, yield* archive.readEntry(directory + fileName));
  }

  const bytes = yield* archive.readEntry(directory + SETTINGS_FILE_NAME);
  const brush = procreateBrushSchema.parse(readKeyedArchive(bytes));
  const tip = yield* readImage("Shape.png");
  const grain = yield* readImage("Grain.png");
  const changeDescriptions: string[] = [];
  if (!tip && isBundledImage(brush.bundledShapePath)) {
    changeDescriptions.push("Its tip isn’t in the file, so it uses one of Filbert’s.");
  }
  if (!grain && isBundledImage(brush.bundledGrainPath)) {
    changeDescriptions.push("Its grain isn’t in the file, so it uses one of Filbert’s.");
  }
  if (archive.paths.includes(`${directory}Sub01/${SETTINGS_FILE_NAME}`)) {
    changeDescriptions.push("Its second brush was left out.");
  }
  if (brush.dynamicsMix > 0) changeDescriptions.push("Wet mix was left out.");
  const settings = {
    ...convertBrushSettings(brush),
    ...(yield* convertTip(context, brush, tip)),
    ...(yield* convertGrain(context, brush, grain)),
    name: brush.name ?? baseName,
    spacing: Math.sqrt(Math.max(0, brush.plotSpacing)),
    scatter: brush.plotJitter,
  };
  return { settings, changeDescriptions };
}

/** Returns the strings of the index, among which the brush directories appear in order. */
function readSetIndex(bytes: Uint8Array): string[] {
  if (isBinaryPlist(bytes)) {
    return z.object({ brushes: z.array(z.string()) }).parse(readBinaryPlist(bytes)).brushes;
  }
  const matches = new TextDecoder().decode(bytes).matchAll(/<string>([^<]*)<\/string>/g);
  return Array.from(matches, (match) => match[1]);
}

function* listBrushDirectories(archive: ZipArchive): Job<string[]> {
  const hasIndex = archive.paths.includes(SET_INDEX_PATH);
  const orderedNames = hasIndex ? readSetIndex(yield* archive.readEntry(SET_INDEX_PATH)) : [];
  const getOrder = (directory: string): number => orderedNames.indexOf(directory.slice(0, -1));
  return archive.paths
    .filter((path) => path.endsWith(SETTINGS_FILE_NAME) && !AUXILIARY_DIRECTORY_PATTERN.test(path))
    .map((path) => path.slice(0, -SETTINGS_FILE_NAME.length))
    .sort((first, second) => getOrder(first) - getOrder(second));
}

/** Imports a .brush or a .brushset file. */
export function* importProcreateBrushes(
  source: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedBrushes> {
  const directories = yield* listBrushDirectories(source.archive);
  const brushes = yield* mapJob(directories, (directory) =>
    convertBrush(renderContext, source, directory),
  );
  return collectBrushes(source.baseName, brushes);
}
