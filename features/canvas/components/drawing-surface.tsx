import { Canvas, Picture } from "@shopify/react-native-skia";
import { memo, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useCanvasRenderer } from "@/features/canvas/hooks/use-canvas-renderer";
import {
  type CanvasSurfaces,
  createCanvasSurfaces,
} from "@/features/canvas/services/canvas-surfaces";
import type { Editor } from "@/engine/tools/editor";

import { VectorSurface } from "./vector-surface";

interface RenderStatusProps {
  readonly surfaces: CanvasSurfaces;
  readonly children: ReactNode;
}

function RenderStatus({ surfaces, children }: RenderStatusProps): ReactElement {
  const isSettled = useStore(surfaces.store, (state) => state.isSettled);
  return (
    <View
      testID="drawing-surface"
      aria-busy={!isSettled}
      style={[StyleSheet.absoluteFill, styles.surface]}
    >
      {children}
    </View>
  );
}

interface DrawingSurfaceProps {
  readonly editor: Editor;
}

/** Shows the drawing of `editor`: the raster pass, and the vector pass over it. */
export const DrawingSurface = memo(function DrawingSurface({
  editor,
}: DrawingSurfaceProps): ReactElement {
  const { skia } = editor.renderContext;
  const [surfaces] = useState(() => createCanvasSurfaces(skia));
  useCanvasRenderer(editor, surfaces);
  useEffect(() => surfaces.disposePictures, [surfaces]);

  return (
    <RenderStatus surfaces={surfaces}>
      <Canvas style={styles.canvas}>
        <Picture picture={surfaces.picture} />
      </Canvas>
      <VectorSurface surfaces={surfaces} />
    </RenderStatus>
  );
});

const styles = StyleSheet.create({
  surface: { pointerEvents: "none" },
  canvas: { flex: 1 },
});
