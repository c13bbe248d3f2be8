import * as plurals from 'make-plural';

import da from './locales/da.json';
import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fi from './locales/fi.json';
import fr from './locales/fr.json';
import hr from './locales/hr.json';
import it from './locales/it.json';
import nb from './locales/nb.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import sv from './locales/sv.json';
import tr from './locales/tr.json';
import zh from './locales/zh.json';
import zhHant from './locales/zh-Hant.json';

export type Messages = typeof en;

/** `name` is the language's own name. Plural rules come from make-plural, because Hermes has no `Intl.PluralRules`. */
export const LANGUAGES = {
  da: { name: 'Dansk', messages: da, pluralizer: plurals.da },
  de: { name: 'Deutsch', messages: de, pluralizer: plurals.de },
  en: { name: 'English', messages: en, pluralizer: plurals.en },
  es: { name: 'Español', messages: es, pluralizer: plurals.es },
  fr: { name: 'Français', messages: fr, pluralizer: plurals.fr },
  hr: { name: 'Hrvatski', messages: hr, pluralizer: plurals.hr },
  it: { name: 'Italiano', messages: it, pluralizer: plurals.it },
  nl: { name: 'Nederlands', messages: nl, pluralizer: plurals.nl },
  nb: { name: 'Norsk bokmål', messages: nb, pluralizer: plurals.nb },
  pl: { name: 'Polski', messages: pl, pluralizer: plurals.pl },
  pt: { name: 'Português', messages: pt, pluralizer: plurals.pt },
  fi: { name: 'Suomi', messages: fi, pluralizer: plurals.fi },
  sv: { name: 'Svenska', messages: sv, pluralizer: plurals.sv },
  tr: { name: 'Türkçe', messages: tr, pluralizer: plurals.tr },
  el: { name: 'Ελληνικά', messages: el, pluralizer: plurals.el },
  ru: { name: 'Русский', messages: ru, pluralizer: plurals.ru },
  zh: { name: '简体中文', messages: zh, pluralizer: plurals.zh },
  'zh-Hant': { name: '繁體中文', messages: zhHant, pluralizer: plurals.zh },
} as const;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export function isLanguage(tag: string | null): tag is Language {
  return tag !== null && Object.hasOwn(LANGUAGES, tag);
}
