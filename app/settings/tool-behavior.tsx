export { ToolBehaviorScreen as default } from "@/features/settings";
