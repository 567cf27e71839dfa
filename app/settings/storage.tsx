export { StorageScreen as default } from "@/features/settings";
