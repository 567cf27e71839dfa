import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";

import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useLibrary, useAccessCheck } from "@/features/gallery/hooks/use-library";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { ERROR_TEXTS } from "@/features/gallery/services/gallery-text";
import type { LibraryDirectory } from "@/services/library/library-entry";

import { GalleryStatus } from "./gallery-status";
import { LockedFan } from "./locked-fan";

const DENIAL_MESSAGE =
  "Biometric unlock is turned off for Filbert. Allow it in Settings to open this stack.";

interface LockGateProps {
  readonly directory: LibraryDirectory;
  readonly children: ReactNode;
}

/** Mounts `children` only while `directory` is accessible. It prompts once, when it mounts. */
export function LockGate({ directory, children }: LockGateProps): ReactElement {
  const { locks, services } = useLibrary();
  const isAccessible = useAccessCheck();
  const runCommand = useRunCommand();
  const [isDenied, setIsDenied] = useState(false);

  function requestUnlock(): void {
    runCommand(async () => setIsDenied((await locks.unlockStacks([directory])) === "denied"));
  }

  const requestInitialUnlock = useEffectEvent(requestUnlock);
  useEffect(() => requestInitialUnlock(), []);

  if (isAccessible(directory)) return <>{children}</>;
  const settingsAction = { label: "Open Settings", onPress: services.systemUi.openAppSettings };
  return (
    <Screen>
      <ScreenHeader title={directory.stackName ?? ""} />
      <GalleryStatus
        illustration={<LockedFan cardWidth={148} cardHeight={160} offsetX={50} offsetY={-14} />}
        title={ERROR_TEXTS.locked.title}
        message={isDenied ? DENIAL_MESSAGE : ERROR_TEXTS.locked.message}
        primaryAction={isDenied ? settingsAction : { label: "Unlock", onPress: requestUnlock }}
        secondaryAction={isDenied ? { label: "Try Again", onPress: requestUnlock } : undefined}
      />
    </Screen>
  );
}
