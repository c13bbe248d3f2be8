import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LanguageStorage } from '../devices';

const LANGUAGE_KEY = 'language';

export function createLanguageStorage(): LanguageStorage {
  return {
    read: () => AsyncStorage.getItem(LANGUAGE_KEY),
    write: (language) => AsyncStorage.setItem(LANGUAGE_KEY, language),
  };
}
