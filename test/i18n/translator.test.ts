import { resolveLocale } from '../../src/i18n/resolveLocale';
import { createTranslator } from '../../src/i18n/translator';

const createTestTranslator = (language, units = 'metres') => createTranslator({ language, formatTag: language }, units);
const normaliseSpaces = (text) => text.replaceAll('\u00a0', ' ');

describe('resolveLocale', () => {
  test.each([
    [['de-AT'], 'de'],
    [['ja-JP', 'fr-CA'], 'fr'],
    [['ja-JP'], 'en'],
    [['no-NO'], 'nb'],
    [['zh-Hans-HK'], 'zh'],
    [['zh-Hant-CN'], 'zh-Hant'],
    [['zh-TW'], 'zh-Hant'],
    [[], 'en'],
  ])('resolves the phone languages %j to %s', (deviceTags, expected) => {
    expect(resolveLocale('system', deviceTags).language).toBe(expected);
  });

  test("formats with the phone's region when the languages agree", () => {
    expect(resolveLocale('en', ['de-DE', 'en-GB']).formatTag).toBe('en-GB');
  });

  test("formats with the chosen language when the phone's differs", () => {
    expect(resolveLocale('fi', ['en-US']).formatTag).toBe('fi');
  });
});

test('selects Polish plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules');
  const texts = [1, 2, 5, 22].map((count) =>
    createTestTranslator('pl').t('outcome.drag', { count }).replace(/\d+/, ''),
  );
  expect(texts.map((text) => texts.indexOf(text))).toEqual([0, 1, 2, 1]);
  expect(pluralRules).not.toHaveBeenCalled();
});

test("uses the language's decimal separator", () => {
  expect(normaliseSpaces(createTestTranslator('de').formatExactLength(12.5))).toBe('12,5 m');
});

test('converts lengths to feet', () => {
  expect(normaliseSpaces(createTestTranslator('en', 'feet').formatLength(30))).toBe('98 ft');
});

test.each([
  [0, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [22_320_000, '6 h 12 min'],
  [136_800_000, '1 d 14 h'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(normaliseSpaces(createTestTranslator('en').formatDuration(durationMs))).toBe(expected);
});

test('rounds a bearing just below north to 000°', () => {
  expect(createTestTranslator('en').formatBearing(359.7)).toBe('000°');
});
