import { createTestPhone } from '../support/testPhone';

const EVENING_MS = Date.parse('2026-07-08T18:25Z');

async function createSettings() {
  const phone = await createTestPhone();
  const { settings } = phone.getServices();
  await settings.loadSettings();
  return { phone, settings };
}

test.each(['en', 'el'])('keeps the 24-hour clock of a German phone when the language is %s', async (language) => {
  const { phone, settings } = await createSettings();
  phone.state.setState({ languageTags: ['de-DE'] });
  await settings.setLanguage(language);
  expect(settings.getTranslator().formatDate(EVENING_MS, 'time', 'UTC')).toBe('18:25');
});

test('follows a change to the 12-hour clock', async () => {
  const { phone, settings } = await createSettings();
  phone.state.setState({ clockSettings: { hourCycle: 'h12', timeZone: null } });
  settings.refreshLocale();
  expect(settings.getTranslator().formatDate(EVENING_MS, 'time', 'UTC')).toMatch(/^06:25\spm$/);
});

test('follows a change of time zone within a minute on a locked phone', async () => {
  const { phone, settings } = await createSettings();
  settings.getTranslator().formatDate(EVENING_MS, 'time');
  const { DateTimeFormat } = Intl;
  const timeZone = 'Asia/Kathmandu';
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, timeZone }));
  phone.state.setState({ clockSettings: { hourCycle: 'h23', timeZone } });

  phone.advanceTime(60_000);

  expect(settings.getTranslator().formatDate(EVENING_MS, 'time')).toBe('00:10');
  spy.mockRestore();
});
