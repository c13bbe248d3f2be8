// Runs the app's services through a stay and into a second, and saves their database and their backup as the fixtures of
// the current format versions.
import { existsSync, writeFileSync } from 'node:fs';

import { BACKUP_VERSION } from '../src/lib/backup/backupFormat';
import { MIGRATIONS } from '../src/lib/db/migrations';
import { computeDestination } from '../src/lib/geo/geodesy';
import { HOUR_MS } from '../src/lib/time';
import type { Zone } from '../src/lib/watch/zone';
import { createTestPhone, SETUP, type TestPhone } from '../test/support/testPhone';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../test/support/watchConstants';

const SWING_FIX_COUNT = 420;
const ROCKS: Zone = {
  id: 'rocks',
  name: 'Rocks',
  corners: [250, 270, 290].map((bearingDeg, index) => computeDestination(CENTRE, index === 1 ? 35 : 70, bearingDeg)),
};

/** The fixture of a released version is never replaced. */
function writeFixture(name: string, bytes: Uint8Array): void {
  const filePath = `test/fixtures/${name}`;
  if (existsSync(filePath)) console.log(`${filePath} exists and is kept`);
  else writeFileSync(filePath, bytes);
}

async function recordEndedStay(phone: TestPhone): Promise<void> {
  const { watch, drop, log } = phone.getServices();
  await drop.markDrop(phone.createFix(0));
  await phone.feedFixes(3, INSIDE_M);
  phone.advanceTime(1_000);
  await phone.startWatch();
  const logEntryId = phone.getWatch()?.logEntryId ?? '';

  const anchor = computeDestination(CENTRE, 12, 315);
  for (let index = 1; index <= SWING_FIX_COUNT; index += 1) {
    await phone.feedFixes(1, 0, computeDestination(anchor, 18, 75 + (120 * index) / SWING_FIX_COUNT));
  }
  await watch.sendCommand({
    type: 'answerOffer',
    estimateId: phone.getWatch()?.swing.offer?.id ?? '',
    isAccepted: true,
  });
  await watch.sendCommand({ type: 'pause', reason: 'pause' });
  await phone.feedFixes(2, INSIDE_M);
  await watch.sendCommand({ type: 'resume' });
  await phone.feedFixes(5, OUTSIDE_M);
  await phone.pressAcknowledge();
  await watch.sendCommand({ type: 'addChain', lengthM: 10 });
  await watch.sendCommand({ type: 'pause', reason: 'reanchor' });
  await phone.feedFixes(1, INSIDE_M);
  await watch.sendCommand({ type: 'markAnchorDrop', position: CENTRE });
  await watch.sendCommand({ type: 'reanchor', circle: SETUP.circle });
  await watch.sendCommand({ type: 'editZones', zones: [ROCKS] });
  await phone.feedFixes(5, -33);
  await phone.pressAcknowledge();
  await watch.sendCommand({ type: 'goAshore', durationMs: HOUR_MS });
  await phone.feedFixes(2, INSIDE_M);
  await watch.sendCommand({ type: 'resume' });
  await watch.sendCommand({ type: 'stop' });

  await log.saveText(logEntryId, {
    placeName: 'Ö Bay 锚地',
    notes: 'Sand in 6 m.\nGood holding.',
    manoeuvre: 'Under sail',
  });
  await log.saveGround(logEntryId, { seabed: 'sand', holding: 'fair' });
  phone.files.pickableUris.push('file:///cache/photo.jpg');
  await log.pickPhotos(logEntryId, 'gallery');
}

async function createFixtures(): Promise<void> {
  const phone = await createTestPhone();
  const { foreground, settings, backup } = phone.getServices();
  await foreground.openApp();
  await settings.updateSettings({
    units: 'feet',
    soundId: 'horn',
    approachPct: 90,
    theme: 'dark',
    draughtM: 1.8,
    chartLayer: 'satellite',
    isOnboarded: true,
  });
  await recordEndedStay(phone);

  // The second watch is left running, one fix short of a drag alarm.
  phone.advanceTime(60_000);
  await phone.startWatch({ ...SETUP, zones: [ROCKS] });
  await phone.feedFixes(70, INSIDE_M);
  await phone.feedFixes(4, OUTSIDE_M);

  await backup.shareBackup({ signal: new AbortController().signal, onProgress: () => undefined });
  const chunks = phone.files.sharedFiles.flatMap((file) => file.chunks).map((chunk) => Buffer.from(chunk));
  writeFixture(`backup-v${BACKUP_VERSION}.zip`, Buffer.concat(chunks));
  writeFixture(`database-v${MIGRATIONS.length}.sqlite`, phone.sqlite.exportFile());
}

void createFixtures();
