import { createFakeServices } from "@/dev/fakes/fake-services";
import type { RenderContext } from "@/engine/render/render-context";

import { createOutputDirectory } from "./output-directory";

const PART_BYTE_COUNT = 1_500_000;

test("a file keeps each part although the exporter reuses its array", async () => {
  const services = createFakeServices({} as RenderContext);
  const directory = createOutputDirectory(services);
  const part = new Uint8Array(PART_BYTE_COUNT);

  await services.scheduler.runJob(
    (function* () {
      const sink = yield* directory.createFile("parts.bin");
      for (const value of [1, 2, 3]) yield* sink.write(part.fill(value));
      yield* directory.flush();
    })(),
  );

  const bytes = await services.fileSystem.readFile(directory.getPath("parts.bin"));
  const expectedBytes = Buffer.concat([1, 2, 3].map((value) => Buffer.alloc(part.length, value)));
  expect(expectedBytes.equals(bytes)).toBe(true);
});
