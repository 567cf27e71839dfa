export { SearchScreen as default } from "@/features/gallery";
