import encodedTextures from "@/assets/brushes/textures.json";
import { createContentBlob } from "@/engine/content-blob";

import { getTexture } from "./textures";

test("the stored hash of every texture is the hash of its bytes", () => {
  const textures = Object.keys(encodedTextures).map(getTexture);

  const computedHashes = textures.map(({ bytes }) => createContentBlob(bytes).hash);

  expect(computedHashes).toEqual(textures.map(({ hash }) => hash));
});
