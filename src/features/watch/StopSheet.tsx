import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useSendCommand } from './useSendCommand';

export function StopSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();

  function startWeighing(): void {
    onClose();
    sendCommand({ type: 'pause', reason: 'weighAnchor' });
  }

  return (
    <ConfirmSheet
      title={t('stop.title')}
      body={t('stop.body')}
      cancelLabel={t('stop.keep')}
      confirmLabel={t('stop.confirm')}
      isDestructive
      onConfirm={() => sendCommand({ type: 'stop' })}
      onClose={onClose}
    >
      <Button label={t('stop.weigh')} icon="arrow-collapse-up" onPress={startWeighing} />
    </ConfirmSheet>
  );
}
