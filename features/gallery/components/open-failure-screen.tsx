import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { navigateBack } from "@/components/navigate-back";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { getDrawingHref } from "@/features/gallery/services/gallery-routes";
import {
  describeError,
  ERROR_TEXTS,
  getErrorReason,
  type ErrorText,
} from "@/features/gallery/services/gallery-text";
import { recoverDrawing } from "@/services/library/drawing-commands";
import type { DrawingReference } from "@/services/library/library-entry";
import type { LibraryErrorReason } from "@/services/library/library-error";
import { useShowNotice } from "@/store/notice-store";

import { GalleryStatus } from "./gallery-status";

const UNRECOVERABLE_TEXT: ErrorText = {
  title: "Nothing could be recovered",
  message: "The file has no readable drawing. It was left as it is.",
};
const BACK_ACTION = { label: "Back to Gallery", onPress: navigateBack };

interface OpenFailureScreenProps {
  readonly reference: DrawingReference;
  readonly reason: LibraryErrorReason;
}

export function OpenFailureScreen({ reference, reason }: OpenFailureScreenProps): ReactElement {
  const library = useLibrary();
  const showNotice = useShowNotice();
  const [isRecovering, setIsRecovering] = useState(false);
  const [recoveryError, setRecoveryError] = useState<ErrorText | null>(null);

  async function recoverCopy(): Promise<void> {
    setIsRecovering(true);
    try {
      router.replace(getDrawingHref(await recoverDrawing(library, reference)));
      showNotice({ title: "Recovered into a copy", message: "Some strokes may be missing." });
    } catch (error) {
      setRecoveryError(
        getErrorReason(error) === "damaged" ? UNRECOVERABLE_TEXT : describeError(error),
      );
    }
  }

  const recoverAction = {
    label: "Recover a Copy",
    isBusy: isRecovering,
    onPress: () => void recoverCopy(),
  };
  const canRecover = reason === "damaged" && !recoveryError;
  return (
    <Screen>
      <ScreenHeader title="" />
      <GalleryStatus
        icon="material:file-alert-outline"
        {...(recoveryError ?? ERROR_TEXTS[reason])}
        primaryAction={canRecover ? recoverAction : BACK_ACTION}
        secondaryAction={canRecover ? BACK_ACTION : undefined}
      />
    </Screen>
  );
}
