export { EditorScreen } from "./components/editor-screen";
export { EDITOR_ACTIONS } from "./services/editor-actions";
