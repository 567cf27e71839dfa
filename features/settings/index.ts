export { LicensesScreen } from "./components/licenses-screen";
export { SettingsScreen } from "./components/settings-screen";
export { StorageScreen } from "./components/storage-screen";
export { ToolBehaviorScreen } from "./components/tool-behavior-screen";
export { ToolUpdatePrompt } from "./components/tool-update-prompt";
export { useApplySettings } from "./hooks/use-apply-settings";
