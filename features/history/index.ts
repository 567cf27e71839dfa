export { HistoryPanel } from "./components/history-panel";
export { SnapshotLossDialog } from "./components/snapshot-loss-dialog";
export { addSnapshotLossPrompt } from "./store/snapshot-loss-store";
