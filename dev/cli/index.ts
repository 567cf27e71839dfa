import { CliError } from "./cli-document";
import { runCommand } from "./run-command";

runCommand(process.argv.slice(2)).then(
  (output) => process.stdout.write(output),
  (error: unknown) => {
    console.error(error instanceof CliError ? error.message : error);
    process.exitCode = 1;
  },
);
