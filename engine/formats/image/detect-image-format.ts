import { hasSignature } from "@/engine/formats/import/signature";

const HEIF_BRANDS = ["heic", "heix", "hevc", "hevx", "mif1", "msf1"];

export type ImageFileFormat = "png" | "jpeg" | "webp" | "gif" | "heic";

export function detectImageFormat(bytes: Uint8Array): ImageFileFormat | null {
  if (hasSignature(bytes, "\x89PNG")) return "png";
  if (hasSignature(bytes, "\xff\xd8\xff")) return "jpeg";
  if (hasSignature(bytes, "RIFF") && hasSignature(bytes, "WEBP", 8)) return "webp";
  if (hasSignature(bytes, "GIF8")) return "gif";
  return HEIF_BRANDS.some((brand) => hasSignature(bytes, `ftyp${brand}`, 4)) ? "heic" : null;
}
