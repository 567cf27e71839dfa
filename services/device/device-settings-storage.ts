import { MMKVLoader } from "react-native-mmkv-storage";

import type { SettingsStorage } from "@/services/settings-storage";

export function createDeviceSettingsStorage(): SettingsStorage {
  const storage = new MMKVLoader().withInstanceID("settings").initialize();

  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => void storage.setString(key, value),
    removeItem: (key) => void storage.removeItem(key),
  };
}
