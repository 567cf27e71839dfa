export { SELECT_TOOL, SELECTION_ACTIONS } from "./services/select-tool";
