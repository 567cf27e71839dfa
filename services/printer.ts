import type { PrintDocument } from "@/engine/formats/pdf/print-document";

export interface Printer {
  /** Lays out the HTML with the system's print engine and writes a PDF to a `FileSystem` path. */
  printToFile(printDocument: PrintDocument, path: string): Promise<void>;
}
