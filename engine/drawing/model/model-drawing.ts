import { Box2, BufferAttribute, BufferGeometry, Triangle, Vector2 } from "three";
import { mergeGeometries } from "three/examples/jsm/utils/BufferGeometryUtils.js";

import type { ContentBlob } from "@/engine/content-blob";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import type { Bounds } from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
  transformBounds,
  transformPoint,
} from "@/engine/geometry/matrix";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

import { generateUvs } from "./generate-uvs";
import { encodeMesh, type Mesh, NORMAL_SCALE } from "./mesh";
import { weldCorners } from "./mesh-topology";
import { LIGHT_PRESETS, TEXTURE_SIDE_PX } from "./model";

/** UVs may exceed a repeat of the texture by this much without counting as another repeat. */
const UV_TOLERANCE = 0.02;
const MAX_REPEAT_COUNT = 256;
/** Below this fraction of the texture, UVs are missing or too small to paint. */
const MIN_UV_COVERAGE = 0.01;
const MAX_UV_COVERAGE = 1.01;
const MAX_COLLAPSED_FRACTION = 0.01;

/** The triangles that share one texture, or that have none. */
export interface ModelPart {
  /** Unindexed, with `position`, `normal` and `uv` attributes. v points up. */
  readonly geometry: BufferGeometry;
  readonly texture: ContentBlob | null;
}

interface UvExtent {
  /** The repeats of the texture that the UVs reach, with v pointing down. */
  readonly repeatBounds: Bounds;
  readonly repeatCount: number;
  /** The total area of the triangles in UV space. Above 1, they overlap. */
  readonly coverage: number;
  /** The fraction of the surface that has no area in UV space. */
  readonly collapsedFraction: number;
}

function readUv(geometry: BufferGeometry, corner: number): Vector2 {
  const { uv } = geometry.attributes;
  return new Vector2(uv.getX(corner), 1 - uv.getY(corner));
}

function* measureUvs(geometry: BufferGeometry): Job<UvExtent> {
  const box = new Box2();
  const surfaceTriangle = new Triangle();
  let coverage = 0;
  let surfaceArea = 0;
  let collapsedArea = 0;
  yield* iterateRange(geometry.attributes.uv.count / 3, (triangle) => {
    const [a, b, c] = [0, 1, 2].map((offset) => readUv(geometry, triangle * 3 + offset));
    box.expandByPoint(a).expandByPoint(b).expandByPoint(c);
    const uvArea = Math.abs(b.sub(a).cross(c.sub(a))) / 2;
    const area = surfaceTriangle
      .setFromAttributeAndIndices(
        geometry.attributes.position,
        triangle * 3,
        triangle * 3 + 1,
        triangle * 3 + 2,
      )
      .getArea();
    coverage += uvArea;
    surfaceArea += area;
    if (uvArea === 0) collapsedArea += area;
  });
  const min = box.min.addScalar(UV_TOLERANCE).floor();
  const max = box.max.subScalar(UV_TOLERANCE).ceil().max(min.clone().addScalar(1));
  return {
    repeatBounds: { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y },
    repeatCount: (max.x - min.x) * (max.y - min.y),
    coverage,
    collapsedFraction: collapsedArea / surfaceArea,
  };
}

/** Keeps the UVs that a texture depends on. Replaces others if they are missing, repeat or overlap. */
function* ensurePaintableUvs(part: ModelPart): Job<ModelPart> {
  const { geometry, texture } = part;
  const { coverage, repeatCount, collapsedFraction } = yield* measureUvs(geometry);
  const isUnique =
    repeatCount === 1 &&
    coverage >= MIN_UV_COVERAGE &&
    coverage <= MAX_UV_COVERAGE &&
    collapsedFraction <= MAX_COLLAPSED_FRACTION;
  if (isUnique || (texture && coverage > 0 && repeatCount <= MAX_REPEAT_COUNT)) return part;
  const uvs = yield* generateUvs(geometry.attributes.position.array as Float32Array);
  geometry.setAttribute(
    "uv",
    new BufferAttribute(
      uvs.map((value, index) => (index % 2 ? 1 - value : value)),
      2,
    ),
  );
  return { geometry, texture: null };
}

/** Moves the UVs of `part` into the cell that `unitToCell` describes. Returns the canvas bounds of each repeat. */
function* placeInAtlas({ geometry }: ModelPart, unitToCell: Matrix): Job<Bounds[]> {
  const { minX, minY, maxX, maxY } = (yield* measureUvs(geometry)).repeatBounds;
  const uvToCell = composeMatrices(
    createTranslation(-minX, -minY),
    createScaling(1 / (maxX - minX), 1 / (maxY - minY)),
    unitToCell,
  );
  yield* iterateRange(geometry.attributes.uv.count, (corner) => {
    const { x, y } = transformPoint(uvToCell, readUv(geometry, corner));
    geometry.attributes.uv.setXY(corner, x, y);
  });
  const uvToCanvas = composeMatrices(uvToCell, createScaling(TEXTURE_SIDE_PX));
  const repeats: Bounds[] = [];
  for (let y = minY; y < maxY; y++) {
    for (let x = minX; x < maxX; x++)
      repeats.push(transformBounds(uvToCanvas, { minX: x, minY: y, maxX: x + 1, maxY: y + 1 }));
  }
  return repeats;
}

function* buildMesh(geometry: BufferGeometry): Job<Mesh> {
  geometry.center().computeBoundingSphere();
  const scale = 1 / (geometry.boundingSphere?.radius ?? 0);
  if (!Number.isFinite(scale))
    throw new RangeError(`radius ${1 / scale} of the model is not positive`);
  const { position, normal, uv } = geometry.attributes;
  const getPosition = (corner: number): number[] => [
    position.getX(corner) * scale,
    position.getY(corner) * scale,
    position.getZ(corner) * scale,
  ];
  const getUv = (corner: number): number[] => [uv.getX(corner), uv.getY(corner)];
  const { indexes, vertexCount } = yield* weldCorners(position.count, (corner) => [
    ...getPosition(corner),
    ...getUv(corner),
  ]);
  const mesh = {
    positions: new Float32Array(vertexCount * 3),
    uvs: new Float32Array(vertexCount * 2),
    indexes,
    normals: new Int8Array(indexes.length * 3),
  };
  yield* iterateRange(indexes.length, (corner) => {
    mesh.positions.set(getPosition(corner), indexes[corner] * 3);
    mesh.uvs.set(getUv(corner), indexes[corner] * 2);
    for (let axis = 0; axis < 3; axis++)
      mesh.normals[corner * 3 + axis] = Math.round(
        normal.getComponent(corner, axis) * NORMAL_SCALE,
      );
  });
  return mesh;
}

/** Returns a drawing whose canvas is one texture for all `parts`, which it modifies. */
export function* createModelDrawing(parts: readonly ModelPart[]): Job<Drawing> {
  const columnCount = Math.ceil(Math.sqrt(parts.length));
  const images: ImageElement[] = [];
  for (const [index, sourcePart] of parts.entries()) {
    const part = yield* ensurePaintableUvs(sourcePart);
    const unitToCell = composeMatrices(
      createTranslation(index % columnCount, Math.floor(index / columnCount)),
      createScaling(1 / columnCount),
    );
    const repeats = yield* placeInAtlas(part, unitToCell);
    if (!part.texture) continue;
    for (const localBounds of repeats) {
      images.push({
        kind: "image",
        id: images.length + 1,
        image: part.texture,
        opacity: 1,
        localBounds,
        modifiers: [],
        preservesAlpha: false,
      });
    }
  }
  const mesh = encodeMesh(yield* buildMesh(mergeGeometries(parts.map((part) => part.geometry))));
  const drawing = createDrawing({
    width: TEXTURE_SIDE_PX,
    height: TEXTURE_SIDE_PX,
    dpi: 72,
    colorProfile: "srgb",
  });
  const textureLayers =
    images.length > 0
      ? [createPaintLayer({ id: 2, name: "Texture", elements: createElementList(images) })]
      : [];
  return {
    ...drawing,
    layers: [...textureLayers, ...drawing.layers],
    model: { mesh, lights: LIGHT_PRESETS.slice(0, 2) },
  };
}
