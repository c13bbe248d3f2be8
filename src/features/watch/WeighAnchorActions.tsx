import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from './useSendCommand';

export function WeighAnchorActions({ onFinish }: { readonly onFinish: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  return (
    <ButtonRow>
      <Button label={t('stop.keep')} onPress={() => sendCommand({ type: 'resume' })} />
      <Button label={t('weigh.finish')} variant="primary" onPress={onFinish} />
    </ButtonRow>
  );
}
