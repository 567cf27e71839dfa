import {
  containsBounds,
  expandBounds,
  hasOverlap,
  intersectBounds,
  isEmptyBounds,
  roundBoundsOutward,
} from "@/engine/geometry/bounds";
import {
  composeMatrices,
  computeDeterminant,
  createScaling,
  transformBounds,
} from "@/engine/geometry/matrix";
import type { Job } from "@/engine/jobs/job";
import { BLUR_EXTENT_SIGMAS, getSceneBounds } from "@/engine/render/scene/scene-bounds";
import { diffScenes } from "@/engine/render/scene/scene-diff";
import type { SceneNode, SceneNodeOfKind } from "@/engine/render/scene/scene-node";
import { createProgramShader } from "@/engine/render/shaders/shader-program";
import { ClipOp, FilterMode } from "@/engine/render/skia-api";

import { type RenderedScene, updateCachedTile } from "./cached-tile";
import { createBlurredPainter, createNodePainter, createTransformedPainter } from "./node-painters";
import { prepareElements } from "./prepare-elements";
import {
  createRasterPainter,
  createSkiaRect,
  fillWithShader,
  type Painter,
  type Raster,
} from "./raster";
import {
  ANTIALIAS_MARGIN_PX,
  createRegion,
  type RasterPass,
  type RasterTarget,
  type Region,
} from "./raster-pass";
import { listGridTiles, splitIntoTiles } from "./tile-grid";

// A node is rasterized in two phases, so that one surface suffices. Preparing it captures every
// input that must be read back as an image. The resulting painter then only issues canvas commands.

/** A larger blur is computed at a lower resolution, which bounds its padding at any zoom. */
const MAX_BLUR_SIGMA_PX = 16;

const paintNothing: Painter = function* () {};

function isVisible(node: SceneNode, region: Region): boolean {
  return hasOverlap(getSceneBounds(node), region.canvasBounds);
}

function* capturePrepared<Output extends Raster>(
  pass: RasterPass<Output>,
  region: Region,
  preparePainter: (innerPass: RasterPass) => Job<Painter>,
): Job<Output> {
  const innerPass: RasterPass = { ...pass, temporaryRasters: [] };
  try {
    const painter = yield* preparePainter(innerPass);
    yield;
    return yield* pass.capturePainter(region.pixelBounds, painter);
  } finally {
    innerPass.temporaryRasters.forEach((raster) => raster.dispose());
  }
}

/** Captures `node` in a `region` that fits the surface, and adds the raster to `owner`. */
function* captureNode(
  pass: RasterPass,
  node: SceneNode,
  region: Region,
  owner: Raster[],
): Job<Raster> {
  const raster = yield* capturePrepared(pass, region, (innerPass) =>
    prepareNode(innerPass, node, region),
  );
  owner.push(raster);
  return raster;
}

/** Prepares a `region` of any size as one painter for each part that fits the surface. */
function* prepareParts(region: Region, preparePart: (part: Region) => Job<Painter>): Job<Painter> {
  const painters: Painter[] = [];
  for (const pixelBounds of splitIntoTiles(region.pixelBounds)) {
    painters.push(yield* preparePart(createRegion(region.canvasToPixel, pixelBounds)));
  }
  return function* (canvas) {
    for (const painter of painters) yield* painter(canvas);
  };
}

function prepareShader(
  pass: RasterPass,
  { program, children }: SceneNodeOfKind<"shader">,
  region: Region,
): Job<Painter> {
  const { context } = pass;
  return prepareParts(region, function* (part) {
    const isIdentity = program.isBlend && !isVisible(children[1], part);
    const inputs: Raster[] = [];
    for (const child of isIdentity ? children.slice(0, 1) : children) {
      inputs.push(yield* captureNode(pass, child, part, pass.temporaryRasters));
    }
    if (isIdentity) return createRasterPainter(inputs);
    return function* (canvas) {
      const inputShaders = inputs.map((input) => input.createShader());
      const shader = createProgramShader(context, program, inputShaders, part.canvasToPixel);
      fillWithShader(context.skia, canvas, part.pixelBounds, shader);
    };
  });
}

function* prepareBlur(
  pass: RasterPass,
  node: SceneNodeOfKind<"blur">,
  region: Region,
): Job<Painter> {
  const { skia } = pass.context;
  const { canvasToPixel, pixelBounds } = region;
  const sigmaPx = node.sigmaPx * Math.sqrt(Math.abs(computeDeterminant(canvasToPixel)));
  if (sigmaPx <= MAX_BLUR_SIGMA_PX) {
    const paddedBounds = expandBounds(pixelBounds, Math.ceil(sigmaPx * BLUR_EXTENT_SIGMAS));
    const painter = yield* prepareNode(
      pass,
      node.children[0],
      createRegion(canvasToPixel, paddedBounds),
    );
    return createBlurredPainter(skia, sigmaPx, painter);
  }

  // A power of two puts the reduced pixels of adjacent tiles on one grid, so no seam appears.
  const factor = 2 ** Math.ceil(Math.log2(sigmaPx / MAX_BLUR_SIGMA_PX));
  const reduction = createScaling(1 / factor);
  return yield* prepareParts(region, function* (part) {
    const reducedBounds = transformBounds(reduction, part.pixelBounds);
    const reducedRegion = createRegion(
      composeMatrices(canvasToPixel, reduction),
      roundBoundsOutward(expandBounds(reducedBounds, 1)),
    );
    const raster = yield* captureNode(pass, node, reducedRegion, pass.temporaryRasters);
    return createTransformedPainter(createScaling(factor), function* (canvas) {
      fillWithShader(skia, canvas, reducedBounds, raster.createShader(FilterMode.Linear));
    });
  });
}

function* prepareShared(pass: RasterPass, node: SceneNode, region: Region): Job<Painter> {
  const { canvasToPixel, pixelBounds } = region;
  const capture = pass.sharedCaptures.find(
    (candidate) =>
      candidate.node === node &&
      candidate.region.canvasToPixel.every((value, index) => value === canvasToPixel[index]) &&
      containsBounds(candidate.region.pixelBounds, pixelBounds),
  );
  if (capture) return createRasterPainter(capture.rasters);

  const rasters: Raster[] = [];
  pass.sharedCaptures.push({ node, region, rasters });
  for (const partBounds of splitIntoTiles(pixelBounds)) {
    yield* captureNode(pass, node.children[0], createRegion(canvasToPixel, partBounds), rasters);
  }
  return createRasterPainter(rasters);
}

/** Prepares `scene` by drawing only its difference from `previous`. */
function* prepareUpdate(
  pass: RasterPass,
  scene: SceneNode,
  region: Region,
  previous: RenderedScene | null,
): Job<Painter> {
  if (!previous) return yield* prepareNode(pass, scene, region);
  const { skia } = pass.context;
  const { dirtyBounds, appendedNode } = diffScenes(previous.scene, scene);
  const projectedBounds = transformBounds(
    region.canvasToPixel,
    intersectBounds(dirtyBounds, region.canvasBounds),
  );
  const pixelBounds = intersectBounds(
    roundBoundsOutward(expandBounds(projectedBounds, ANTIALIAS_MARGIN_PX)),
    region.pixelBounds,
  );
  const paintPrevious = createRasterPainter([previous.raster]);
  if (isEmptyBounds(pixelBounds)) return paintPrevious;

  const paintChange = yield* prepareNode(
    pass,
    appendedNode ?? scene,
    createRegion(region.canvasToPixel, pixelBounds),
  );
  return function* (canvas) {
    yield* paintPrevious(canvas);
    canvas.clipRect(createSkiaRect(skia, pixelBounds), ClipOp.Intersect, false);
    if (!appendedNode) canvas.clear(new Float32Array(4));
    yield* paintChange(canvas);
  };
}

function* prepareCache(
  pass: RasterPass,
  node: SceneNodeOfKind<"cache">,
  region: Region,
): Job<Painter> {
  const [scene] = node.children;
  if (!pass.tileCache) return yield* prepareNode(pass, scene, region);

  const rasters: Raster[] = [];
  for (const tileBounds of listGridTiles(region.pixelBounds, pass.tileSize)) {
    const tile = createRegion(region.canvasToPixel, tileBounds);
    if (!isVisible(scene, tile)) continue;
    const raster = yield* updateCachedTile(pass.tileCache, node, tile, (base) =>
      capturePrepared(pass, tile, (innerPass) => prepareUpdate(innerPass, scene, tile, base)),
    );
    rasters.push(raster);
  }
  return createRasterPainter(rasters);
}

function* prepareNode(pass: RasterPass, node: SceneNode, region: Region): Job<Painter> {
  if (!isVisible(node, region)) return paintNothing;
  switch (node.kind) {
    case "elements":
      return yield* prepareElements(pass, node.elements, region);
    case "shader":
      return yield* prepareShader(pass, node, region);
    case "blur":
      return yield* prepareBlur(pass, node, region);
    case "transform": {
      const layerToPixel = composeMatrices(node.matrix, region.canvasToPixel);
      return yield* prepareNode(
        pass,
        node.children[0],
        createRegion(layerToPixel, region.pixelBounds),
      );
    }
    case "shared":
      return yield* prepareShared(pass, node, region);
    case "cache":
      return yield* prepareCache(pass, node, region);
    default: {
      const childPainters: Painter[] = [];
      for (const child of node.children)
        childPainters.push(yield* prepareNode(pass, child, region));
      return createNodePainter(pass.context, node, region, childPainters);
    }
  }
}

/**
 * Rasterizes `scene` in a `region` that fits the surface. The caller owns the result. With
 * `previous`, which must cover `region`, only the difference is drawn.
 */
export function* rasterizeScene<Output extends Raster>(
  target: RasterTarget<Output>,
  scene: SceneNode,
  region: Region,
  previous: RenderedScene | null = null,
): Job<Output> {
  const pass: RasterPass<Output> = { ...target, sharedCaptures: [], temporaryRasters: [] };
  try {
    return yield* capturePrepared(pass, region, (innerPass) =>
      prepareUpdate(innerPass, scene, region, previous),
    );
  } finally {
    pass.sharedCaptures.flatMap((capture) => capture.rasters).forEach((raster) => raster.dispose());
    target.tileCache?.trim();
  }
}
