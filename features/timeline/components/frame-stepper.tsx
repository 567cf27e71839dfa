import type { ReactElement } from "react";

import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import {
  countFramesBefore,
  findChildIndexAt,
  getFrameStartMs,
  getTimelineFps,
} from "@/engine/animation/timeline";
import { LayerStepper, ThumbnailStepper } from "@/features/layers";
import {
  addFrameAtPlayhead,
  selectActiveTrack,
} from "@/features/timeline/services/timeline-commands";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor, useEditorUi } from "@/store/editor-store";

import { TimelinePanel } from "./timeline-panel";

/** Steps through the frames of the active track, or through the layers if no track is active. */
export function FrameStepper(): ReactElement {
  const editor = useEditor();
  const { seek } = usePlayback();
  const togglePanel = useEditorUi((state) => state.togglePanel);
  const trackLayer = useDocument(selectActiveTrack);
  const timeMs = useDocument(getPlayheadTimeMs);
  const fps = useDocument((state) => getTimelineFps(state.drawing));
  if (!trackLayer?.children.length) return <LayerStepper />;

  return (
    <ThumbnailStepper
      accessibilityLabel="Current frame"
      layers={trackLayer.children}
      selectedIndex={findChildIndexAt(trackLayer, timeMs)}
      onSelect={(childIndex) =>
        seek(countFramesBefore(getFrameStartMs(trackLayer, childIndex), fps))
      }
      onPress={() => togglePanel(TimelinePanel)}
      onAppend={() => addFrameAtPlayhead(editor)}
    />
  );
}
