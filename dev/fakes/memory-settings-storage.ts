import type { SettingsStorage } from "@/services/settings-storage";

export function createMemorySettingsStorage(): SettingsStorage {
  const values = new Map<string, string>();

  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}
