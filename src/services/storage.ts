/** Unencrypted storage, for public data only. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Encrypted storage that never leaves the device. */
export interface SecureStorage extends KeyValueStorage {
  clear(): Promise<void>;
}
