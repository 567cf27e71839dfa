import { type ReactElement, useEffect, useState } from "react";

import { listTracks } from "@/engine/animation/timeline";
import { useCanvasAboveTimeline } from "@/features/timeline/hooks/use-canvas-above-timeline";
import { useFramePreparation } from "@/features/timeline/hooks/use-frame-preparation";
import { setLiveRecordArmed } from "@/features/timeline/services/live-record";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

import { FrameSheet } from "./sheets/frame-sheet";
import { KeyframeSheet } from "./sheets/keyframe-sheet";
import { OnionSkinSheet } from "./sheets/onion-skin-sheet";
import { TrackSheet } from "./sheets/track-sheet";
import { VoiceSheet } from "./sheets/voice-sheet";
import { TimelineSheet } from "./timeline-sheet";

const TRACK_SHEETS = { track: TrackSheet, frame: FrameSheet, keyframe: KeyframeSheet };

/** The timeline, or one of the sheets that it leads to. */
export function TimelinePanel({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const playback = usePlayback();
  const tracks = useDocument((state) => listTracks(state.drawing));
  const [page, setPage] = useState<TimelinePage | null>(null);
  const navigation = { onBack: () => setPage(null), onClose };
  useCanvasAboveTimeline();
  useFramePreparation();
  useEffect(() => () => setLiveRecordArmed(scope, false), [scope, page]);

  function openPage(nextPage: TimelinePage): void {
    playback.stop();
    setPage(nextPage);
  }

  if (page?.kind === "onionSkin") return <OnionSkinSheet {...navigation} />;
  if (page?.kind === "voice") return <VoiceSheet {...navigation} />;
  if (page && "trackId" in page) {
    const Sheet = TRACK_SHEETS[page.kind];
    const trackLayer = tracks.find(({ id }) => id === page.trackId);
    const hasContent = page.kind !== "frame" || trackLayer?.children.length !== 0;
    if (trackLayer && hasContent)
      return <Sheet trackLayer={trackLayer} onOpenPage={openPage} {...navigation} />;
  }
  return <TimelineSheet onOpenPage={openPage} onClose={onClose} />;
}
