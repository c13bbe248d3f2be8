import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useSendCommand } from './useSendCommand';

export function FinishWeighingSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  return (
    <ConfirmSheet
      title={t('weigh.finishTitle')}
      body={t('stop.body')}
      confirmLabel={t('stop.confirm')}
      onConfirm={() => sendCommand({ type: 'stop' })}
      onClose={onClose}
    />
  );
}
