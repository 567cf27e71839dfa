import { Image } from "expo-image";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { useJobResult } from "@/components/use-job-result";
import { useTheme } from "@/context/theme-context";
import type { Job } from "@/engine/jobs/job";
import { createImageFromPixels, encodePngDataUri } from "@/engine/render/pixel-image";
import { renderFlatThumbnail } from "@/engine/render/render-thumbnail";
import { scaleImage } from "@/engine/render/paint-pixels";
import type { ExportRequest } from "@/features/export/services/export-format";
import { useEditorScope } from "@/store/editor-store";

const THUMBNAIL_SIDE_PX = 240;

/** Starts from the stored thumbnail, so that a large drawing is not rendered twice. */
function* renderThumbnailUri({ scope, stillDrawing }: ExportRequest): Job<string> {
  const context = scope.services.renderContext;
  const { initialThumbnail } = scope.editor.session;
  const thumbnail = yield* renderFlatThumbnail(context, stillDrawing, initialThumbnail);
  const image = createImageFromPixels(context.skia, thumbnail);
  try {
    const source = { x: 0, y: 0, width: thumbnail.width, height: thumbnail.height };
    return encodePngDataUri(
      context.skia,
      yield* scaleImage(context, image, source, THUMBNAIL_SIDE_PX),
    );
  } finally {
    image.dispose();
  }
}

interface TaskThumbnailProps {
  readonly request: ExportRequest;
}

function DrawingPicture({ request }: TaskThumbnailProps): ReactElement {
  const uri = useJobResult(useCallback(() => renderThumbnailUri(request), [request]));
  return <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />;
}

/** Shows only the open drawing, because another one may be in a stack that is now locked. */
export function TaskThumbnail({ request }: TaskThumbnailProps): ReactElement {
  const scope = useEditorScope();
  const theme = useTheme();

  return (
    <View
      style={[
        styles.thumbnail,
        { backgroundColor: theme.controlBackground, borderColor: theme.dividerColor },
      ]}
    >
      {request.scope === scope ? (
        <DrawingPicture request={request} />
      ) : (
        <Icon name="share-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: "hidden",
  },
});
