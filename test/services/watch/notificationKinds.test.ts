import { listPendingAlarms } from '../../../src/lib/watch/selectors';
import { applyWarningOutput } from '../../../src/services/outputs/warningOutput';
import { listPresented } from '../../support/phoneQueries';
import { createHeadlessPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const setBatteryLevel = (phone, levelPct) => phone.state.setState({ battery: { levelPct, isCharging: false } });

async function listPendingKinds(phone) {
  const { watch } = phone.getServices();
  await watch.handleTick();
  return listPendingAlarms(watch.getState()).map(({ kind }) => kind);
}

describe('with a drag and a low battery', () => {
  async function createPhoneWithTwoAlarms() {
    const phone = await createHeadlessPhone();
    setBatteryLevel(phone, 9);
    // A looping notification is replaced only once it is 12 s old.
    await phone.feedFixes(8, OUTSIDE_M);
    return phone;
  }

  test('the notification names both', async () => {
    const phone = await createPhoneWithTwoAlarms();
    expect(listPresented(phone, 'drag')).toMatchObject([{ title: 'Anchor dragging · Phone battery low' }]);
  });

  test('its action acknowledges both', async () => {
    const phone = await createPhoneWithTwoAlarms();
    await phone.pressAcknowledge('drag');
    expect(await listPendingKinds(phone)).toEqual([]);
  });
});

test("the watchdog's action leaves a drag that it did not show", async () => {
  const phone = await createHeadlessPhone();
  await phone.feedFixes(5, OUTSIDE_M);
  phone.advanceTime(60_000);
  await phone.pressAcknowledge('watchdog');
  expect(await listPendingKinds(phone)).toContain('drag');
});

test("a warning's action leaves a blind alarm that it did not show", async () => {
  const phone = await createHeadlessPhone();
  setBatteryLevel(phone, 20);
  await phone.feedFixes(1, INSIDE_M);
  phone.advanceTime(60_000);
  await phone.pressAcknowledge('battery');
  expect(await listPendingKinds(phone)).toEqual(['blind']);
});

test('a chime that becomes an alarm leaves only the alarm notification', async () => {
  const phone = await createHeadlessPhone();
  setBatteryLevel(phone, 20);
  await phone.feedFixes(3, INSIDE_M);
  setBatteryLevel(phone, 10);
  await phone.feedFixes(1, INSIDE_M);
  expect(listPresented(phone, 'battery')).toMatchObject([{ sound: 'siren' }]);
});

describe('a banner', () => {
  async function applyApproachChange(previousSound, sound) {
    const phone = await createWatchingPhone();
    const createState = (alarmSound) => ({
      ...phone.getWatch(),
      alarms: alarmSound
        ? { approach: { id: 'episode', kind: 'approach', sound: alarmSound, isAcknowledged: false } }
        : {},
    });
    await applyWarningOutput(phone.getServices(), createState(previousSound), createState(sound));
    return phone;
  }

  test('posts nothing', async () => {
    expect(listPresented(await applyApproachChange(null, 'none'), 'approach')).toEqual([]);
  });

  test('chimes when its episode gets louder', async () => {
    const phone = await applyApproachChange('none', 'chime');
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'approach', sound: 'chime' }]);
  });
});
