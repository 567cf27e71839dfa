import type { StorageLocation } from "@/services/library/storage-location";

export const LOCATION_LABELS: Record<StorageLocation, string> = {
  device: "On Device",
  cloud: "Cloud Drive",
  folder: "Chosen Folder",
};
