import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { computeDistance } from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import { listGuideHandles, moveGuideHandle } from "@/engine/tools/guides/guide-geometry";
import type { Tool } from "@/engine/tools/tool";
import { GuideControls } from "@/features/guides/components/guide-controls";
import { getGuideDraftStore, getVisibleGuides } from "@/features/guides/store/guide-draft-store";
import type { EditorScope, ToolDefinition } from "@/store/editor-store";

function createHandleTool({ editor }: EditorScope): Tool {
  const store = getGuideDraftStore(editor);
  return {
    startGesture(start) {
      const guides = getVisibleGuides(editor);
      const handles = listGuideHandles(guides);
      const distances = handles.map(
        (handle) => computeDistance(handle, start) * getScreenScale(editor.getLayerViewport()),
      );
      const minDistance = Math.min(...distances);
      if (minDistance > MIN_TOUCH_TARGET_SIZE) return null;
      const heldHandleIndex = distances.indexOf(minDistance);
      const handle = handles[heldHandleIndex];
      store.setState({ heldHandleIndex });

      return {
        addSamples(samples) {
          const { x, y } = samples[samples.length - 1];
          store.setState({
            draft: moveGuideHandle(guides, heldHandleIndex, {
              x: handle.x + x - start.x,
              y: handle.y + y - start.y,
            }),
          });
        },
        finish: () => store.setState({ heldHandleIndex: null }),
        cancel: () => store.setState({ draft: guides, heldHandleIndex: null }),
      };
    },
  };
}

export const GUIDES_TOOL: ToolDefinition = {
  label: "Perspective",
  icon: "material:perspective-less",
  createTool: createHandleTool,
  ModeControls: GuideControls,
};
