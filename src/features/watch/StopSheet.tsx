import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PauseReason } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useSendCommand } from './useSendCommand';

export function StopSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const isArmed = useWatch((watch) => !watch.pause && !watch.away);

  function startPause(reason: PauseReason): void {
    onClose();
    sendCommand({ type: 'pause', reason });
  }

  return (
    <ConfirmSheet
      title={t('stop.title')}
      body={t('stop.choices')}
      cancelLabel={t(isArmed ? 'stop.keep' : 'common.cancel')}
      confirmLabel={t('stop.confirm')}
      isDestructive
      onConfirm={() => sendCommand({ type: 'stop' })}
      onClose={onClose}
    >
      <ButtonRow>
        <Button label={t('stop.weigh')} icon="arrow-collapse-up" onPress={() => startPause('weighAnchor')} />
        <Button label={t('reanchor.title')} icon="anchor" onPress={() => startPause('reanchor')} />
      </ButtonRow>
    </ConfirmSheet>
  );
}
