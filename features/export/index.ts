export { ExportPdfButton } from "./components/export-pdf-button";
export { ExportProgress } from "./components/export-progress";
export { ExportSheet } from "./components/export-sheet";
export type { ExportFormat } from "./services/export-format";
export { createTimelapseFormat } from "./services/timelapse-format";
