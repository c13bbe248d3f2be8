import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Sheet } from '../../ui/Sheet';
import { useSendCommand } from '../watch/useSendCommand';

export function ResetCentreSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const isFixFresh = useWatch(hasCurrentFix);

  if (!isFixFresh) {
    return (
      <Sheet
        title={t('gps.waiting')}
        body={t('reset.noFix')}
        onClose={onClose}
        footer={<Button label={t('common.back')} onPress={onClose} />}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('reset.title')}
      body={t('reset.body')}
      confirmLabel={t('reset.confirm')}
      onConfirm={() => sendCommand({ type: 'resetCentre' })}
      onClose={onClose}
    />
  );
}
