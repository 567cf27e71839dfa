export { redirectFileUrl as redirectSystemPath } from "@/features/gallery";
