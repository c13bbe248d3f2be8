import { useEffect, useRef, useState } from 'react';

import { BackupError, type BackupProblem } from '../../lib/backup/archive';
import type { OpenBackup, RestoreResult } from '../../services/backup/backupService';
import { CancellationError, type TaskControl } from '../../services/backup/taskControl';
import { useServices } from '../../store/ServicesContext';

export type BackupTask = 'creating' | 'checking' | 'restoring';

export type BackupPhase =
  | { readonly name: 'idle' }
  | { readonly name: 'running'; readonly task: BackupTask; readonly progressPct: number }
  | { readonly name: 'photosOmitted' }
  | { readonly name: 'preview'; readonly backup: OpenBackup }
  | { readonly name: 'restored'; readonly result: RestoreResult }
  | { readonly name: 'stopped'; readonly task: BackupTask; readonly reason: BackupProblem | 'cancelled' | 'failed' };

export interface BackupFlow {
  readonly phase: BackupPhase;
  readonly createBackup: () => void;
  readonly pickBackup: () => void;
  readonly restoreBackup: (backup: OpenBackup, includesSettings: boolean) => void;
  readonly cancelTask: () => void;
}

const IDLE: BackupPhase = { name: 'idle' };

/** Leaving the screen cancels the task and closes the picked file. */
export function useBackupFlow(): BackupFlow {
  const { backup: service } = useServices();
  const [phase, setPhase] = useState(IDLE);
  const runningController = useRef<AbortController | null>(null);
  const previewedBackup = useRef<OpenBackup | null>(null);

  function abortAndCloseFile(): void {
    runningController.current?.abort();
    previewedBackup.current?.close();
    previewedBackup.current = null;
  }
  useEffect(() => abortAndCloseFile, []);

  async function runTask(task: BackupTask, work: (control: TaskControl) => Promise<BackupPhase>): Promise<void> {
    if (runningController.current) return;
    runningController.current = new AbortController();
    let shownPct = -1;
    function onProgress(fraction: number): void {
      const progressPct = Math.floor(100 * fraction);
      if (progressPct !== shownPct) setPhase({ name: 'running', task, progressPct });
      shownPct = progressPct;
    }
    onProgress(0);
    try {
      setPhase(await work({ signal: runningController.current.signal, onProgress }));
    } catch (error) {
      const isCancelled = error instanceof CancellationError;
      if (!isCancelled) console.error(`backup task ${task} failed`, error);
      const failure = error instanceof BackupError ? error.problem : 'failed';
      setPhase({ name: 'stopped', task, reason: isCancelled ? 'cancelled' : failure });
    } finally {
      runningController.current = null;
    }
  }

  return {
    phase,
    createBackup: () =>
      void runTask('creating', async (control) => {
        const { oversizedPhotoCount } = await service.shareBackup(control);
        return oversizedPhotoCount > 0 ? { name: 'photosOmitted' } : IDLE;
      }),
    pickBackup: () =>
      void runTask('checking', async (control) => {
        const backup = await service.pickBackup(control);
        previewedBackup.current = backup;
        return backup ? { name: 'preview', backup } : IDLE;
      }),
    restoreBackup: (backup, includesSettings) =>
      void runTask('restoring', async (control) => {
        previewedBackup.current = null;
        return { name: 'restored', result: await backup.restore(includesSettings, control).finally(backup.close) };
      }),
    cancelTask() {
      abortAndCloseFile();
      if (phase.name === 'preview') setPhase(IDLE);
    },
  };
}
