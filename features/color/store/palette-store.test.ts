import { createFakeServices } from "@/dev/fakes/fake-services";
import type { Services } from "@/services/services";
import { RED } from "@/test/support/drawing-builders";
import { createTestRenderContext } from "@/test/support/render-context";

import { addPalette, deletePalette, getPaletteStore, updatePalette } from "./palette-store";

async function createTwoPalettes() {
  const services = createFakeServices(await createTestRenderContext());
  const older = addPalette(services, {
    name: "Dusk",
    colors: [{ color: RED, colorProfile: "p3" }],
  });
  const newer = addPalette(services, { name: "Dawn", colors: [] });
  return { services, older, newer };
}

/** A new services object loads its stores from storage again. */
function readSavedPalettes(services: Services) {
  return getPaletteStore({ ...services }).getState().palettes;
}

test("palettes are saved newest first", async () => {
  const { services, older, newer } = await createTwoPalettes();

  expect(readSavedPalettes(services)).toEqual([newer, older]);
});

test("an update changes only its palette", async () => {
  const { services, older, newer } = await createTwoPalettes();

  updatePalette(services, older.id, { name: "Night" });

  expect(readSavedPalettes(services)).toEqual([newer, { ...older, name: "Night" }]);
});

test("a deletion removes only its palette", async () => {
  const { services, older, newer } = await createTwoPalettes();

  deletePalette(services, newer.id);

  expect(readSavedPalettes(services)).toEqual([older]);
});
