export const REMOTE_LOCATIONS = ["cloud", "folder"] as const;
export const STORAGE_LOCATIONS = ["device", ...REMOTE_LOCATIONS] as const;

export type RemoteStorageLocation = (typeof REMOTE_LOCATIONS)[number];
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];
