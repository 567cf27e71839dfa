import type { ClipPlayer } from "@/engine/animation/playback-clock";
import type { MediaClip } from "@/engine/drawing/track";
import { memoizeByIdentity } from "@/engine/memoize";
import { createMediaCache } from "@/services/media-cache";
import type { EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

export const getMediaCache = memoizeByIdentity(({ services }: EditorScope) =>
  createMediaCache(services),
);

export async function getClipUri(
  scope: EditorScope,
  { source }: Pick<MediaClip, "source">,
): Promise<string> {
  return scope.services.fileSystem.getFileUri(await getMediaCache(scope).getPath(source));
}

export async function createClipPlayers(
  scope: EditorScope,
  clips: readonly MediaClip[],
): Promise<ClipPlayer[]> {
  const { audio, video } = scope.services;
  const uris = await Promise.all(clips.map((clip) => getClipUri(scope, clip)));
  const loads = clips.map(async (clip, index) => ({
    clip,
    player: await (clip.source.video ? video : audio).createPlayer(uris[index]),
  }));
  try {
    return await Promise.all(loads);
  } catch (error) {
    for (const load of await Promise.allSettled(loads)) {
      if (load.status === "fulfilled") load.value.player.dispose();
    }
    throw error;
  }
}

export function reportMediaFailure({ services }: EditorScope): void {
  getNoticeStore(services).getState().showNotice({
    title: "A sound or video couldn’t be played",
    message: "Free up some storage and try again, or mute its track.",
    isError: true,
  });
}
