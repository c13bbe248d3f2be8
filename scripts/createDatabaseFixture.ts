// Runs the app's services through a stay and into a second, and saves their database as the fixture of this version.
import { writeFileSync } from 'node:fs';

import { MIGRATIONS } from '../src/lib/db/migrations';
import { computeDestination } from '../src/lib/geo/geodesy';
import { createTestPhone, type TestPhone } from '../test/support/testPhone';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../test/support/watchConstants';

const SWING_FIX_COUNT = 420;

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
  await watch.sendCommand({ type: 'stop' });

  await log.saveText(logEntryId, {
    placeName: 'Ö Bay 锚地',
    notes: 'Sand in 6 m.\nGood holding.',
    manoeuvre: 'Under sail',
  });
  phone.files.pickableUris.push('file:///cache/photo.jpg');
  await log.pickPhotos(logEntryId, 'gallery');
}

async function createFixture(): Promise<void> {
  const phone = await createTestPhone();
  const { foreground, settings } = phone.getServices();
  await foreground.openApp();
  await settings.updateSettings({ units: 'feet', soundId: 'horn', approachPct: 90, theme: 'dark', isOnboarded: true });
  await recordEndedStay(phone);

  // The second watch is left running, one fix short of a drag alarm.
  phone.advanceTime(60_000);
  await phone.startWatch();
  await phone.feedFixes(70, INSIDE_M);
  await phone.feedFixes(4, OUTSIDE_M);

  // The `wx` flag refuses to overwrite the fixture of a released version.
  writeFileSync(`test/fixtures/database-v${MIGRATIONS.length}.sqlite`, phone.sqlite.exportFile(), { flag: 'wx' });
}

void createFixture();
