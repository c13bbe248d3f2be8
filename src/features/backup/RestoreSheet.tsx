import { useState, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { BackupPreview } from '../../services/backup/inspectBackup';
import { useWatchModel } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { StatRow, StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';

interface Props {
  readonly preview: BackupPreview;
  readonly onRestore: (includesSettings: boolean) => void;
  readonly onClose: () => void;
}

export function RestoreSheet({ preview, onRestore, onClose }: Props): ReactElement {
  const { t, formatDate, formatNumber } = useTranslator();
  const { createdAtMs, entryCount, photoCount, newEntryCount, updatedEntryCount } = preview;
  const isWatchRunning = useWatchModel((model) => model.watch !== null);
  // A phone with none of the backup's entries is assumed to be new, so the settings are included by default.
  const [includesSettings, setIncludesSettings] = useState(newEntryCount === entryCount);

  return (
    <Sheet
      title={t('backup.previewTitle', { date: formatDate(createdAtMs, 'date') })}
      body={t('backup.mergeHint')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={t('backup.restore')} variant="primary" onPress={() => onRestore(includesSettings)} />
        </ButtonRow>
      }
    >
      <StatRow>
        <StatTile label={t('backup.entries')} value={formatNumber(entryCount)} />
        <StatTile label={t('backup.newEntries')} value={formatNumber(newEntryCount)} />
        <StatTile label={t('backup.photos')} value={formatNumber(photoCount)} />
      </StatRow>
      {updatedEntryCount > 0 && <Text>{t('backup.updatedEntries', { count: updatedEntryCount })}</Text>}
      {isWatchRunning ? (
        <ListRow icon="cog-outline" title={t('backup.settingsKept')} />
      ) : (
        <SwitchRow
          icon="cog-outline"
          title={t('backup.includeSettings')}
          isOn={includesSettings}
          onChange={setIncludesSettings}
        />
      )}
    </Sheet>
  );
}
