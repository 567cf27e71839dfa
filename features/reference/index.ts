export { PosesSheet } from "./components/poses-sheet";
export { ReferenceSheet } from "./components/reference-sheet";
export { ReferenceWindows } from "./components/reference-windows";
