import type { Color, ColorProfile } from "@/engine/color/color";
import { convertColorProfile, formatHexColor } from "@/engine/color/color-conversion";

/** An undefined value omits the attribute. */
export type Attributes = Readonly<Record<string, string | number | undefined>>;

const DECIMAL_FACTOR = 1000;

export function roundNumber(value: number): number {
  return Math.round(value * DECIMAL_FACTOR) / DECIMAL_FACTOR;
}

/** XML has no representation of control characters. */
function escapeText(text: string): string {
  return text
    .replace(/[^ -\ufffd]/g, " ")
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => {
      if (value === undefined) return "";
      return ` ${name}="${typeof value === "number" ? roundNumber(value) : escapeText(value)}"`;
    })
    .join("");
}

export function createFillAttributes(color: Color, colorProfile: ColorProfile): Attributes {
  const alpha = color[3];
  return {
    fill: formatHexColor(convertColorProfile(color, colorProfile, "srgb")),
    "fill-opacity": alpha < 1 ? alpha : undefined,
  };
}
