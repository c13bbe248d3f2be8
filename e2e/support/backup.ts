import type { Preview } from './preview';

export async function openBackupScreen(preview: Preview) {
  await preview.press('Settings');
  await preview.press(/^Backup and restore/);
}

/** Presses `pressButton`, and resolves to the path of the downloaded file. */
export async function downloadBackup({ page }: Preview, pressButton: () => Promise<void>) {
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await pressButton();
  return (await download).path();
}

export async function chooseFile({ page }: Preview, pressButton: () => Promise<void>, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton();
  await (await fileChooser).setFiles(path);
}
