import { describeAlarm } from '../../src/i18n/describeAlarm';
import { INSIDE_M } from '../support/watchConstants';
import { createWatchingPhone } from '../support/testPhone';

async function describeFallingBattery(isCharging: boolean) {
  const phone = await createWatchingPhone();
  for (let levelPct = 26; levelPct >= 18; levelPct -= 1) {
    phone.state.setState({ battery: { levelPct, isCharging } });
    await phone.feedFixes(24, INSIDE_M);
  }
  const { watch, settings } = phone.getServices();
  return describeAlarm('battery', watch.getState(), settings.getTranslator());
}

test('the battery alarm of an unplugged phone asks for the charger', async () => {
  expect((await describeFallingBattery(false)).body).toMatch(/^Plug the phone in/);
});

test('the battery alarm of a plugged-in phone asks for another charger', async () => {
  expect((await describeFallingBattery(true)).body).toMatch(/Try another charger/);
});
