// Each test kills the process at every device call and SQL statement of one event in turn.
import { startKillableProcess } from '../../support/phoneFaults';
import { countRows, getOutputs, getStoredStatus, listSoundTimesS, NO_OUTPUTS } from '../../support/phoneQueries';
import { createTestPhone, createWatchingPhone, SETUP } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const PAUSE = { type: 'pause', reason: 'pause' };

async function listPhonesKilledDuring(preparePhone, runEvent) {
  const phones = [];
  for (let callCount = 0; ; callCount += 1) {
    const phone = await preparePhone();
    const { services, runUntilKilled } = startKillableProcess(phone);
    await services.watch.resumeWatch();
    if (!(await runUntilKilled(callCount, () => runEvent(phone, services)))) break;
    phones.push(phone);
  }
  if (phones.length < 5) throw new Error(`expected at least 5 kill points, found ${phones.length}`);
  return phones;
}

function listPhonesKilledDuringAlarmFix() {
  return listPhonesKilledDuring(
    async () => {
      const phone = await createWatchingPhone();
      await phone.feedFixes(4, OUTSIDE_M);
      phone.advanceTime(5000);
      return phone;
    },
    (phone) => phone.fixSource.deliverFixes([phone.createFix(OUTSIDE_M)]),
  );
}

const listPhonesKilledDuringCommand = (command, preparePhone = createWatchingPhone) =>
  listPhonesKilledDuring(preparePhone, (_phone, { watch }) => watch.sendCommand(command));

test('a kill during the alarming fix leaves the alarm to sound at the next', async () => {
  for (const phone of await listPhonesKilledDuringAlarmFix()) {
    await phone.feedFixes(1, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  }
});

test('a kill during the alarming fix logs the drag once', async () => {
  for (const phone of await listPhonesKilledDuringAlarmFix()) {
    await phone.feedFixes(2, OUTSIDE_M);
    expect(countRows(phone, "AlarmEvent WHERE kind = 'drag'")).toBe(1);
  }
});

test('a kill during a fix loses no other track point', async () => {
  for (const phone of await listPhonesKilledDuringAlarmFix()) {
    expect(countRows(phone, 'TrackPoint')).toBeGreaterThanOrEqual(5);
  }
});

test('a kill during Start never leaves a stored watch without a watchdog', async () => {
  const phones = await listPhonesKilledDuring(createTestPhone, (phone, { position, start }) => {
    position.handleFix(phone.createFix(0));
    return start.startWatch(SETUP);
  });
  const scheduledKinds = phones.filter(getStoredStatus).map((phone) => getOutputs(phone).scheduledKinds);
  expect(new Set(scheduledKinds.map(String))).toEqual(new Set(['watchdog']));
});

test('a kill during Pause causes no false watchdog while fixes arrive', async () => {
  for (const phone of await listPhonesKilledDuringCommand(PAUSE)) {
    await phone.feedFixes(14, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
  }
});

test('a kill during Resume never leaves an active watch with the watchdog of its pause', async () => {
  const phones = await listPhonesKilledDuringCommand({ type: 'resume' }, async () => {
    const phone = await createWatchingPhone();
    await phone.getServices().watch.sendCommand(PAUSE);
    return phone;
  });
  for (const phone of phones) {
    phone.advanceTime(60_000);
    expect(getStoredStatus(phone) === 'paused' || listSoundTimesS(phone, 'watchdog').length > 0).toBe(true);
  }
});

test('a kill during Stop leaves a complete watch, or nothing once the orphaned watchdog is acknowledged', async () => {
  for (const phone of await listPhonesKilledDuringCommand({ type: 'stop' })) {
    phone.advanceTime(60_000);
    await phone.pressAcknowledge();
    const runningOutputs = { isLocating: true, scheduledKinds: expect.arrayContaining(['watchdog']) };
    expect(getOutputs(phone)).toMatchObject(getStoredStatus(phone) === 'ended' ? NO_OUTPUTS : runningOutputs);
  }
});
