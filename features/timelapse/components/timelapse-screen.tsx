import { type ReactElement, useCallback, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { Screen } from "@/components/screen";
import { StatusView } from "@/components/status-view";
import { TitleBar } from "@/components/title-bar";
import { useBackButton } from "@/components/use-back-button";
import { useJobResult } from "@/components/use-job-result";
import { useTheme } from "@/context/theme-context";
import { loadTimelapse, type Timelapse } from "@/engine/animation/timelapse";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { formatCount } from "@/engine/format-count";
import type { Job } from "@/engine/jobs/job";
import { createTimelapseFormat, ExportSheet } from "@/features/export";
import { type PanelProps, useEditorScope } from "@/store/editor-store";

import { TimelapseFailure } from "./timelapse-failure";
import { TimelapsePlayer } from "./timelapse-player";

/** Old history steps are decoded on first use, so a damaged one may not be found until now. */
function* tryLoadTimelapse(session: DrawingSession): Job<Timelapse | "failed"> {
  try {
    return yield* loadTimelapse(session);
  } catch {
    return "failed";
  }
}

/** Covers the editor with a replay of the open drawing. */
export function TimelapseScreen({ onClose }: PanelProps): ReactElement {
  const { editor, drawingName } = useEditorScope();
  const theme = useTheme();
  const loadResult = useJobResult(useCallback(() => tryLoadTimelapse(editor.session), [editor]));
  const timelapse = loadResult === "failed" ? null : loadResult;
  const stepCount = timelapse?.operations.length ?? 0;
  const stepsText = formatCount(stepCount, "step");
  const [isExporting, setIsExporting] = useState(false);
  useBackButton(onClose);

  function renderContent(): ReactElement {
    if (loadResult === "failed") return <TimelapseFailure />;
    if (!timelapse)
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={theme.labelMuted}
          style={styles.spinner}
        />
      );
    if (stepCount > 0)
      return <TimelapsePlayer timelapse={timelapse} onExport={() => setIsExporting(true)} />;
    return (
      <StatusView
        icon="material:timelapse"
        title="Nothing to replay yet"
        message="Every stroke you make is recorded. Come back to watch your drawing take shape."
        primaryAction={{ label: "Start Drawing", onPress: onClose }}
      />
    );
  }

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <TitleBar
          title="Timelapse"
          subtitle={stepCount > 0 ? `${drawingName} · ${stepsText}` : drawingName}
          leading={<IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
        />
        {renderContent()}
      </Screen>
      {timelapse && isExporting && (
        <ExportSheet
          title="Export Timelapse"
          formats={[createTimelapseFormat(timelapse)]}
          onClose={() => setIsExporting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
