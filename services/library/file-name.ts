export const DEFAULT_DRAWING_NAME = "Untitled";

/** Leaves room for suffixes and the extension within the 255 bytes that file systems allow. */
const MAX_NAME_BYTE_COUNT = 200;
/** Path separators, control characters, and the characters that FAT and cloud providers reject. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f]/g;
/** A leading period hides a file, and some providers drop trailing periods and spaces. */
const OUTER_PERIODS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
const UNPAIRED_SURROGATE = /^[\ud800-\udfff]$/;

/** Converts any text to one safe, visible path segment. */
export function sanitizeFileName(text: string): string {
  const encoder = new TextEncoder();
  const safeText = text.normalize("NFC").replace(RESERVED_CHARACTERS, "-");
  let name = "";
  let byteCount = 0;
  for (const character of safeText.replace(OUTER_PERIODS_AND_SPACES, "")) {
    // Apple's file APIs store names in the longer, decomposed form.
    byteCount += encoder.encode(character.normalize("NFD")).length;
    if (byteCount > MAX_NAME_BYTE_COUNT) break;
    if (!UNPAIRED_SURROGATE.test(character)) name += character;
  }
  return name.replace(OUTER_PERIODS_AND_SPACES, "") || DEFAULT_DRAWING_NAME;
}

/** Returns a key that is equal for names or paths that some file system treats as the same file. */
export function getCollisionKey(path: string): string {
  return path.normalize("NFC").toUpperCase().toLowerCase();
}

/** Returns `name`, or else the first of "name 2", "name 3" and so on that is available. */
export function findAvailableName(name: string, isTaken: (name: string) => boolean): string {
  if (!isTaken(name)) return name;
  const baseName = sanitizeFileName(name);
  let number = 2;
  while (isTaken(`${baseName} ${number}`)) number++;
  return `${baseName} ${number}`;
}

export function appendNameSuffix(name: string, suffix: string): string {
  return `${sanitizeFileName(name)} ${suffix}`;
}
