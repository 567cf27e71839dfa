/** Both lists are indexed by symbol. An unused symbol has the length 0. */
export interface PrefixCode {
  readonly codewords: readonly number[];
  readonly lengths: readonly number[];
}

/** Assigns codewords in order of length and then of symbol, most significant bit first. */
export function createCanonicalCode(lengths: readonly number[]): PrefixCode {
  const codewords = lengths.map(() => 0);
  const maxLength = Math.max(...lengths);
  let nextCodeword = 0;
  for (let length = 1; length <= maxLength; length++, nextCodeword <<= 1) {
    for (let symbol = 0; symbol < lengths.length; symbol++) {
      if (lengths[symbol] === length) codewords[symbol] = nextCodeword++;
    }
  }
  return { codewords, lengths };
}

/** Returns Huffman code lengths, flattening `counts` until none exceeds `maxLength`. A sole symbol gets 0. */
export function computeCodeLengths(counts: readonly number[], maxLength: number): number[] {
  const lengths = counts.map(() => 0);
  const trees = counts.flatMap((count, symbol) =>
    count > 0 ? [{ count, symbols: [symbol] }] : [],
  );
  while (trees.length > 1) {
    const [left, right] = trees.sort((first, second) => first.count - second.count).splice(0, 2);
    const symbols = [...left.symbols, ...right.symbols];
    for (const symbol of symbols) lengths[symbol]++;
    trees.push({ count: left.count + right.count, symbols });
  }
  if (Math.max(...lengths) <= maxLength) return lengths;
  const halvedCounts = counts.map((count) => Math.ceil(count / 2));
  return computeCodeLengths(halvedCounts, maxLength);
}
