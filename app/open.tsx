export { IncomingFileScreen as default } from "@/features/gallery";
