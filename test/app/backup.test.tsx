import { act, screen } from '@testing-library/react-native';

import { MAX_MEMBER_BYTES } from '../../src/lib/backup/archive';
import { createBackupFile } from '../support/backupFiles';
import { addEntry } from '../support/logFixtures';
import { openApp, pressControl, pressTwice } from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { createTestPhone } from '../support/testPhone';

async function openBackupScreen() {
  const phone = await openApp();
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
  return phone;
}

async function openPreview() {
  const oldPhone = await createTestPhone();
  await addEntry(oldPhone, 'entry', { photoCount: 2, text: { placeName: 'Heron Sound' } });
  await oldPhone.getServices().settings.updateSettings({ units: 'feet' });
  const phone = await openBackupScreen();
  phone.files.pickableFiles.push(await createBackupFile(oldPhone));
  await pressControl('Choose file');
  return phone;
}

test('a double tap shares one backup', async () => {
  const phone = await openBackupScreen();
  await pressTwice('Create backup');
  expect(phone.files.sharedFiles).toMatchObject([{ name: expect.stringMatching(/^Swingroom 2026-07-2\d\.zip$/) }]);
});

test('a full disk is named when the backup fails', async () => {
  silenceConsole('error');
  const phone = await openBackupScreen();
  act(() => phone.state.setState({ storageFault: 'write' }));
  await pressControl('Create backup');
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
});

test('an omitted oversized photo is reported', async () => {
  const phone = await openBackupScreen();
  await act(() => addEntry(phone, 'entry', { photoCount: 1 }));
  const [path] = phone.files.storedPhotos.keys();
  phone.files.storedPhotos.set(path, 'x'.repeat(MAX_MEMBER_BYTES + 1));
  await pressControl('Create backup');
  expect(screen.getByText(/50\sMB/)).toBeOnTheScreen();
});

test('cancelling the preview restores nothing', async () => {
  const phone = await openPreview();
  await pressControl('Cancel');
  expect(await phone.getServices().log.listEntries()).toEqual([]);
});

test('a restored entry appears in the log', async () => {
  await openPreview();
  await pressControl('Restore');
  expect(screen.getByText('1 entry restored.')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Log');
  expect(screen.getByText('Heron Sound')).toBeOnTheScreen();
});

test('a new phone takes the settings by default', async () => {
  const phone = await openPreview();
  await pressControl('Restore');
  expect(phone.getServices().settings.getSettings()).toMatchObject({ units: 'feet', isOnboarded: true });
});

test('a foreign file is refused with its cause', async () => {
  silenceConsole('error');
  const phone = await openBackupScreen();
  phone.files.pickableFiles.push(Uint8Array.of(1, 2, 3));
  await pressControl('Choose file');
  expect(screen.getByText('This is not a Swingroom backup. Nothing was changed.')).toBeOnTheScreen();
});
