import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupCard } from '../features/backup/BackupCard';
import { BackupOutcome } from '../features/backup/BackupOutcome';
import { RestoreSheet } from '../features/backup/RestoreSheet';
import { useBackupFlow } from '../features/backup/useBackupFlow';
import { useTranslator } from '../i18n/TranslatorContext';
import { Button } from '../ui/Button';
import { Screen, ScreenContent } from '../ui/Screen';

export function BackupScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const flow = useBackupFlow();
  const { phase } = flow;
  const isRunning = phase.name === 'running';

  return (
    <Screen title={t('settings.backup')} onBack={navigation.goBack}>
      <ScreenContent>
        <BackupOutcome phase={phase} />
        <BackupCard
          icon="archive-arrow-up-outline"
          title={t('backup.createTitle')}
          body={t('backup.createBody')}
          tasks={['creating']}
          flow={flow}
        >
          <Button label={t('backup.create')} variant="primary" isDisabled={isRunning} onPress={flow.createBackup} />
        </BackupCard>
        <BackupCard
          icon="archive-arrow-down-outline"
          title={t('backup.restoreTitle')}
          body={t('backup.restoreBody')}
          tasks={['checking', 'restoring']}
          flow={flow}
        >
          <Button label={t('backup.chooseFile')} isDisabled={isRunning} onPress={flow.pickBackup} />
        </BackupCard>
      </ScreenContent>
      {phase.name === 'preview' && (
        <RestoreSheet
          preview={phase.backup.preview}
          onRestore={(includesSettings) => flow.restoreBackup(phase.backup, includesSettings)}
          onClose={flow.cancelTask}
        />
      )}
    </Screen>
  );
}
