import { en as enPlural } from 'make-plural/cardinals';

import enBase from './locales/en.json';
import logStrings from './logStrings.json';

const en = { ...enBase, ...logStrings };

export type Messages = typeof en;

/** `name` is the language's own name. Plural rules come from make-plural, because Hermes has no `Intl.PluralRules`. */
export const LANGUAGES = {
  en: { name: 'English', messages: en, pluralizer: enPlural },
} as const;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export function isLanguage(tag: string | null): tag is Language {
  return tag !== null && Object.hasOwn(LANGUAGES, tag);
}
