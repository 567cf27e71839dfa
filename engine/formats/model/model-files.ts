/** Comments and material statements before the first vertex fit in this many bytes. */
const OBJ_PREFIX_BYTE_COUNT = 16_384;

export const isObjName = (name: string): boolean => /\.obj$/i.test(name);
export const isMtlName = (name: string): boolean => /\.mtl$/i.test(name);
export const isUsdLayerName = (name: string): boolean => /\.usd[ac]?$/i.test(name);

export function hasObjVertex(bytes: Uint8Array): boolean {
  return /^[ \t]*v[ \t]+[-+.\d]/m.test(
    new TextDecoder().decode(bytes.subarray(0, OBJ_PREFIX_BYTE_COUNT)),
  );
}

/** Returns the materials and images of a selection that includes an OBJ file, which belong to it. */
export function listObjCompanions<File extends { readonly name: string }>(
  files: readonly File[],
): File[] {
  if (!files.some(({ name }) => isObjName(name))) return [];
  return files.filter(({ name }) => /\.(mtl|png|jpe?g|webp)$/i.test(name));
}
