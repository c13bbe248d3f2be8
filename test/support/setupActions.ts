import { feedFixes, openApp, pressControl, typeText } from './renderApp';

export const listWatches = (phone) => phone.sqlite.selectRows('SELECT * FROM Watch');

export async function openSetWatch(options = {}) {
  const phone = await openApp(options);
  await pressControl('Set anchor watch');
  return phone;
}

export async function openClassic(options = {}) {
  const phone = await openSetWatch(options);
  await pressControl('Classic', 'radio');
  return phone;
}

export async function fillClassic({ bearing = '90', chain = '30', depth = '10' } = {}) {
  await typeText('Bearing', bearing);
  await typeText('Chain', chain);
  await typeText('Depth', depth);
}

/** Marks the drop at `CENTRE`, and moves the boat 28 m from it. */
export async function markDrop(phone) {
  await pressControl('Anchor down');
  for (const distanceM of [10, 20, 28]) await feedFixes(phone, 1, distanceM);
}

export async function openAppWithDrop(options = {}) {
  const phone = await openApp(options);
  await markDrop(phone);
  return phone;
}

/** Starts and stops a watch with the current form, and returns to the Map with the boat at `CENTRE`. */
export async function runWatch(phone) {
  await pressControl('Start');
  await pressControl('Stop');
  await pressControl('Stop watch');
  await feedFixes(phone, 1, 0);
}
