import { parseArgs } from "node:util";

import { z } from "zod";

import { CliError } from "./cli-document";

const USAGE = `Usage:
  npm run -s cli -- inspect <input>
  npm run -s cli -- convert <input> <output> [--scale N] [--color-space srgb|p3|cmyk] [--bit-depth 8|16]`;

const optionsSchema = z.object({
  scale: z.coerce.number().positive().default(1),
  "color-space": z.enum(["srgb", "p3", "cmyk"]).default("srgb"),
  "bit-depth": z.coerce
    .number()
    .pipe(z.literal([8, 16]))
    .default(8),
});

export interface ConvertOptions {
  readonly scale: number;
  readonly colorSpace: "srgb" | "p3" | "cmyk";
  readonly bitDepth: 8 | 16;
}

export type Command =
  | { readonly name: "inspect"; readonly inputPath: string }
  | {
      readonly name: "convert";
      readonly inputPath: string;
      readonly outputPath: string;
      readonly options: ConvertOptions;
    };

function splitArguments(args: string[]): { positionals: string[]; values: unknown } {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: "string" as const }]),
  );
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new CliError(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  }
}

function parseOptions(values: unknown): ConvertOptions {
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new CliError(`${z.prettifyError(error)}\n${USAGE}`);
  return { scale: data.scale, colorSpace: data["color-space"], bitDepth: data["bit-depth"] };
}

export function parseCommand(args: string[]): Command {
  const { positionals, values } = splitArguments(args);
  const [name, inputPath, outputPath] = positionals;
  if (name === "inspect" && positionals.length === 2) return { name, inputPath };
  if (name === "convert" && positionals.length === 3) {
    return { name, inputPath, outputPath, options: parseOptions(values) };
  }
  throw new CliError(USAGE);
}
