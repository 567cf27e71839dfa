import { BufferAttribute, BufferGeometry, type Material, Mesh, type Object3D } from "three";
import { mergeGeometries, toCreasedNormals } from "three/examples/jsm/utils/BufferGeometryUtils.js";

import type { ContentBlob } from "@/engine/content-blob";
import type { ModelPart } from "@/engine/drawing/model/model-drawing";
import { checkLimit } from "@/engine/formats/import/import-error";

/** `toCreasedNormals` merges vertices within 0.01 units, so the model is scaled up to this radius for it. */
const CREASING_RADIUS = 1000;
const CREASE_ANGLE_RAD = Math.PI / 4;

function addCreasedNormals(geometry: BufferGeometry): void {
  geometry.computeBoundingSphere();
  const scale = CREASING_RADIUS / (geometry.boundingSphere?.radius || 1);
  geometry.setAttribute(
    "normal",
    toCreasedNormals(geometry.clone().scale(scale, scale, scale), CREASE_ANGLE_RAD).attributes
      .normal,
  );
}

/** Swaps the first and last corner of each triangle of the unindexed `geometry`. */
function reverseWinding(geometry: BufferGeometry): BufferGeometry {
  const indexes = Array.from(
    { length: geometry.attributes.position.count },
    (_, corner) => corner + 2 - 2 * (corner % 3),
  );
  return geometry.setIndex(indexes).toNonIndexed();
}

/** Returns the geometry of `mesh` in world coordinates, unindexed, with normals and UVs. */
function readGeometry(mesh: Mesh): BufferGeometry {
  const geometry = mesh.geometry.index ? mesh.geometry.toNonIndexed() : mesh.geometry.clone();
  const { position, normal, uv } = geometry.attributes;
  if (!position.array.every(Number.isFinite))
    throw new RangeError(`mesh "${mesh.name}" has a position that is not finite`);
  if (normal?.count !== position.count || !normal.array.every(Number.isFinite))
    addCreasedNormals(geometry);
  if (uv?.count !== position.count)
    geometry.setAttribute("uv", new BufferAttribute(new Float32Array(position.count * 2), 2));
  geometry.applyMatrix4(mesh.matrixWorld);
  // A mirroring matrix turns front faces into back faces, whose normals the lighting negates.
  return mesh.matrixWorld.determinant() < 0 ? reverseWinding(geometry) : geometry;
}

function sliceGeometry(geometry: BufferGeometry, start: number, count: number): BufferGeometry {
  const slice = new BufferGeometry();
  for (const name of ["position", "normal", "uv"]) {
    const { array, itemSize } = geometry.attributes[name];
    slice.setAttribute(
      name,
      new BufferAttribute(
        Float32Array.from(array.subarray(start * itemSize, (start + count) * itemSize)),
        itemSize,
      ),
    );
  }
  return slice;
}

/** Returns one part for each texture that the meshes under `root` use, and one for all untextured triangles. */
export function readParts(
  root: Object3D,
  findTexture: (material: Material) => ContentBlob | null,
): ModelPart[] {
  const meshes: Mesh[] = [];
  root.updateMatrixWorld(true);
  root.traverse((object) => {
    if (object instanceof Mesh && object.geometry.attributes.position?.count > 0)
      meshes.push(object);
  });
  const cornerCount = meshes.reduce(
    (count, { geometry }) => count + (geometry.index ?? geometry.attributes.position).count,
    0,
  );
  if (cornerCount === 0) throw new RangeError("root has no triangles");
  checkLimit("triangleCount", cornerCount / 3);

  const geometriesByTexture = new Map<ContentBlob | null, BufferGeometry[]>();
  for (const mesh of meshes) {
    const geometry = readGeometry(mesh);
    const materials = [mesh.material].flat();
    const groups =
      materials.length > 1 ? geometry.groups : [{ start: 0, count: Infinity, materialIndex: 0 }];
    for (const { start, count, materialIndex = 0 } of groups) {
      const texture = findTexture(materials[materialIndex]);
      geometriesByTexture.set(texture, [
        ...(geometriesByTexture.get(texture) ?? []),
        sliceGeometry(geometry, start, count),
      ]);
    }
  }
  return Array.from(geometriesByTexture, ([texture, geometries]) => ({
    texture,
    geometry: mergeGeometries(geometries),
  }));
}
