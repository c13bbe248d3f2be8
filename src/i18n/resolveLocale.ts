import { isLanguage, type Language, type LanguagePreference } from './languages';

export interface ResolvedLocale {
  readonly language: Language;
  /** For numbers and dates. It keeps the phone's region where the languages agree. */
  readonly formatTag: string;
  /** Without it, the default of `formatTag` applies. */
  readonly hourCycle?: 'h12' | 'h23';
}

export function resolveLocale(
  preference: LanguagePreference,
  deviceTags: readonly string[],
  hourCycle?: ResolvedLocale['hourCycle'],
): ResolvedLocale {
  const deviceLanguages = deviceTags.map(toLanguageTag);
  const language = preference === 'system' ? (deviceLanguages.find(isLanguage) ?? 'en') : preference;
  return { language, formatTag: deviceTags[deviceLanguages.indexOf(language)] ?? language, hourCycle };
}

function toLanguageTag(deviceTag: string): string {
  if (/^zh-(Hant|TW|HK|MO)\b/.test(deviceTag)) return 'zh-Hant';
  if (/^(no|nn)\b/.test(deviceTag)) return 'nb';
  return deviceTag.replace(/-.*/, '');
}
