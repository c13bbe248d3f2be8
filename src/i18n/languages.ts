import * as cardinals from 'make-plural/cardinals';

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
  da: { name: 'Dansk', messages: da, pluralizer: cardinals.da },
  de: { name: 'Deutsch', messages: de, pluralizer: cardinals.de },
  en: { name: 'English', messages: en, pluralizer: cardinals.en },
  es: { name: 'Español', messages: es, pluralizer: cardinals.es },
  fr: { name: 'Français', messages: fr, pluralizer: cardinals.fr },
  hr: { name: 'Hrvatski', messages: hr, pluralizer: cardinals.hr },
  it: { name: 'Italiano', messages: it, pluralizer: cardinals.it },
  nl: { name: 'Nederlands', messages: nl, pluralizer: cardinals.nl },
  nb: { name: 'Norsk bokmål', messages: nb, pluralizer: cardinals.nb },
  pl: { name: 'Polski', messages: pl, pluralizer: cardinals.pl },
  pt: { name: 'Português', messages: pt, pluralizer: cardinals.pt },
  fi: { name: 'Suomi', messages: fi, pluralizer: cardinals.fi },
  sv: { name: 'Svenska', messages: sv, pluralizer: cardinals.sv },
  tr: { name: 'Türkçe', messages: tr, pluralizer: cardinals.tr },
  el: { name: 'Ελληνικά', messages: el, pluralizer: cardinals.el },
  ru: { name: 'Русский', messages: ru, pluralizer: cardinals.ru },
  zh: { name: '简体中文', messages: zh, pluralizer: cardinals.zh },
  'zh-Hant': { name: '繁體中文', messages: zhHant, pluralizer: cardinals.zh },
} as const;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export function isLanguage(tag: string | null): tag is Language {
  return tag !== null && Object.hasOwn(LANGUAGES, tag);
}
