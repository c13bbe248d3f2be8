import { isLanguage, type LanguagePreference } from '../i18n/languages';
import { resolveLocale } from '../i18n/resolveLocale';
import { createTranslator, type Translator } from '../i18n/translator';
import { readSettings, writeSettings } from '../lib/db/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import type { ServiceDependencies } from './serviceDependencies';

export interface SettingsService {
  getSettings(): Settings;
  getTranslator(): Translator;
  /** Rejects if the database cannot be read. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not also be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setLanguage(preference: LanguagePreference): Promise<void>;
  /** Follows a change of the phone's language or time zone. */
  refreshLocale(): void;
}

export function createSettingsService(
  { devices, database, stores, faults }: Omit<ServiceDependencies, 'settings'>,
  initialTranslator: Translator,
): SettingsService {
  let settings = DEFAULT_SETTINGS;
  let languagePreference: LanguagePreference = 'system';
  let translator = initialTranslator;
  let translatorKey: string | null = null;

  function publishSettings(): void {
    const locale = resolveLocale(languagePreference, devices.system.getLanguageTags());
    // A date formatter keeps the time zone in which it was created.
    const key = [locale.language, locale.formatTag, settings.units, new Date().getTimezoneOffset()].join();
    if (key !== translatorKey) translator = createTranslator(locale, settings.units);
    translatorKey = key;
    stores.settings.setState({ settings, languagePreference, translator });
  }

  return {
    getSettings: () => settings,
    getTranslator: () => translator,
    async loadSettings() {
      // The language comes first, so that a database failure is explained in it.
      await faults.runAndReportFault('storage', async () => {
        const language = await devices.languageStorage.read();
        languagePreference = isLanguage(language) ? language : 'system';
        publishSettings();
      });
      settings = await readSettings(database);
      publishSettings();
    },
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      publishSettings();
      return writeSettings(database, settings);
    },
    refreshLocale: publishSettings,
    setLanguage(preference) {
      languagePreference = preference;
      publishSettings();
      return devices.languageStorage.write(preference);
    },
  };
}
