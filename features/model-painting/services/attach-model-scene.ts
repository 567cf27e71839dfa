import type { ExpoWebGLRenderingContext } from "expo-gl";

import type { StoredMesh } from "@/engine/drawing/model/model";
import { createTextureRenderer } from "@/engine/render/model/texture-renderer";
import { getCanvasInput } from "@/engine/tools/attach-renderer";
import type { Editor } from "@/engine/tools/editor";
import { getModelViewStore } from "@/features/model-painting/store/model-view-store";

import { createModelScene } from "./model-scene";

/** Shows the model of `editor` in `gl` until the returned function is called. */
export function attachModelScene(
  editor: Editor,
  gl: ExpoWebGLRenderingContext,
  mesh: StoredMesh,
  onPresented: () => void,
): () => void {
  const store = getModelViewStore(editor);
  const scene = createModelScene(gl, mesh);
  let hasTexture = false;
  let frameId: number | null = null;

  function requestFrame(): void {
    if (!hasTexture) return;
    frameId ??= requestAnimationFrame(() => {
      frameId = null;
      scene.drawFrame(editor.getCanvasDrawing(), store.getState().orbit, editor.getViewport());
    });
  }

  const textureRenderer = createTextureRenderer(editor.renderContext, editor.scheduler, {
    uploadRegion: scene.uploadRegion,
    presentTexture() {
      if (!hasTexture) onPresented();
      hasTexture = true;
      requestFrame();
    },
  });

  function updateScene(): void {
    textureRenderer.setInput(getCanvasInput(editor));
    requestFrame();
  }

  const unsubscribers = [
    editor.documentStore.subscribe(updateScene),
    editor.viewStore.subscribe(updateScene),
    store.subscribe(requestFrame),
  ];
  updateScene();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    if (frameId !== null) cancelAnimationFrame(frameId);
    textureRenderer.dispose();
    scene.dispose();
  };
}
