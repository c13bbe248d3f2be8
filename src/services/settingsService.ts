import { isLanguage, type LanguagePreference } from '../i18n/languages';
import { resolveLocale } from '../i18n/resolveLocale';
import { createTranslator } from '../i18n/translator';
import { readSettings, writeSettings } from '../lib/db/settingsRepository';
import type { Settings } from '../lib/settings';
import type { ServiceDependencies } from './serviceDependencies';

export interface SettingsService {
  /** Rejects if the database cannot be read. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not also be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setLanguage(preference: LanguagePreference): Promise<void>;
  /** Follows a change of the phone's language or time zone. */
  refreshLocale(): void;
}

export function createSettingsService({ devices, database, stores, faults }: ServiceDependencies): SettingsService {
  let translatorKey: string | null = null;

  function publishSettings(settings: Settings, languagePreference: LanguagePreference): void {
    const locale = resolveLocale(languagePreference, devices.system.getLanguageTags());
    // A date formatter keeps the time zone in which it was created.
    const key = [locale.language, locale.formatTag, settings.units, new Date().getTimezoneOffset()].join();
    const translator =
      key === translatorKey ? stores.settings.getState().translator : createTranslator(locale, settings.units);
    translatorKey = key;
    stores.settings.setState({ settings, languagePreference, translator });
  }

  return {
    async loadSettings() {
      // The language comes first, so that a database failure is explained in it.
      await faults.runReported('storage', async () => {
        const language = await devices.languageStorage.read();
        publishSettings(stores.settings.getState().settings, isLanguage(language) ? language : 'system');
      });
      publishSettings(await readSettings(database), stores.settings.getState().languagePreference);
    },
    updateSettings(changes) {
      const current = stores.settings.getState();
      const settings = { ...current.settings, ...changes };
      publishSettings(settings, current.languagePreference);
      return writeSettings(database, settings);
    },
    refreshLocale() {
      const { settings, languagePreference } = stores.settings.getState();
      publishSettings(settings, languagePreference);
    },
    setLanguage(preference) {
      publishSettings(stores.settings.getState().settings, preference);
      return devices.languageStorage.write(preference);
    },
  };
}
