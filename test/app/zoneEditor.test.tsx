import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  feedFixes,
  flushUpdates,
  launchApp,
  layOutChart,
  openAppWithWatch,
  pressControl,
  typeText,
} from '../support/renderApp';

const getZones = (phone) => phone.getServices().stores.watch.getState().watch.zones;

async function openEditor() {
  await pressControl('More');
  await pressControl(/^Keep-out areas/);
  await layOutChart();
}

/** A new area lies across the south-west rim of the 40 m circle. */
async function openEditorWithArea() {
  const phone = await openAppWithWatch();
  await openEditor();
  await pressControl('Add area');
  return phone;
}

async function dragHandle(id, translationX, translationY) {
  act(() => fireGestureHandler(getByGestureTestId(`chart-${id}-pan`), [{}, {}, { translationX, translationY }]));
  await flushUpdates();
}

async function pressRepeatedly(name, count) {
  for (let index = 0; index < count; index += 1) await pressControl(name);
}

describe('the keep-out editor', () => {
  test('arms a named area on Apply', async () => {
    const phone = await openEditorWithArea();
    await pressControl(/^Rename Area 1/);
    await typeText('Name', "  O'Brien's   礁 ");
    await pressControl('Done');
    await pressControl('Apply');
    expect(getZones(phone)).toMatchObject([{ name: "O'Brien's 礁" }]);
  });

  test('keeps a name that is too long in its field, and says why', async () => {
    await openEditorWithArea();
    await pressControl(/^Rename Area 1/);
    await typeText('Name', 'x'.repeat(41));
    await pressControl('Close');
    expect(screen.getByText('A name can have 40 characters at most.')).toBeOnTheScreen();
  });

  test('refuses an outline that crosses itself', async () => {
    const phone = await openEditorWithArea();
    await dragHandle('vertex0', 200, 40);
    await pressControl('Apply');
    expect(screen.getByText(/^The outline crosses itself/)).toBeOnTheScreen();
    expect(getZones(phone)).toEqual([]);
  });

  test('says that an area needs three corners', async () => {
    await openEditorWithArea();
    await pressControl('Adjust Area 1');
    await pressControl('Next handle');
    await pressRepeatedly('Remove corner', 2);
    expect(screen.getByText('An area needs at least three corners.')).toBeOnTheScreen();
  });

  test('asks before it arms an area that contains the boat', async () => {
    const phone = await openEditorWithArea();
    await pressControl('Adjust Area 1');
    await pressRepeatedly(/^Move 3\sm east/, 5);
    await pressRepeatedly(/^Move 3\sm north/, 5);
    await pressControl('Done');
    await pressControl('Apply');
    expect(getZones(phone)).toEqual([]);
    await pressControl('Apply anyway');
    expect(getZones(phone)).toHaveLength(1);
  });

  test('restores a removed area on Undo', async () => {
    await openEditorWithArea();
    await pressControl('Remove Area 1');
    await pressControl('Undo');
    expect(screen.getByText('Area 1')).toBeOnTheScreen();
  });

  test('asks before it discards a draft', async () => {
    await openEditorWithArea();
    await pressControl('Cancel');
    await pressControl('Keep editing');
    expect(screen.getByText('Area 1')).toBeOnTheScreen();
  });

  test('keeps the draft while an alarm covers it', async () => {
    const phone = await openEditorWithArea();
    await feedFixes(phone, 5, 80);
    await pressControl("I'm on it");
    expect(screen.getByText('Area 1')).toBeOnTheScreen();
  });

  test('leaves an area armed until its removal is applied', async () => {
    const phone = await openEditorWithArea();
    await pressControl('Apply');
    await openEditor();
    await pressControl('Remove Area 1');
    expect(getZones(phone)).toHaveLength(1);
  });

  describe('the hint that the areas stay armed', () => {
    const queryHint = () => screen.queryByText('The current areas stay armed until you apply.');

    beforeEach(async () => {
      await openEditorWithArea();
      await pressControl('Apply');
    });

    test('is shown while the watch is armed', async () => {
      await openEditor();
      expect(queryHint()).toBeOnTheScreen();
    });

    test('is absent during a pause', async () => {
      await pressControl('Pause');
      await pressControl(/^Pause for/);
      await openEditor();
      expect(queryHint()).toBeNull();
    });
  });

  test('reopens a sector as a sector after a restart', async () => {
    const phone = await openAppWithWatch();
    await openEditor();
    await pressControl('Add sector');
    await pressControl('Adjust Sector 1');
    await pressControl('Turn 5° clockwise');
    await pressControl('Done');
    await pressControl('Apply');

    screen.unmount();
    phone.killProcess();
    await launchApp(phone);
    await openEditor();
    expect(screen.getByText('From 200° to 260° true')).toBeOnTheScreen();
  });
});
