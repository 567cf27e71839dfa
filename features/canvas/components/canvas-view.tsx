import { type ComponentType, memo, type ReactElement } from "react";
import { type LayoutChangeEvent, PixelRatio, StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { resizeViewport } from "@/engine/geometry/viewport-navigation";
import {
  type MenuOpener,
  type ToolOverride,
  usePointerListeners,
} from "@/features/canvas/hooks/use-pointer-listeners";
import { useStartupPhase } from "@/features/canvas/hooks/use-startup-phase";
import { useEditor } from "@/store/editor-store";

import { DrawingSurface } from "./drawing-surface";
import { PointerSurface } from "./pointer-surface";
import { ViewIndicator } from "./view-indicator";

interface CanvasViewProps {
  /** Called for a long press or a secondary click. */
  readonly openMenu: MenuOpener;
  /** Shown instead of the flat drawing. */
  readonly Surface?: ComponentType;
  readonly overrideTool?: ToolOverride;
}

/** The full-screen drawing surface and its pointer input. */
export const CanvasView = memo(function CanvasView({
  openMenu,
  Surface,
  overrideTool,
}: CanvasViewProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const pointerListeners = usePointerListeners(openMenu, overrideTool);
  const startupPhase = useStartupPhase();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const viewport = editor.getViewport();
    const isUnchanged =
      width === viewport.screenSize.width && height === viewport.screenSize.height;
    // A screen that another one covers reports an empty layout.
    if (isUnchanged || width * height === 0) return;
    editor.setViewport(resizeViewport(viewport, { width, height }, PixelRatio.get()), "app");
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        startupPhase === "started" && { backgroundColor: theme.workspaceBackground },
      ]}
    >
      {startupPhase !== "controls" && (Surface ? <Surface /> : <DrawingSurface editor={editor} />)}
      <PointerSurface accessibilityLabel="Canvas" {...pointerListeners} />
      <ViewIndicator />
    </View>
  );
});
