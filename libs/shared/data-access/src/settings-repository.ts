import {
  DEFAULT_SETTINGS,
  parseSettings,
  type Settings,
} from '@windlayer/domain';
import type { SettingsStorage } from '@windlayer/platform';

export const SETTINGS_KEY = 'settings';

export class SettingsRepository {
  constructor(private readonly storage: SettingsStorage) {}

  /** Rejects only if the storage cannot be read; invalid content yields defaults. */
  async loadSettings(): Promise<Settings> {
    const json = await this.storage.getItem(SETTINGS_KEY);
    try {
      return parseSettings(JSON.parse(json ?? '{}'));
    } catch {
      return DEFAULT_SETTINGS;
    }
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
}
