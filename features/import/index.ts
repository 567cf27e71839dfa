export { ImportDialog } from "./components/import-dialog";
export { ImportSourceSheet } from "./components/import-source-sheet";
export { importFiles } from "./services/import-files";
export { BRUSH_FAILURE_TITLE } from "./services/import-text";
export {
  createLoadedFile,
  pickImportFiles,
  pickImportPhoto,
  type SourceFile,
} from "./services/source-files";
