import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { loadNodeSkia } from "@/dev/node-skia";
import type { InputFile } from "@/engine/formats/import/importer";
import { isObjName, listObjCompanions } from "@/engine/formats/model/model-files";
import { createScheduler } from "@/engine/jobs/scheduler";
import { createRenderContext } from "@/engine/render/render-context";

import { CliError } from "./cli-document";
import { describeDocument } from "./describe-document";
import { getExporter } from "./exporters";
import { importDocument } from "./importers";
import { parseCommand } from "./parse-command";

async function readInputFile(inputPath: string): Promise<InputFile> {
  const buffer = await readFile(inputPath).catch((error: Error) => {
    throw new CliError(`“${inputPath}” couldn’t be read. ${error.message}`);
  });
  return { name: path.basename(inputPath), bytes: new Uint8Array(buffer) };
}

/** Stands in for picking an OBJ file together with the materials and images in its directory. */
async function readCompanions(inputPath: string): Promise<InputFile[]> {
  if (!isObjName(inputPath)) return [];
  const directory = path.dirname(inputPath);
  const entries = listObjCompanions(await readdir(directory, { withFileTypes: true }));
  return Promise.all(entries.map(({ name }) => readInputFile(path.join(directory, name))));
}

async function writeOutputFile(outputPath: string, bytes: Uint8Array): Promise<void> {
  await writeFile(outputPath, bytes).catch((error: Error) => {
    throw new CliError(`“${outputPath}” couldn’t be written. ${error.message}`);
  });
}

/** Returns the text for standard output. Rejects with a CliError for a refusal. */
export async function runCommand(args: string[]): Promise<string> {
  const command = parseCommand(args);
  const inputFile = {
    ...(await readInputFile(command.inputPath)),
    companions: await readCompanions(command.inputPath),
  };
  const context = createRenderContext(await loadNodeSkia());
  const scheduler = createScheduler(setImmediate);
  const cliDocument = await scheduler.runJob(importDocument(inputFile, context));
  if (command.name === "inspect")
    return `${JSON.stringify(describeDocument(cliDocument), null, 2)}\n`;

  const exportDrawing = getExporter(path.extname(command.outputPath));
  const bytes = await scheduler.runJob(
    exportDrawing(context, cliDocument.drawing, command.options),
  );
  await writeOutputFile(command.outputPath, bytes);
  return "";
}
