/** Stores short strings. It is synchronous so that settings are hydrated before the first render. */
export interface SettingsStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
