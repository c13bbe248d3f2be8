import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MessageKey } from '../../i18n/translator';
import { MAX_ARCHIVE_BYTES, MAX_MEMBER_BYTES } from '../../lib/backup/archive';
import { Banner } from '../../ui/Banner';
import type { BackupPhase } from './useBackupFlow';

function getStopKey({ task, reason }: Extract<BackupPhase, { name: 'stopped' }>): MessageKey | null {
  // Only a restore has written anything.
  if (task === 'restoring') return reason === 'cancelled' ? 'backup.restoreCancelled' : 'backup.restoreFailed';
  if (reason === 'cancelled') return null;
  if (task === 'creating') return reason === 'tooLarge' ? 'backup.logTooLarge' : 'backup.createFailed';
  return reason === 'failed' ? 'backup.openFailed' : `backup.${reason}`;
}

/** The result of the last task. A complete backup and a cancellation that wrote nothing have no banner. */
export function BackupOutcome({ phase }: { readonly phase: BackupPhase }): ReactElement | null {
  const { t } = useTranslator();
  if (phase.name === 'restored') {
    const { entryCount, hasRestoredSettings } = phase.result;
    return (
      <>
        <Banner
          tone="success"
          icon="check-circle"
          text={entryCount > 0 ? t('backup.restored', { count: entryCount }) : t('backup.nothingNew')}
        />
        {hasRestoredSettings && <Banner tone="success" icon="check-circle" text={t('backup.settingsRestored')} />}
      </>
    );
  }
  if (phase.name === 'photosOmitted')
    return (
      <Banner tone="warning" icon="alert" text={t('backup.photosLeftOut', { megabytes: MAX_MEMBER_BYTES / 1e6 })} />
    );
  if (phase.name !== 'stopped') return null;
  const key = getStopKey(phase);
  const tone = phase.reason === 'cancelled' ? 'warning' : 'danger';
  return key && <Banner tone={tone} icon="alert" text={t(key, { gigabytes: MAX_ARCHIVE_BYTES / 1e9 })} />;
}
