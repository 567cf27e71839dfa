import JSZip from "jszip";

import type { Drawing } from "@/engine/drawing/drawing";
import { decodeMesh, type Mesh, NORMAL_SCALE } from "@/engine/drawing/model/mesh";
import type { Model3D } from "@/engine/drawing/model/model";
import { iterateRange } from "@/engine/jobs/iterate-range";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { encodePng } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";

const MTL_TEXT = "newmtl painted\nKd 1 1 1\nmap_Kd texture.png\n";

function formatNumbers(values: Iterable<number>): string {
  return Array.from(values, (value) => Number(value.toFixed(6))).join(" ");
}

function* formatObj({ positions, uvs, indexes, normals }: Mesh): Job<string> {
  const lines = ["mtllib model.mtl", "usemtl painted"];
  yield* iterateRange(positions.length / 3, (vertex) => {
    lines.push(
      `v ${formatNumbers(positions.subarray(vertex * 3, vertex * 3 + 3))}`,
      `vt ${formatNumbers([uvs[vertex * 2], 1 - uvs[vertex * 2 + 1]])}`,
    );
  });
  yield* iterateRange(indexes.length, (corner) => {
    lines.push(
      `vn ${formatNumbers([0, 1, 2].map((axis) => normals[corner * 3 + axis] / NORMAL_SCALE))}`,
    );
  });
  const formatCorner = (corner: number): string =>
    `${indexes[corner] + 1}/${indexes[corner] + 1}/${corner + 1}`;
  yield* iterateRange(indexes.length / 3, (triangle) => {
    lines.push(`f ${[0, 1, 2].map((offset) => formatCorner(triangle * 3 + offset)).join(" ")}`);
  });
  return `${lines.join("\n")}\n`;
}

/** Returns a ZIP file with model.obj, model.mtl and texture.png. */
export function* encodeModelArchive(
  context: RenderContext,
  drawing: Drawing,
  model: Model3D,
): Job<Uint8Array> {
  const archive = new JSZip()
    .file("model.obj", yield* formatObj(decodeMesh(model.mesh)))
    .file("model.mtl", MTL_TEXT)
    .file(
      "texture.png",
      encodePng(context.skia, yield* renderRegion(context, drawing, { colorProfile: "srgb" })),
    );
  return yield* awaitPromise(archive.generateAsync({ type: "uint8array" }));
}
