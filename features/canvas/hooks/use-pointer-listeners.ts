import { useEffect, useMemo } from "react";

import type { Point } from "@/engine/geometry/point";
import { panViewport, zoomViewport } from "@/engine/geometry/viewport-navigation";
import { createPointerRouter, type PointerRouter } from "@/engine/tools/input/pointer-router";
import type { Tool, ToolGesture } from "@/engine/tools/tool";
import type { PointerListeners } from "@/features/canvas/components/pointer-surface";
import { type EditorScope, useEditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";
import { canFingerDraw, getSettingsStore } from "@/store/settings-store";

/** Opens a menu at `screenPoint`. The returned gesture follows the pointer, in screen coordinates. */
export type MenuOpener = (scope: EditorScope, screenPoint: Point) => ToolGesture;

/** Replaces the selected tool for every pointer. `canPaint` is false for a finger that may not draw. */
export type ToolOverride = (scope: EditorScope, canPaint: boolean) => Tool;

function recordStylusDetection({ services }: EditorScope): void {
  const settingsStore = getSettingsStore(services);
  const { hasDetectedStylus, fingerDrawing } = settingsStore.getState();
  if (hasDetectedStylus) return;
  settingsStore.setState({ hasDetectedStylus: true });
  if (fingerDrawing !== "automatic") return;
  getNoticeStore(services)
    .getState()
    .showNotice({
      title: "Pen detected",
      message: "Fingers now only move the canvas.",
      action: {
        label: "Turn Off",
        onPress: () => settingsStore.setState({ fingerDrawing: "always" }),
      },
    });
}

function createRouter(
  scope: EditorScope,
  openMenu: MenuOpener,
  overrideTool?: ToolOverride,
): PointerRouter {
  const { editor, services, uiStore } = scope;
  return createPointerRouter(editor, {
    getTool: (pointerType) =>
      overrideTool?.(
        scope,
        pointerType !== "touch" || canFingerDraw(getSettingsStore(services).getState()),
      ) ?? uiStore.getState().tool.createTool(scope),
    // A mode makes no mark by itself, so a finger can always operate it.
    isFingerDrawingEnabled: () =>
      overrideTool !== undefined ||
      uiStore.getState().tool.ModeControls !== undefined ||
      canFingerDraw(getSettingsStore(services).getState()),
    startLongPress: (screenPoint) =>
      uiStore.getState().tool.allowsQuickMenu ? openMenu(scope, screenPoint) : null,
  });
}

export function usePointerListeners(
  openMenu: MenuOpener,
  overrideTool?: ToolOverride,
): PointerListeners {
  const scope = useEditorScope();
  const router = useMemo(
    () => createRouter(scope, openMenu, overrideTool),
    [scope, openMenu, overrideTool],
  );

  useEffect(() => {
    // A gesture refers to the layers it started on, which an undo by button or key may remove.
    const unsubscribe = scope.editor.documentStore.subscribe((state, previous) => {
      if (state.drawing !== previous.drawing && state.stepCount === previous.stepCount)
        router.cancelGestures();
    });
    return () => {
      unsubscribe();
      router.cancelGestures();
      scope.editor.gestureQueue.flush();
    };
  }, [scope, router]);

  useEffect(
    // Timers stop in the background, where a queued stroke would stay unsaved.
    () => scope.services.lifecycle.subscribe(scope.editor.gestureQueue.flush),
    [scope],
  );

  return {
    onTouchInput: router.handleTouchInput,
    onStylusInput({ phase, samples }) {
      router.handlePenInput(phase, samples);
      if (phase === "up") recordStylusDetection(scope);
    },
    onWheelInput(input) {
      router.cancelGestures();
      const zoomed = zoomViewport(scope.editor.getViewport(), input.zoomFactor, input);
      scope.editor.setViewport(panViewport(zoomed, { x: input.offsetX, y: input.offsetY }));
    },
    onSecondaryClick(screenPoint) {
      router.cancelGestures();
      if (scope.uiStore.getState().tool.allowsQuickMenu) openMenu(scope, screenPoint);
    },
  };
}
