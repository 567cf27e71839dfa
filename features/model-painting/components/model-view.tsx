import { type ExpoWebGLRenderingContext, GLView } from "expo-gl";
import { type ReactElement, useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useJobResult } from "@/components/use-job-result";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import type { StoredMesh } from "@/engine/drawing/model/model";
import type { Job } from "@/engine/jobs/job";
import { createModelSurface, type ModelSurface } from "@/engine/tools/model/model-surface";
import { createSurfacePaintTool, createSurfaceTapTool } from "@/engine/tools/model/surface-tools";
import { attachModelScene } from "@/features/model-painting/services/attach-model-scene";
import { getModelViewStore } from "@/features/model-painting/store/model-view-store";
import { useEditor, useEditorScope } from "@/store/editor-store";

import { LoadingIndicator } from "./loading-indicator";

const surfacesByMesh = new WeakMap<StoredMesh, ModelSurface>();

interface ModelViewProps {
  readonly mesh: StoredMesh;
}

function* getModelSurface(mesh: StoredMesh): Job<ModelSurface> {
  const surface = surfacesByMesh.get(mesh) ?? (yield* createModelSurface(decodeMesh(mesh)));
  surfacesByMesh.set(mesh, surface);
  return surface;
}

/** Makes the tools act on the model. Returns false until they can. */
function useSurfaceTools(mesh: StoredMesh): boolean {
  const scope = useEditorScope();
  const surface = useJobResult(useCallback(() => getModelSurface(mesh), [mesh]));

  useEffect(() => {
    if (!surface) return;
    const store = getModelViewStore(scope.editor);
    store.setState({
      createSurfaceTool(tool) {
        const view = { surface, orbit: store.getState().orbit };
        const strokeSource = tool.getStrokeSource?.(scope);
        return strokeSource
          ? createSurfacePaintTool(scope.editor, view, strokeSource)
          : createSurfaceTapTool(scope.editor, view, tool.createTool(scope));
      },
    });
    return () => store.setState({ createSurfaceTool: null });
  }, [scope, surface]);

  return surface !== null;
}

function SceneView({ mesh }: ModelViewProps): ReactElement {
  const editor = useEditor();
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [isPresented, setIsPresented] = useState(false);
  const isReady = useSurfaceTools(mesh) && isPresented;

  useEffect(
    () => (gl ? attachModelScene(editor, gl, mesh, () => setIsPresented(true)) : undefined),
    [editor, gl, mesh],
  );

  return (
    <>
      <GLView onContextCreate={setGl} style={StyleSheet.absoluteFill} />
      {!isReady && <LoadingIndicator />}
    </>
  );
}

/** A GL view cannot resize, and Android destroys its context in the background, so it is remounted. */
export default function ModelView({ mesh }: ModelViewProps): ReactElement | null {
  const { lifecycle } = useEditorScope().services;
  const { width, height } = useWindowDimensions();
  const lifecycleState = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
  return lifecycleState === "background" ? null : (
    <SceneView key={`${width}x${height}`} mesh={mesh} />
  );
}
