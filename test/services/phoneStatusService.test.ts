import { createTestPhone, createWatchingPhone } from '../support/testPhone';

const setLevel = (phone, levelPct) => phone.state.setState({ battery: { levelPct, isCharging: true } });
const readBattery = async (phone) => (await phone.getServices().phoneStatus.refreshStatus()).battery;

test('reports no draining for a level that fell between readings hours apart', async () => {
  const phone = await createTestPhone();
  await readBattery(phone);
  phone.advanceTime(7_200_000);
  setLevel(phone, 55);
  expect(await readBattery(phone)).toMatchObject({ isDraining: false });
});

test('reports draining that the watch detected, also in a new process', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(13, 0);
  setLevel(phone, 55);
  await phone.feedFixes(13, 0);
  phone.killProcess();
  await phone.getServices().foreground.openApp();
  expect(await readBattery(phone)).toMatchObject({ isDraining: true });
});
