import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { Printer } from "@/services/printer";

import { prepareDestination } from "./device-file-system";

export function createDevicePrinter(): Printer {
  return {
    async printToFile({ html, pageSizePt }, path) {
      const { uri } = await printToFileAsync({ html, ...pageSizePt });
      await new File(uri).move(prepareDestination(path));
    },
  };
}
