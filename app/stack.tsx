export { StackScreen as default } from "@/features/gallery";
