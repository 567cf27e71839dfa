import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { DrawingFileError } from "@/engine/file/drawing-file-error";
import { formatCount } from "@/engine/format-count";
import { classifyProblem, type DrawingEntry } from "@/services/library/library-entry";
import { LibraryError, type LibraryErrorReason } from "@/services/library/library-error";

const DAYS_PER_WEEK = 7;

export interface ErrorText {
  readonly title: string;
  readonly message: string;
}

export const ERROR_TEXTS: Record<LibraryErrorReason, ErrorText> = {
  missing: {
    title: "This drawing isn’t here",
    message: "It may have been moved, renamed or deleted.",
  },
  stackMissing: { title: "This stack isn’t here", message: "It may have been moved or removed." },
  locked: { title: "This stack is locked", message: "Unlock it to see the drawings inside." },
  newerVersion: {
    title: "This drawing needs an update",
    message: "It was made with a newer version of Filbert. Update the app to open it.",
  },
  damaged: {
    title: "This drawing is damaged",
    message: "Filbert can try to save what’s left in a copy. The original stays as it is.",
  },
  unavailable: {
    title: "This drawing can’t be read yet",
    message: "It may still be downloading. Try again in a moment.",
  },
  unsaved: {
    title: "A drawing is still being saved",
    message: "Free up some storage, then try again.",
  },
};

const STORAGE_ERROR_TEXT: ErrorText = {
  title: "That couldn’t be finished",
  message: "Check that this device has free storage, then try again.",
};

export function getErrorReason(error: unknown): LibraryErrorReason {
  return error instanceof LibraryError ? error.reason : classifyProblem(error);
}

export function describeError(error: unknown): ErrorText {
  const isKnown = error instanceof LibraryError || error instanceof DrawingFileError;
  return isKnown ? ERROR_TEXTS[getErrorReason(error)] : STORAGE_ERROR_TEXT;
}

export function describeDrawings(entries: readonly DrawingEntry[]): string {
  return entries.length === 1 ? `“${entries[0].name}”` : formatCount(entries.length, "drawing");
}

export function formatModifiedDate(timeMs: number, nowMs: number): string {
  const elapsedDayCount = differenceInCalendarDays(nowMs, timeMs);
  if (elapsedDayCount === 0) return `Today, ${format(timeMs, "p")}`;
  if (elapsedDayCount === 1) return "Yesterday";
  if (elapsedDayCount > 0 && elapsedDayCount < DAYS_PER_WEEK) return format(timeMs, "EEEE");
  return format(timeMs, isSameYear(timeMs, nowMs) ? "MMM d" : "MMM d, yyyy");
}
