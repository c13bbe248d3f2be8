import * as pluralCategories from 'make-plural/pluralCategories';

import { LANGUAGES } from '../../src/i18n/languages';

const isPlural = (value) => typeof value === 'object' && 'other' in value;

/** Returns [key, message] pairs. A plural object is one message. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' || isPlural(value) ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

const listTexts = (message) => (isPlural(message) ? Object.values(message) : [message]);
const listPlaceholders = (text) => (text.match(/%\{\w+\}/g) ?? []).sort().join();
const PLURAL_CATEGORIES = new Map(Object.entries(pluralCategories));
const ENGLISH = new Map(listMessages(LANGUAGES.en.messages));

test('there are 18 languages', () => {
  expect(Object.keys(LANGUAGES).sort().join(' ')).toBe('da de el en es fi fr hr it nb nl pl pt ru sv tr zh zh-Hant');
});

describe.each(Object.keys(LANGUAGES))('%s', (tag) => {
  const messages = listMessages(LANGUAGES[tag].messages);

  test('has the keys of English', () => {
    expect(messages.map(([key]) => key).sort()).toEqual([...ENGLISH.keys()].sort());
  });

  test('has the placeholders of English', () => {
    const mismatches = messages.filter(([key, message]) => {
      const expected = listPlaceholders(listTexts(ENGLISH.get(key)).at(-1));
      return listTexts(message).some((text) => listPlaceholders(text) !== expected);
    });
    expect(mismatches).toEqual([]);
  });

  test('has each plural form of the language', () => {
    const expected = [...PLURAL_CATEGORIES.get(tag.split('-')[0]).cardinal].sort().join();
    const forms = messages
      .filter(([, message]) => isPlural(message))
      .map(([, message]) => Object.keys(message).sort().join());
    expect(new Set(forms)).toEqual(new Set([expected]));
  });

  test('has no empty message', () => {
    expect(messages.filter(([, message]) => listTexts(message).some((text) => text.trim() === ''))).toEqual([]);
  });
});
