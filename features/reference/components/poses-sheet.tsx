import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { ChipRow } from "@/components/chip";
import { Icon } from "@/components/icon";
import { PanelSheet } from "@/components/panel-sheet";
import { useJobResult } from "@/components/use-job-result";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useServices } from "@/context/services-context";
import { ThemeProvider, useTheme } from "@/context/theme-context";
import type { Pose } from "@/engine/drawing/poses/pose";
import { createPoseDrawing } from "@/engine/drawing/poses/pose-drawing";
import { POSES_BY_GROUP } from "@/engine/drawing/poses/poses";
import type { Job } from "@/engine/jobs/job";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { updateThumbnail } from "@/engine/render/render-thumbnail";
import {
  pickReferenceImage,
  showReference,
} from "@/features/reference/services/reference-commands";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

const PREVIEW_SIDE_PX = 256;
const GROUP_OPTIONS = Object.keys(POSES_BY_GROUP).map((group) => ({ value: group, label: group }));

function* renderPosePreview(context: RenderContext, pose: Pose): Job<string> {
  const { image } = yield* updateThumbnail(
    context,
    createPoseDrawing(pose, false),
    PREVIEW_SIDE_PX,
    null,
  );
  return encodePngDataUri(context.skia, image);
}

function PosePreview({ pose }: { readonly pose: Pose }): ReactElement {
  const { renderContext } = useServices();
  const uri = useJobResult(
    useCallback(() => renderPosePreview(renderContext, pose), [renderContext, pose]),
  );
  return <Image source={uri} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />;
}

interface PoseCellProps {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

function PoseCell({ label, isSelected, onPress, children }: PoseCellProps): ReactElement {
  const theme = useTheme();
  const selectionRing = `0 0 0 2px ${theme.surfaceBackground}, 0 0 0 4px ${theme.labelStrong}`;
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: theme.previewBackground },
        isSelected && { boxShadow: selectionRing },
      ]}
    >
      <ThemeProvider colorScheme="light">
        <View style={styles.picture}>{children}</View>
        <AppText
          variant="valueLabel"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </ThemeProvider>
    </AppPressable>
  );
}

export function PosesSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const [group, setGroup] = useState(GROUP_OPTIONS[0].value);
  const windows = useDocument((state) => state.workspace.referenceWindows);

  return (
    <PanelSheet
      title="Poses"
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: onClose }}
    >
      <ChipRow
        accessibilityLabel="Pose group"
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
      />
      <View style={styles.grid}>
        {POSES_BY_GROUP[group].map((pose) => (
          <PoseCell
            key={pose.name}
            label={pose.name}
            isSelected={windows.some(
              ({ content }) => content.kind === "pose" && content.poseName === pose.name,
            )}
            onPress={() =>
              showReference(scope.editor, { kind: "pose", poseName: pose.name, mirrored: false })
            }
          >
            <PosePreview pose={pose} />
          </PoseCell>
        ))}
        <PoseCell label="Use an Image" onPress={() => void pickReferenceImage(scope)}>
          <Icon name="image-outline" size={26} />
        </PoseCell>
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 10, marginBottom: 4 },
  cell: { flexBasis: "30%", flexGrow: 1, padding: 6, borderRadius: 18 },
  picture: { height: 84, alignItems: "center", justifyContent: "center" },
});
