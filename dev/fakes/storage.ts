import type {SecureStorage} from '../../src/services/storage';

/** The part of the browser's `localStorage` that lets the preview survive a reload. */
export interface BackingStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export class FakeStorage implements SecureStorage {
  readonly items: Map<string, string>;

  constructor(
    private readonly name: string,
    private readonly backingStorage?: BackingStorage,
  ) {
    this.items = new Map(JSON.parse(backingStorage?.getItem(name) ?? '[]'));
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
    this.writeBackingStorage();
  }

  async removeItem(key: string) {
    this.items.delete(key);
    this.writeBackingStorage();
  }

  async clear() {
    this.items.clear();
    this.writeBackingStorage();
  }

  private writeBackingStorage() {
    this.backingStorage?.setItem(this.name, JSON.stringify([...this.items]));
  }
}
