import { createContentBlob } from "@/engine/content-blob";
import { memoizeByIdentity } from "@/engine/memoize";

import type { StoredMesh } from "./model";

export const NORMAL_SCALE = 127;

/** See `StoredMesh`. */
export interface Mesh {
  readonly positions: Float32Array;
  readonly uvs: Float32Array;
  readonly indexes: Uint32Array;
  readonly normals: Int8Array;
}

export const decodeMesh = memoizeByIdentity(
  ({ positions, uvs, indexes, normals }: StoredMesh): Mesh => ({
    positions: new Float32Array(positions.bytes.slice().buffer),
    uvs: new Float32Array(uvs.bytes.slice().buffer),
    indexes: new Uint32Array(indexes.bytes.slice().buffer),
    normals: new Int8Array(normals.bytes.slice().buffer),
  }),
);

export function encodeMesh({ positions, uvs, indexes, normals }: Mesh): StoredMesh {
  return {
    positions: createContentBlob(new Uint8Array(positions.buffer)),
    uvs: createContentBlob(new Uint8Array(uvs.buffer)),
    indexes: createContentBlob(new Uint8Array(indexes.buffer)),
    normals: createContentBlob(new Uint8Array(normals.buffer)),
  };
}
