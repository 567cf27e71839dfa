import { type ReactElement, useEffect, useState } from "react";
import { CanvasHint } from "@/components/canvas-hint";
import { formatInteger } from "@/engine/format-count";
import { RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";
import type { Viewport } from "@/engine/geometry/viewport";
import { useEditorScope } from "@/store/editor-store";

const VISIBLE_DURATION_MS = 1200;
/** Limits React renders during a pinch. */
const UPDATE_INTERVAL_MS = 120;

function getRotationDeg({ rotationRad }: Viewport): number {
  return Math.round(rotationRad / RADIANS_PER_DEGREE);
}

function formatViewport(viewport: Viewport): string {
  const parts = [`${formatInteger(viewport.zoom * 100)}%`];
  if (getRotationDeg(viewport) !== 0) parts.push(`${getRotationDeg(viewport)}°`);
  if (viewport.flipped) parts.push("Flipped");
  return parts.join(" · ");
}

/** Briefly shows the zoom, rotation and flip after the user changes one of them. */
export function ViewIndicator(): ReactElement | null {
  const { editor, services } = useEditorScope();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    let isUpdatePending = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function showViewport(): void {
      isUpdatePending = false;
      setText(formatViewport(editor.getViewport()));
      timer = setTimeout(() => setText(null), VISIBLE_DURATION_MS);
    }
    const unsubscribe = editor.viewStore.subscribe((state, { viewport: previous }) => {
      if (state.viewportInitiator === "app") return;
      const { viewport } = state;
      const hasRotated = viewport.rotationRad !== previous.rotationRad;
      if (hasRotated && getRotationDeg(viewport) % 90 === 0)
        services.haptics.playFeedback("selection");
      const hasChanged =
        hasRotated || viewport.zoom !== previous.zoom || viewport.flipped !== previous.flipped;
      if (!hasChanged || isUpdatePending) return;
      isUpdatePending = true;
      clearTimeout(timer);
      timer = setTimeout(showViewport, UPDATE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [editor, services]);

  return text === null ? null : <CanvasHint text={text} />;
}
