import { clamp } from "@/engine/geometry/scalar";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { Editor } from "@/engine/tools/editor";
import type { Tool } from "@/engine/tools/tool";
import { getModelViewStore } from "@/features/model-painting/store/model-view-store";
import type { EditorScope } from "@/store/editor-store";

const RADIANS_PER_POINT = 0.01;

function createOrbitTool(editor: Editor): Tool {
  const store = getModelViewStore(editor);
  return {
    startGesture(start) {
      const { orbit } = store.getState();
      const radiansPerPixel = RADIANS_PER_POINT * getScreenScale(editor.getViewport());
      return {
        addSamples(samples) {
          const { x, y } = samples[samples.length - 1];
          const yawRad = orbit.yawRad + (x - start.x) * radiansPerPixel;
          const pitchRad = clamp(
            orbit.pitchRad + (y - start.y) * radiansPerPixel,
            -Math.PI / 2,
            Math.PI / 2,
          );
          store.setState({ orbit: { yawRad, pitchRad } });
        },
        finish: () => undefined,
        cancel: () => undefined,
      };
    },
  };
}

/** Returns the tool for a pointer on the model. One that may not paint turns the model. */
export function createModelTool({ editor, uiStore }: EditorScope, canPaint: boolean): Tool {
  const { isOrbiting, createSurfaceTool } = getModelViewStore(editor).getState();
  return canPaint && !isOrbiting && createSurfaceTool
    ? createSurfaceTool(uiStore.getState().tool)
    : createOrbitTool(editor);
}
