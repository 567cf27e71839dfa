import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { formatDuration } from "@/components/format-text";
import { Icon } from "@/components/icon";
import { PanelSheet } from "@/components/panel-sheet";
import { useServices } from "@/context/services-context";
import { LevelBars } from "@/features/timeline/components/level-bars";
import { useVoiceRecording } from "@/features/timeline/hooks/use-voice-recording";
import type { PageNavigation } from "@/features/timeline/services/timeline-page";
import { useDocument } from "@/store/editor-store";

const METER_INTERVAL_MS = 100;
const METER_HEIGHT = 64;
const SILENT_LEVELS = new Array<number>(70).fill(0);

interface LevelMeterProps {
  /** Null while nothing is being recorded. */
  readonly getLevel: (() => number) | null;
}

function LevelMeter({ getLevel }: LevelMeterProps): ReactElement {
  const { clock } = useServices();
  const [{ levels, elapsedMs }, setReading] = useState({ levels: SILENT_LEVELS, elapsedMs: 0 });

  useEffect(() => {
    if (!getLevel) return;
    const startTimeMs = clock.getTimeMs();
    const interval = setInterval(() => {
      const [level, timeMs] = [getLevel(), clock.getTimeMs()];
      setReading((previous) => ({
        levels: [...previous.levels.slice(1), level],
        elapsedMs: timeMs - startTimeMs,
      }));
    }, METER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, getLevel]);

  return (
    <>
      <AppText role="timer" variant="statusTitle">
        {formatDuration(elapsedMs)}
      </AppText>
      <LevelBars
        levels={levels}
        height={METER_HEIGHT}
        color={getLevel ? "labelDestructive" : "labelMuted"}
      />
    </>
  );
}

function MicrophoneDenied({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const { systemUi } = useServices();
  return (
    <View style={styles.content}>
      <Icon name="mic-off-outline" size={40} />
      <AppText role="heading" variant="statusTitle" align="center">
        Microphone is off
      </AppText>
      <AppText variant="controlLabel" color="labelMuted" align="center">
        Allow Filbert to use the microphone in Settings to record your voice.
      </AppText>
      <Button label="Open Settings" onPress={systemUi.openAppSettings} style={styles.button} />
      <Button label="Try Again" variant="secondary" onPress={onRetry} style={styles.button} />
    </View>
  );
}

export function VoiceSheet({ onBack, onClose }: PageNavigation): ReactElement {
  const { status, getLevel, start, stop } = useVoiceRecording(onBack);
  const frameNumber = useDocument((state) => state.frameIndex + 1);
  const isRecording = status === "recording";

  return (
    <>
      {/* Covers the editor's controls, any of which would close the sheet and lose the recording. */}
      {isRecording && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <PanelSheet
        title="Voice"
        subtitle={isRecording ? "Recording" : `Starts at frame ${frameNumber}`}
        spansWindow
        canDragToClose={!isRecording}
        onBack={isRecording ? stop : onBack}
        onClose={onClose}
      >
        {status === "denied" ? (
          <MicrophoneDenied onRetry={start} />
        ) : (
          <View style={styles.content}>
            <LevelMeter getLevel={isRecording ? getLevel : null} />
            <AppText variant="controlLabel" color="labelMuted" align="center">
              The animation plays silently while you speak.
            </AppText>
            <Button
              label={isRecording ? "Stop" : "Record"}
              icon={isRecording ? "stop" : "mic-outline"}
              isBusy={status === "starting" || status === "saving"}
              onPress={isRecording ? stop : start}
              style={styles.button}
            />
          </View>
        )}
      </PanelSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    maxWidth: 320,
    alignItems: "center",
    gap: 10,
    paddingVertical: 8,
  },
  button: { minWidth: 232 },
});
