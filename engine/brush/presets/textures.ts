import { toByteArray } from "base64-js";
import memoizeOne from "memoize-one";

import encodedTextures from "@/assets/brushes/textures.json";
import type { ContentBlob } from "@/engine/content-blob";

export type TextureName = keyof typeof encodedTextures;

const textures = new Map<TextureName, ContentBlob>();

/** `bytes` is decoded when it is first read, so that listing the presets decodes no image. */
function createTexture(name: TextureName): ContentBlob {
  const { hash, base64 } = encodedTextures[name];
  const getBytes = memoizeOne(() => toByteArray(base64));
  return {
    hash,
    get bytes() {
      return getBytes();
    },
  };
}

/** Returns a bundled tip or grain image. */
export function getTexture(name: TextureName): ContentBlob {
  const texture = textures.get(name) ?? createTexture(name);
  textures.set(name, texture);
  return texture;
}
