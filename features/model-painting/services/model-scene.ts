import type { ExpoWebGLRenderingContext } from "expo-gl";
import {
  AmbientLight,
  BackSide,
  BufferAttribute,
  BufferGeometry,
  DirectionalLight,
  ExternalTexture,
  FrontSide,
  Matrix4,
  Mesh,
  MeshLambertMaterial,
  Scene,
  SRGBColorSpace,
  WebGLRenderer,
} from "three";

import type { Drawing } from "@/engine/drawing/drawing";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import {
  AMBIENT_INTENSITY,
  MAX_LIGHT_COUNT,
  type Orbit,
  type StoredMesh,
  TEXTURE_SIDE_PX,
} from "@/engine/drawing/model/model";
import {
  createOrbitCamera,
  getLightDirection,
  getPictureMatrix,
} from "@/engine/drawing/model/model-camera";
import { composeMatrices, createScaling, createTranslation } from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import type { TextureOutput } from "@/engine/render/model/texture-renderer";

export interface ModelScene extends Pick<TextureOutput, "uploadRegion"> {
  drawFrame(drawing: Drawing, orbit: Orbit, viewport: Viewport): void;
  dispose(): void;
}

function createRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  // three reads only these members of its canvas, and a phone has no DOM.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  // expo-gl's context also inherits from the WebGL 1 class, which three refuses as its `context` option.
  return new WebGLRenderer({
    canvas: { ...canvas, getContext: () => gl } as unknown as HTMLCanvasElement,
    alpha: true,
  });
}

function createGeometry(storedMesh: StoredMesh): BufferGeometry {
  const { positions, uvs, indexes, normals } = decodeMesh(storedMesh);
  return new BufferGeometry()
    .setAttribute("position", new BufferAttribute(positions, 3))
    .setAttribute("uv", new BufferAttribute(uvs, 2))
    .setIndex(new BufferAttribute(indexes, 1))
    .toNonIndexed()
    .setAttribute("normal", new BufferAttribute(normals, 3, true));
}

/** The texture is managed through GL, because three's partial uploads need pixel-store parameters that expo-gl lacks. */
function createTexture(gl: ExpoWebGLRenderingContext, renderer: WebGLRenderer): WebGLTexture {
  const texture = gl.createTexture();
  renderer.state.bindTexture(gl.TEXTURE_2D, texture);
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.SRGB8_ALPHA8, TEXTURE_SIDE_PX, TEXTURE_SIDE_PX);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}

/** Maps the camera's picture to clip space as `viewport` shows it. */
function getViewportProjection(drawing: Drawing, viewport: Viewport): Matrix4 {
  const { width, height } = viewport.screenSize;
  const [a, b, c, d, e, f] = composeMatrices(
    getPictureMatrix(drawing),
    getCanvasToScreenMatrix(viewport),
    createScaling(2 / width, -2 / height),
    createTranslation(-1, 1),
  );
  return new Matrix4(a, b, 0, c, d, e, 0, f, 0, 0, 1, 0, 0, 0, 0, 1);
}

export function createModelScene(
  gl: ExpoWebGLRenderingContext,
  storedMesh: StoredMesh,
): ModelScene {
  const renderer = createRenderer(gl);
  const texture = createTexture(gl, renderer);
  const geometry = createGeometry(storedMesh);
  const map = new ExternalTexture(texture);
  const [front, back] = [FrontSide, BackSide].map(
    (side) =>
      new Mesh(
        geometry,
        new MeshLambertMaterial({ map, side, polygonOffsetFactor: 1, polygonOffsetUnits: 4 }),
      ),
  );
  // A constant count of lights keeps three from compiling another shader when one is added.
  const sceneLights = Array.from({ length: MAX_LIGHT_COUNT }, () => new DirectionalLight());
  // three divides diffuse light by π.
  const scene = new Scene().add(
    front,
    back,
    new AmbientLight("white", AMBIENT_INTENSITY * Math.PI),
    ...sceneLights,
  );

  return {
    uploadRegion({ width, height, pixels }, { x, y }) {
      renderer.state.activeTexture(gl.TEXTURE0);
      renderer.state.bindTexture(gl.TEXTURE_2D, texture);
      gl.texSubImage2D(gl.TEXTURE_2D, 0, x, y, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    },

    drawFrame(drawing, orbit, viewport) {
      const camera = createOrbitCamera(orbit);
      sceneLights.forEach((sceneLight, index) => {
        const light = drawing.model?.lights.at(index);
        sceneLight.intensity = (light?.intensity ?? 0) * Math.PI;
        if (!light) return;
        sceneLight.color.setRGB(light.color[0], light.color[1], light.color[2], SRGBColorSpace);
        // A flipped view reverses the winding of the triangles, and three then reverses their normals.
        sceneLight.position
          .copy(getLightDirection(light, camera))
          .multiplyScalar(viewport.flipped ? -1 : 1);
      });
      // Of two faces in one place, the one that faces the viewer must win the depth test.
      front.material.polygonOffset = viewport.flipped;
      back.material.polygonOffset = !viewport.flipped;
      camera.projectionMatrix.premultiply(getViewportProjection(drawing, viewport));
      renderer.render(scene, camera);
      gl.endFrameEXP();
    },

    dispose() {
      gl.deleteTexture(texture);
      for (const resource of [geometry, front.material, back.material, renderer])
        resource.dispose();
    },
  };
}
