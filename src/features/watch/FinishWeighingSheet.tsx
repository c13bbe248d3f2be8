import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useWatch } from '../../store/hooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useRunAction } from '../../ui/useRunAction';

/** Ends the watch and opens its log entry for a place name. */
export function FinishWeighingSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { watch } = useServices();
  const runAction = useRunAction();
  const logEntryId = useWatch((state) => state.logEntryId);

  async function finishWatch(): Promise<void> {
    await watch.sendCommand({ type: 'stop' });
    if (logEntryId !== null) navigation.navigate('LogEntry', { logEntryId, isEditing: true });
  }

  return (
    <ConfirmSheet
      title={t('weigh.finishTitle')}
      body={t('stop.body')}
      confirmLabel={t('stop.confirm')}
      onConfirm={() => runAction(finishWatch())}
      onClose={onClose}
    />
  );
}
