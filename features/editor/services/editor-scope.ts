import { Dimensions } from "react-native";

import type { PaintRefusal } from "@/engine/drawing/paint-target";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { createFittedViewport } from "@/engine/geometry/viewport-navigation";
import { createEditor } from "@/engine/tools/editor";
import { BRUSH_TOOL } from "@/features/brushes";
import { addSnapshotLossPrompt } from "@/features/history";
import type { Services } from "@/services/services";
import { createEditorUiStore, type EditorScope } from "@/store/editor-store";
import { getNoticeStore, type Notice } from "@/store/notice-store";

import { listEditorActions } from "./editor-actions";

function describePaintRefusal({ reason, layerName }: PaintRefusal): Notice {
  switch (reason) {
    case "hidden":
      return { title: `“${layerName}” is hidden`, message: "Show it in Layers to draw here." };
    case "locked":
      return { title: `“${layerName}” is locked`, message: "Unlock it in Layers to draw here." };
    case "notPaintable":
      return {
        title: `“${layerName}” can’t hold paint`,
        message: "Choose a paint layer or a mask in Layers.",
      };
    case "maskDisabled":
      return {
        title: `The mask of “${layerName}” is off`,
        message: "Turn it on in Layers to paint it.",
      };
  }
}

export function createEditorScope(
  services: Services,
  session: DrawingSession,
  drawingName: string,
): EditorScope {
  const { width, height, scale } = Dimensions.get("window");
  const editor = createEditor({
    session: addSnapshotLossPrompt(services, session),
    renderContext: services.renderContext,
    scheduler: services.scheduler,
    viewport: createFittedViewport(session.getState().drawing, { width, height }, scale),
    onPaintRefused: (refusal) =>
      getNoticeStore(services).getState().showNotice(describePaintRefusal(refusal)),
  });
  return {
    services,
    editor,
    uiStore: createEditorUiStore(BRUSH_TOOL),
    actions: listEditorActions(session.getState().drawing),
    drawingName,
  };
}
