/** Returns a number from 0 up to 1 that depends only on its arguments (MurmurHash3's finalizer). */
export function hashToFraction(randomSeed: number, index: number): number {
  let hash = randomSeed ^ Math.imul(index + 1, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandomSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}
