/** True if `bytes` holds the Latin-1 characters of `signature` at `offset`. */
export function hasSignature(bytes: Uint8Array, signature: string, offset: number = 0): boolean {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}
