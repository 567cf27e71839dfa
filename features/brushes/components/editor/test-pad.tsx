import { type ReactElement, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { LIGHT_THEME } from "@/constants/theme";
import { useServices } from "@/context/services-context";
import { ThemeProvider } from "@/context/theme-context";
import type { Brush } from "@/engine/brush/brush";
import type { Editor } from "@/engine/tools/editor";
import { LazyStringOverlay } from "@/features/brushes/components/lazy-string-overlay";
import { createPadRouter, openTestPad, showBrushOnPad } from "@/features/brushes/services/test-pad";
import { DrawingSurface, PointerSurface } from "@/features/canvas";
import { useSettings } from "@/store/settings-store";

const MAX_HEIGHT = 132;
/** Leaves room for the settings on a phone in landscape. */
const MAX_WINDOW_FRACTION = 0.2;

function ignoreInput(): void {}

interface TestPadProps {
  readonly brush: Brush;
}

interface PadCanvasProps extends TestPadProps {
  readonly editor: Editor;
}

function PadCanvas({ editor, brush }: PadCanvasProps): ReactElement {
  const toolVersion = useSettings((settings) => settings.acceptedToolVersion);
  const isUnused = useStore(editor.documentStore, (state) => state.historyCursor === 0);
  const initialViewport = useMemo(() => editor.getViewport(), [editor]);
  const router = useMemo(
    () => createPadRouter(editor, brush, toolVersion),
    [editor, brush, toolVersion],
  );
  useEffect(() => router.cancelGestures, [router]);
  useEffect(() => showBrushOnPad(editor, brush), [editor, brush]);

  function clearPad(): void {
    editor.session.jumpToStep(0);
    editor.setViewport(initialViewport);
  }

  return (
    <>
      <DrawingSurface editor={editor} />
      {isUnused && (
        <AppText variant="detailLabel" color="labelMuted" style={styles.hint}>
          Draw here to try it
        </AppText>
      )}
      <PointerSurface
        accessibilityLabel="Test pad"
        onTouchInput={router.handleTouchInput}
        onStylusInput={({ phase, samples }) => router.handlePenInput(phase, samples)}
        onWheelInput={ignoreInput}
        onSecondaryClick={ignoreInput}
      />
      <LazyStringOverlay editor={editor} />
      <IconButton
        variant="plain"
        icon="refresh"
        color="labelMuted"
        size={MIN_TOUCH_TARGET_SIZE}
        accessibilityLabel="Clear test pad"
        onPress={clearPad}
        style={styles.clearButton}
      />
    </>
  );
}

/** A small canvas whose strokes follow every change to `brush`. */
export function TestPad({ brush }: TestPadProps): ReactElement {
  const services = useServices();
  const height = Math.min(
    MAX_HEIGHT,
    Math.round(useWindowDimensions().height * MAX_WINDOW_FRACTION),
  );
  const [width, setWidth] = useState(0);
  const [editor, setEditor] = useState<Editor | null>(null);

  useEffect(() => {
    if (width > 0) void openTestPad(services, { width, height }).then(setEditor);
  }, [services, width, height]);

  return (
    <View
      testID="test-pad"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.pad, { height }]}
    >
      <ThemeProvider colorScheme="light">
        {editor && <PadCanvas editor={editor} brush={brush} />}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: 18, overflow: "hidden", backgroundColor: LIGHT_THEME.previewBackground },
  hint: { position: "absolute", left: 14, bottom: 10 },
  clearButton: { position: "absolute", top: 0, right: 0 },
});
