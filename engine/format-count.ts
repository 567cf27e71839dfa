const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Avoids `Intl.NumberFormat`, whose construction takes most of a frame. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(THOUSANDS_BOUNDARY, ",");
}

export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? noun : pluralNoun}`;
}
