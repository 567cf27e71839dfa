export { UnlockScreen as default } from "@/features/purchase";
