import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PNG } from "pngjs";

import { createTemporaryDirectory } from "@/test/support/directory-drawing-store";

import { runCommand } from "./run-command";

const RECORDING = {
  width: 40,
  height: 20,
  strokes: [
    {
      color: "#ff0000",
      size: 6,
      points: [
        [5, 10, 0, 1],
        [35, 10, 50, 1],
      ],
    },
  ],
};

const directory = createTemporaryDirectory();

function writeInputFile(name: string, content: string): string {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

const recordingPath = writeInputFile("line.json", JSON.stringify(RECORDING));

test("convert renders a recording at the requested scale", async () => {
  const outputPath = path.join(directory, "line.png");

  await runCommand(["convert", recordingPath, outputPath, "--scale", "2"]);

  const { width, height, data } = PNG.sync.read(readFileSync(outputPath));
  const centerOffset = (20 * width + 40) * 4;
  expect([width, height]).toEqual([80, 40]);
  expect([...data.subarray(centerOffset, centerOffset + 4)]).toEqual([255, 0, 0, 255]);
});

test("inspect describes a converted drawing file", async () => {
  const outputPath = path.join(directory, "line.filbert");
  await runCommand(["convert", recordingPath, outputPath]);

  const output = await runCommand(["inspect", outputPath]);

  expect(JSON.parse(output)).toEqual({
    width: 40,
    height: 20,
    strokeCount: 1,
    historyStepCount: 0,
    warnings: [],
    layers: [{ name: "Layer 1", kind: "paint" }],
  });
});

test("an invalid recording is refused with the path of the invalid field", async () => {
  const inputPath = writeInputFile("bad.json", JSON.stringify({ ...RECORDING, strokes: [{}] }));

  await expect(runCommand(["inspect", inputPath])).rejects.toThrow("strokes[0].points");
});

test("an unknown kind of input is refused by name", async () => {
  await expect(runCommand(["inspect", writeInputFile("notes.txt", "Hello")])).rejects.toThrow(
    "“notes.txt”",
  );
});

test.each([
  [[]],
  [["convert", "a.json"]],
  [["convert", "a.json", "a.png", "--scale", "0"]],
  [["inspect", "a.json", "--fast"]],
])("the arguments %j print the usage", async (args) => {
  await expect(runCommand(args)).rejects.toThrow("Usage:");
});
