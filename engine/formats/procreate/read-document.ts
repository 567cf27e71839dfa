import { z } from "zod";

import { checkLimit } from "@/engine/formats/import/import-error";
import { readKeyedArchive } from "@/engine/formats/plist/read-keyed-archive";
import { composeMatrices, IDENTITY_MATRIX, type Matrix } from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";

import { flagSchema, nameSchema, pairSchema } from "./field-schemas";

const DEFAULT_DPI = 132;
const MAX_TILE_SIDE_PX = 512;

const opacitySchema = z.number().min(0).max(1).catch(1);
const bytesSchema = z.instanceof(Uint8Array);
const bitmapSchema = z.object({ UUID: z.string(), hidden: flagSchema });

const layerSchema = bitmapSchema.extend({
  name: nameSchema,
  opacity: opacitySchema,
  locked: flagSchema,
  clipped: flagSchema,
  preserve: flagSchema,
  blend: z.number().catch(0),
  extendedBlend: z.number().optional(),
  mask: bitmapSchema.nullish(),
  text: z.unknown().optional(),
});

const groupSchema = z.object({
  name: nameSchema,
  opacity: opacitySchema,
  isHidden: flagSchema,
  isLocked: flagSchema,
  isClipped: flagSchema,
  children: z.array(z.unknown()),
});

const nodeSchema = z.union([groupSchema, layerSchema]);

const documentSchema = z.object({
  size: pairSchema.transform(([width, height]) => ({ width, height })),
  tileSize: z.int().min(1).max(MAX_TILE_SIDE_PX),
  orientation: z.literal([1, 2, 3, 4]).catch(1),
  flippedHorizontally: flagSchema,
  flippedVertically: flagSchema,
  SilicaDocumentArchiveDPIKey: z.number().min(1).catch(DEFAULT_DPI),
  colorProfile: z.object({ SiColorProfileArchiveICCDataKey: bytesSchema }).nullable().catch(null),
  backgroundColor: bytesSchema.nullable().catch(null),
  backgroundHidden: flagSchema,
  composite: bitmapSchema.nullable().catch(null),
  /** Absent from documents that predate groups. */
  unwrappedLayers: z.array(z.unknown()).nullish(),
  layers: z.array(z.unknown()).catch([]),
});

export type ProcreateLayer = z.infer<typeof layerSchema>;

export interface ProcreateGroup extends Omit<z.infer<typeof groupSchema>, "children"> {
  /** Top first. */
  readonly children: readonly ProcreateNode[];
}

export type ProcreateNode = ProcreateLayer | ProcreateGroup;

export interface ProcreateDocument extends z.infer<typeof documentSchema> {
  /** Top first. */
  readonly nodes: readonly ProcreateNode[];
  readonly displaySize: Size;
  readonly storedToDisplay: Matrix;
}

/** The limits also end the traversal of an archive in which a group contains itself. */
function parseLayerTree(rootValues: readonly unknown[]): ProcreateNode[] {
  let layerCount = 0;

  function parseNode(value: unknown, depth: number): ProcreateNode {
    checkLimit("layerCount", ++layerCount);
    const node = nodeSchema.parse(value);
    if (!("children" in node)) return node;
    checkLimit("nestingDepth", depth + 1);
    return { ...node, children: node.children.map((child) => parseNode(child, depth + 1)) };
  }

  return rootValues.map((value) => parseNode(value, 0));
}

function getOrientationMatrix(orientation: 1 | 2 | 3 | 4, { width, height }: Size): Matrix {
  const matrices: Record<typeof orientation, Matrix> = {
    1: [1, 0, 0, 0, -1, height, 0, 0, 1],
    2: [-1, 0, width, 0, 1, 0, 0, 0, 1],
    3: [0, -1, height, -1, 0, width, 0, 0, 1],
    4: [0, 1, 0, 1, 0, 0, 0, 0, 1],
  };
  return matrices[orientation];
}

/** Parses the bytes of Document.archive. */
export function readProcreateDocument(bytes: Uint8Array): ProcreateDocument {
  const fields = documentSchema.parse(readKeyedArchive(bytes));
  const { size, orientation } = fields;
  const isTransposed = orientation === 3 || orientation === 4;
  const displaySize = isTransposed ? { width: size.height, height: size.width } : size;
  return {
    ...fields,
    nodes: parseLayerTree(fields.unwrappedLayers ?? fields.layers),
    displaySize,
    storedToDisplay: composeMatrices(
      getOrientationMatrix(orientation, size),
      fields.flippedHorizontally ? [-1, 0, displaySize.width, 0, 1, 0, 0, 0, 1] : IDENTITY_MATRIX,
      fields.flippedVertically ? [1, 0, 0, 0, -1, displaySize.height, 0, 0, 1] : IDENTITY_MATRIX,
    ),
  };
}
