import { act, screen } from '@testing-library/react-native';

import { SPECIAL_CHARACTER_NAME } from '../support/logFixtures';
import { openEntry, openRunningEntry } from '../support/logNavigation';
import { feedFixes, flushUpdates, launchApp, openAppWithWatch, pressControl, typeText } from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { OUTSIDE_M } from '../support/watchConstants';

async function openEditor() {
  const phone = await openEntry();
  await pressControl('Edit entry');
  return phone;
}

async function typeOnFullDisk() {
  silenceConsole('error');
  const phone = await openEditor();
  phone.state.setState({ storageFault: 'write' });
  await typeText('Notes', 'Soft mud');
  return phone;
}

test('shows the typed notes and manoeuvre in the entry', async () => {
  await openEditor();
  await typeText('Notes', 'Sand in 6 m');
  await typeText('Anchoring manoeuvre', 'Set first time');
  await pressControl('Done');
  for (const text of ['Sand in 6 m', 'Set first time']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('keeps a typed name after Back, and shows it in the list', async () => {
  await openEditor();
  await typeText('Place name', SPECIAL_CHARACTER_NAME);
  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Anchor log' })).toBeOnTheScreen();
  expect(screen.getByText(SPECIAL_CHARACTER_NAME)).toBeOnTheScreen();
});

test('returns to the position when the name is cleared', async () => {
  await openEditor();
  await typeText('Place name', '  ');
  await pressControl('Done');
  expect(screen.getByRole('heading', { name: /^54° 28.2′ N/ })).toBeOnTheScreen();
});

test('keeps typed text through an alarm', async () => {
  const phone = await openAppWithWatch();
  await openRunningEntry();
  await pressControl('Add notes');
  await typeText('Notes', 'Wind is picking u');

  await feedFixes(phone, 5, OUTSIDE_M);
  await pressControl("I'm on it");

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wind is picking u');
});

test('keeps typed text when the app is killed', async () => {
  const phone = await openEditor();
  await typeText('Notes', 'Half a sent');

  screen.unmount();
  phone.killProcess();
  await launchApp(phone);
  await pressControl('Log');
  await pressControl(/^Heron Sound/);

  expect(screen.getByText('Half a sent')).toBeOnTheScreen();
});

test('shows a counter only near the limit', async () => {
  await openEditor();
  await typeText('Place name', 'x'.repeat(190));
  expect(screen.getAllByText(/^\d+ \/ /).map((element) => element.props.children)).toEqual(['190 / 200']);
});

test('refuses an over-long paste with a message, and keeps what was typed', async () => {
  await openEditor();
  await typeText('Notes', 'Mud');
  await typeText('Notes', `Mud${'x'.repeat(20_000)}`);
  expect(screen.getByText('That text is too long and was not added. Character limit: 20,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mud');
});

describe('an entry that is reopened after a failed save', () => {
  async function reopenUnsavedEntry() {
    await typeOnFullDisk();
    await pressControl('Done');
    await pressControl('Back');
    await pressControl(/^Heron Sound/);
  }

  test('shows the save error', async () => {
    await reopenUnsavedEntry();
    expect(screen.getByText(/^Your text is not saved yet/)).toBeOnTheScreen();
  });

  test('keeps the unsaved text', async () => {
    await reopenUnsavedEntry();
    expect(screen.getByText('Soft mud')).toBeOnTheScreen();
  });
});

test('saves the text on a retry', async () => {
  const phone = await typeOnFullDisk();
  phone.state.setState({ storageFault: 'none' });
  await pressControl('Try again');
  expect(screen.queryByText(/^Your text is not saved yet/)).toBeNull();
  expect(phone.sqlite.selectRows('SELECT notes FROM LogEntry')).toEqual([{ notes: 'Soft mud' }]);
});

test('withdraws the save error once the maintenance has saved the text', async () => {
  const phone = await typeOnFullDisk();
  phone.state.setState({ storageFault: 'none' });
  await act(() => phone.getServices().log.runMaintenance());
  await flushUpdates();
  expect(screen.queryByText(/^Your text is not saved yet/)).toBeNull();
});

test('shows the edited notes when the entry is opened again', async () => {
  await openEditor();
  await typeText('Notes', 'Mud and weed');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl(/^Heron Sound/);
  expect(screen.getByText('Mud and weed')).toBeOnTheScreen();
});

describe('the chips', () => {
  const readGround = (phone) => phone.sqlite.selectRows('SELECT seabed, holding FROM LogEntry')[0];

  test('store seabed and holding with one tap each', async () => {
    const phone = await openEntry();
    await pressControl('Sand', 'radio');
    await pressControl('Held well', 'radio');
    expect(readGround(phone)).toEqual({ seabed: 'sand', holding: 'good' });
  });

  test('clear a choice on a later tap', async () => {
    const phone = await openEntry();
    await pressControl('Sand', 'radio');
    await pressControl('Sand', 'radio');
    expect(readGround(phone).seabed).toBeNull();
  });

  test('do not show a choice that could not be saved', async () => {
    silenceConsole('error');
    const phone = await openEntry();
    phone.state.setState({ storageFault: 'write' });
    await pressControl('Sand', 'radio');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sand' })).not.toBeChecked();
  });
});
