import { STORAGE_LOCATIONS, type StorageLocation } from "@/services/library/storage-location";

export const LOCATION_LABELS: Record<StorageLocation, string> = {
  device: "On Device",
  cloud: "Cloud Drive",
  folder: "Chosen Folder",
};

export const LOCATION_OPTIONS = STORAGE_LOCATIONS.map((value) => ({
  value,
  label: LOCATION_LABELS[value],
}));
