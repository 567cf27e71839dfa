export { RecentlyDeletedScreen as default } from "@/features/gallery";
