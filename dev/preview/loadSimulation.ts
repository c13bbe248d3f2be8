import { getLocales } from 'expo-localization';

import { createDatabase } from '../../src/lib/db/database';
import { writeSettings } from '../../src/lib/db/settingsRepository';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { openDatabase } from '../../src/services/adapters/database';
import { createLanguageStorage } from '../../src/services/adapters/languageStorage';
import { createSoundPlayer } from '../../src/services/adapters/soundPlayer';
import { createFakePhone } from '../fakes/fakePhone';
import { createHostFileDevices } from '../fakes/hostFileDevices';
import { shareConnection } from './shareConnection';
import { startSimulation, type Simulation } from './simulation';
import { loadSnapshot } from './snapshot';

/** Its own file, so that on a development build simulated nights never enter the real log. */
const DATABASE_NAME = 'swingroom-simulated.db';

/** Sound, SQLite and the language store are the real adapters: they work in a browser too. */
export async function loadSimulation(): Promise<Simulation> {
  const snapshot = await loadSnapshot();
  const openSharedConnection = shareConnection(await openDatabase(DATABASE_NAME));
  if (snapshot.isFirstLaunch) {
    await writeSettings(createDatabase(openSharedConnection), { ...DEFAULT_SETTINGS, isOnboarded: true });
  }

  const phone = createFakePhone(snapshot.timeMs, {
    soundPlayer: createSoundPlayer(),
    languageStorage: createLanguageStorage(),
    openDatabase: openSharedConnection,
    ...createHostFileDevices(),
  });
  phone.state.setState({ languageTags: getLocales().map((locale) => locale.languageTag) });
  return startSimulation(phone, snapshot);
}
