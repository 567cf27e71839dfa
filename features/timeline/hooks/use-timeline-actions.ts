import type { MenuAction } from "@/components/action-menu-sheet";
import type { IconAction } from "@/components/action-row";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { addTrack, convertLayerToTrack } from "@/engine/animation/track-edits";
import {
  addFrameAtPlayhead,
  commitTimelineEdit,
  selectAnimatableLayer,
  selectTargetTrack,
} from "@/features/timeline/services/timeline-commands";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { getMediaImportStore } from "@/features/timeline/store/media-import-store";
import { usePlayback } from "@/features/timeline/store/playback-store";
import type { PickedFile } from "@/services/file-picker";
import { runSystemDialog } from "@/services/system-dialogs";
import { useDocument, useEditorScope } from "@/store/editor-store";
import { useShowNotice } from "@/store/notice-store";

interface TimelineActions {
  readonly toolbarActions: readonly IconAction[];
  readonly addActions: readonly MenuAction[];
}

export function useTimelineActions(openPage: (page: TimelinePage) => void): TimelineActions {
  const scope = useEditorScope();
  const { editor, services } = scope;
  const playback = usePlayback();
  const showNotice = useShowNotice();
  const trackId = useDocument((state) => selectTargetTrack(state)?.id);
  const animatableLayer = useDocument(selectAnimatableLayer);

  async function addPickedMedia(
    pickFile: () => Promise<PickedFile | null | undefined>,
  ): Promise<void> {
    playback.rewindIfAtEnd();
    const file = await runSystemDialog(services, pickFile).catch(() =>
      showNotice({ title: "That file couldn’t be opened", isError: true }),
    );
    if (!file) return;
    await getMediaImportStore(scope)
      .getState()
      .addMedia(file, getPlayheadTimeMs(editor.documentStore.getState()));
  }

  function openVoicePage(): void {
    playback.rewindIfAtEnd();
    openPage({ kind: "voice" });
  }

  function addFrame(): void {
    playback.stop();
    addFrameAtPlayhead(editor);
  }

  const pickSound = async (): Promise<PickedFile | undefined> =>
    (await services.filePicker.pickFiles({ mimeTypes: ["audio/*"] })).at(0);
  const mediaActions: IconAction[] = [
    { label: "Voice", icon: "mic-outline", onPress: openVoicePage },
    {
      label: "Video",
      icon: "videocam-outline",
      onPress: () => addPickedMedia(services.video.pickVideo),
    },
  ];
  const layerActions: MenuAction[] = animatableLayer
    ? [
        {
          label: `Animate “${animatableLayer.name}”`,
          icon: "layers-outline",
          onPress: () =>
            commitTimelineEdit(
              editor,
              convertLayerToTrack(editor.getDrawing(), animatableLayer.id),
            ),
        },
      ]
    : [];

  return {
    toolbarActions: [
      {
        label: "Onion Skin",
        icon: "material:animation-outline",
        onPress: () => openPage({ kind: "onionSkin" }),
      },
      { label: "Add Frame", icon: "duplicate-outline", onPress: addFrame },
      {
        label: "Keyframe",
        icon: "material:rhombus-outline",
        isDisabled: trackId === undefined,
        onPress: () => trackId !== undefined && openPage({ kind: "keyframe", trackId }),
      },
      ...mediaActions,
    ],
    addActions: [
      {
        label: "Empty Track",
        icon: "film-outline",
        onPress: () => commitTimelineEdit(editor, addTrack(editor.getDrawing())),
      },
      ...layerActions,
      { label: "Sound", icon: "musical-notes-outline", onPress: () => addPickedMedia(pickSound) },
      ...mediaActions,
    ],
  };
}
