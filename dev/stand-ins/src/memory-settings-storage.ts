import type { SettingsStorage } from '@windlayer/platform';

export class MemorySettingsStorage implements SettingsStorage {
  isDiskFull = false;
  private readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDiskFull)
      throw new Error(`Cannot write key ${key}: disk is full`);
    this.items.set(key, value);
  }
}
