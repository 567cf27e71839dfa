import { toByteArray } from "base64-js";

import encodedTextures from "@/assets/brushes/textures.json";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";

export type TextureName = keyof typeof encodedTextures;

const textures = new Map<TextureName, ContentBlob>();

/** Returns a bundled tip or grain image, decoded from Base64 on first use. */
export function getTexture(name: TextureName): ContentBlob {
  const texture = textures.get(name) ?? createContentBlob(toByteArray(encodedTextures[name]));
  textures.set(name, texture);
  return texture;
}
