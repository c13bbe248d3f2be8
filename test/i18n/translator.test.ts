import { LANGUAGES } from '../../src/i18n/languages';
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
  const { few } = LANGUAGES.pl.messages.readiness.problemCount;
  expect(createTestTranslator('pl').t('readiness.problemCount', { count: 22 })).toBe(few.replace('%{count}', '22'));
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
  [100_000, '1 min'],
  [10_800_000, '3 h'],
  [136_800_000, '1 d 14 h'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(normaliseSpaces(createTestTranslator('en').formatDuration(durationMs))).toBe(expected);
});

test.each([
  [-1, '0 s'],
  [4_200, '5 s'],
  [100_000, '1 min 40 s'],
  [120_000, '2 min'],
  [1_770_000, '30 min'],
  [10_740_001, '3 h'],
])('formats a countdown of %d ms as "%s"', (remainingMs, expected) => {
  expect(normaliseSpaces(createTestTranslator('en').formatCountdown(remainingMs))).toBe(expected);
});

test.each([
  [0.41, '0.8 kn'],
  [1852 / 3600, '1.0 kn'],
])('formats %d m/s as "%s"', (speedMps, expected) => {
  expect(normaliseSpaces(createTestTranslator('en', 'feet').formatSpeed(speedMps))).toBe(expected);
});

describe.each(Object.keys(LANGUAGES))('a time in %s', (language) => {
  const formatTime = (hourCycle, isoTime) =>
    createTranslator(resolveLocale(language, ['ja-JP'], hourCycle), 'metres').formatDate(
      Date.parse(isoTime),
      'time',
      'UTC',
    );

  test('follows a 24-hour phone', () => {
    expect(formatTime('h23', '2026-07-08T18:25Z')).toMatch(/^18[:.]25$/);
  });

  test('follows a 12-hour phone', () => {
    expect(formatTime('h12', '2026-07-08T18:25Z')).toMatch(/06[:.]25/);
  });
});

test('rounds a bearing just below north to 000°', () => {
  expect(createTestTranslator('en').formatBearing(359.7)).toBe('000°');
});
