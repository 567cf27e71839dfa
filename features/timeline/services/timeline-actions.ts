import { TimelinePanel } from "@/features/timeline/components/timeline-panel";
import { getPlayback } from "@/features/timeline/store/playback-store";
import type { EditorAction } from "@/store/editor-store";

import { togglePlayback } from "./live-record";
import { addFrameAtPlayhead } from "./timeline-commands";

export const TIMELINE_ACTIONS: readonly EditorAction[] = [
  {
    id: "timeline",
    label: "Timeline",
    icon: "film-outline",
    section: "Studios",
    run: ({ uiStore }) => uiStore.getState().togglePanel(TimelinePanel),
  },
  {
    id: "playPause",
    label: "Play or Pause",
    icon: "play-outline",
    section: "Studios",
    run: togglePlayback,
  },
  {
    id: "previousFrame",
    label: "Previous Frame",
    icon: "play-skip-back-outline",
    section: "Studios",
    run: (scope) => getPlayback(scope).stepFrame(-1),
  },
  {
    id: "nextFrame",
    label: "Next Frame",
    icon: "play-skip-forward-outline",
    section: "Studios",
    run: (scope) => getPlayback(scope).stepFrame(1),
  },
  {
    id: "addFrame",
    label: "Add Frame",
    icon: "duplicate-outline",
    section: "Studios",
    run: ({ editor }) => addFrameAtPlayhead(editor),
  },
];
