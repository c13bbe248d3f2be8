import { isLanguage, type LanguagePreference } from '../i18n/languages';
import { resolveLocale } from '../i18n/resolveLocale';
import { createTranslator, type Translator } from '../i18n/translator';
import { readSettings, writeSettings } from '../lib/db/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import { MINUTE_MS } from '../lib/time';
import type { ServiceDependencies } from './serviceDependencies';

export interface SettingsService {
  getSettings(): Settings;
  getLanguagePreference(): LanguagePreference;
  getTranslator(): Translator;
  /** Rejects if the database cannot be read. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not also be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setLanguage(preference: LanguagePreference): Promise<void>;
  /** Follows a change of the phone's language, hour cycle or time zone. */
  refreshLocale(): void;
}

const LOCALE_MAX_AGE_MS = MINUTE_MS;

export function createSettingsService(
  { devices, database, stores, faults }: Omit<ServiceDependencies, 'settings'>,
  initialTranslator: Translator,
): SettingsService {
  let settings = DEFAULT_SETTINGS;
  let languagePreference: LanguagePreference = 'system';
  let translator = initialTranslator;
  let translatorKey: string | null = null;
  let localeReadAtMs = devices.clock.getTimeMs();

  function publishSettings(): void {
    const { hourCycle, timeZone } = devices.system.getClockSettings();
    const locale = resolveLocale(languagePreference, devices.system.getLanguageTags(), hourCycle);
    localeReadAtMs = devices.clock.getTimeMs();
    // A date formatter keeps the time zone in which it was created, so a new zone needs a new translator. The name is
    // not passed to `Intl`, which throws on a name that it does not list.
    const key = [locale.language, locale.formatTag, hourCycle, timeZone, settings.units].join();
    if (key !== translatorKey) translator = createTranslator(locale, settings.units);
    translatorKey = key;
    stores.settings.setState({ settings, languagePreference, translator });
  }

  return {
    getSettings: () => settings,
    getLanguagePreference: () => languagePreference,
    getTranslator() {
      // The network can change the time zone of a locked phone, whose notifications show times.
      if (Math.abs(devices.clock.getTimeMs() - localeReadAtMs) >= LOCALE_MAX_AGE_MS) publishSettings();
      return translator;
    },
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
