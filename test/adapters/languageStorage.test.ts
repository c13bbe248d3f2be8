import { createLanguageStorage } from '../../src/services/adapters/languageStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads the language that another instance wrote', async () => {
  await createLanguageStorage().write('de');
  expect(await createLanguageStorage().read()).toBe('de');
});
