import type { Drawing } from "@/engine/drawing/drawing";
import { createFilterLayer } from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { createFakeServices, type FakeServices } from "@/dev/fakes/fake-services";
import {
  type ExportSettings,
  getExportSettingsStore,
} from "@/features/export/store/export-settings-store";
import type { EditorScope } from "@/store/editor-store";
import { createTestDrawing } from "@/test/support/drawing-builders";
import { runWithHermesGlobals } from "@/test/support/import/hermes-globals";
import { createTestRenderContext } from "@/test/support/render-context";

import type { ChoiceOption, ExportRequest } from "./export-format";
import { startExport } from "./export-queue";
import { IMAGE_FORMATS, LAYERED_FORMATS, PDF_FORMAT } from "./still-formats";

const FORMATS = Object.fromEntries(
  [...IMAGE_FORMATS, ...LAYERED_FORMATS, PDF_FORMAT].map((format) => [format.id, format]),
);

let services: FakeServices;
beforeAll(async () => {
  services = createFakeServices(await createTestRenderContext());
});
beforeEach(() => services.externalDirectories.files.clear());

function createRequest(
  fields: Partial<Drawing> = {},
  settings: Partial<ExportSettings> = {},
): ExportRequest {
  const drawing = createTestDrawing(fields);
  return {
    scope: { services, drawingName: "Harbor" } as unknown as EditorScope,
    drawing,
    stillDrawing: drawing,
    settings: { ...getExportSettingsStore(services).getState(), ...settings },
  };
}

function listChoiceLabels(
  formatId: string,
  optionLabel: string,
  request = createRequest(),
): string[] {
  const option = FORMATS[formatId]
    .createPlan(request)
    .options.find(({ label }) => label === optionLabel);
  return (option as ChoiceOption | undefined)?.choices.map(({ label }) => label) ?? [];
}

test.each([
  ["CMYK", ["jpeg", "tiff", "pdf"]],
  ["Display P3", ["heic", "tiff"]],
])("%s is offered only for %j", (label, expectedIds) => {
  expect(
    Object.keys(FORMATS).filter((id) => listChoiceLabels(id, "Color space").includes(label)),
  ).toEqual(expectedIds);
});

test("a CMYK TIFF offers neither 16 bits nor transparency", () => {
  const { options } = FORMATS.tiff.createPlan(createRequest({}, { colorSpace: "cmyk" }));

  expect(options.map(({ label }) => label)).toEqual(["Color space", "CMYK profile", "Size"]);
});

test("sizes beyond the limit of a format are not offered", () => {
  expect(listChoiceLabels("psd", "Size", createRequest({ width: 4096, height: 4096 })).at(-1)).toBe(
    "2×",
  );
});

test("a remembered size that is too large becomes the largest that fits", () => {
  const request = createRequest({ width: 10_000, height: 100 }, { scale: 8 });

  expect(FORMATS.png.createPlan(request).summary).toBe("30000 × 300");
});

test("the PSD note names each layer that is rasterized", () => {
  const layers = [createFilterLayer({ id: 1, name: "Haze", params: DEFAULT_EFFECT_PARAMS.blur })];

  expect(FORMATS.psd.createPlan(createRequest({ layers })).note).toContain("“Haze”");
});

test("a PDF page that is longer than 200 inches is refused", () => {
  expect(FORMATS.pdf.createPlan(createRequest({ width: 14_401, dpi: 72 })).refusal).toContain(
    "200 in",
  );
});

test.each(Object.keys(FORMATS))("%s exports with only the globals of Hermes", async (formatId) => {
  await runWithHermesGlobals(() =>
    startExport(FORMATS[formatId], createRequest({}, { colorSpace: "cmyk" }), "directory"),
  );

  expect(services.externalDirectories.files.size).toBe(1);
});

test("HEIC prefers the system's encoder", async () => {
  const systemBytes = Uint8Array.of(1, 2, 3);
  jest
    .spyOn(services.heicEncoder, "encodeToFile")
    .mockImplementationOnce(async (_image, _options, path) => {
      await services.fileSystem.writeFile(path, systemBytes);
      return true;
    });

  await startExport(FORMATS.heic, createRequest(), "directory");

  expect(services.externalDirectories.files.get("Harbor.heic")).toEqual(systemBytes);
});
