import { migrateToVersion1 } from '../../../src/lib/db/migrations/version1';
import { upgradeLastSetup } from '../../../src/lib/db/migrations/version2/lastSetup';
import { LAST_SETUP } from '../../../src/lib/db/storedValues';
import { DEFAULT_SETUP } from '../../../src/lib/lastSetup';
import { createMemoryDatabase } from '../../fakes/sqlJsDatabase';

const VERSION_1_SETUP = { mode: 'classic', radiusM: 50, bearingDeg: 120, chainM: 30, depthM: 6 };

async function upgradeJson(json) {
  const connection = await (await createMemoryDatabase()).openConnection();
  await migrateToVersion1(connection);
  await connection.run("INSERT INTO AppValue (key, json) VALUES ('lastSetup', ?)", [json]);
  await upgradeLastSetup(connection);
  return connection;
}

const upgradeSetup = async (setup) => LAST_SETUP.read(await upgradeJson(JSON.stringify(setup)));

test('keeps the mode, chain and depth, and discards the bearing and the old default radius', async () => {
  expect(await upgradeSetup(VERSION_1_SETUP)).toEqual({ ...DEFAULT_SETUP, mode: 'classic', chainM: 30, depthM: 6 });
});

test('keeps a radius below 9 boat lengths for circles around the anchor only', async () => {
  expect(await upgradeSetup({ ...VERSION_1_SETUP, radiusM: 40 })).toMatchObject({
    anchorRadiusM: 40,
    boatRadiusM: null,
  });
});

test('keeps a larger radius for circles around the boat only', async () => {
  expect(await upgradeSetup({ ...VERSION_1_SETUP, radiusM: 120 })).toMatchObject({
    anchorRadiusM: null,
    boatRadiusM: 120,
  });
});

test('does not fail on malformed JSON', async () => {
  await expect(upgradeJson('{"mode"')).resolves.toBeDefined();
});
