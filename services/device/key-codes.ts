import { Platform } from "react-native";

/** The W3C code, the USB HID usage id that iOS reports, and Android's `KeyEvent` key code. */
type KeyCodes = readonly [code: string, hidUsageId: number, androidKeyCode: number];

const KEY_CODES: readonly KeyCodes[] = [
  ...[..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"].map((letter, index): KeyCodes => [
    `Key${letter}`,
    4 + index,
    29 + index,
  ]),
  ...[..."123456789"].map((digit, index): KeyCodes => [`Digit${digit}`, 30 + index, 8 + index]),
  ["Digit0", 39, 7],
  ["Enter", 40, 66],
  ["Backspace", 42, 67],
  ["Space", 44, 62],
  ["Minus", 45, 69],
  ["Equal", 46, 70],
  ["BracketLeft", 47, 71],
  ["BracketRight", 48, 72],
  ["Backslash", 49, 73],
  ["Semicolon", 51, 74],
  ["Quote", 52, 75],
  ["Backquote", 53, 68],
  ["Comma", 54, 55],
  ["Period", 55, 56],
  ["Slash", 56, 76],
  ["Delete", 76, 112],
  ["ArrowRight", 79, 22],
  ["ArrowLeft", 80, 21],
  ["ArrowDown", 81, 20],
  ["ArrowUp", 82, 19],
];

/** Returns the W3C code of the platform's `keyCode`, or undefined if shortcuts cannot use the key. */
export function convertKeyCode(keyCode: number): string | undefined {
  const columnIndex = Platform.OS === "ios" ? 1 : 2;
  return KEY_CODES.find((codes) => codes[columnIndex] === keyCode)?.[0];
}
