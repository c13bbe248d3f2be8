import type { ReactElement } from 'react';

import type { MessageKey } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { hasCurrentFix, listDisplayedAlarms } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Sheet } from '../../ui/Sheet';
import { useSendCommand } from '../watch/useSendCommand';
import { ALARM_PRESENTATIONS } from './alarmPresentation';

function getBodyKey(watch: WatchState): MessageKey {
  if (!listDisplayedAlarms(watch).some(({ kind }) => ALARM_PRESENTATIONS[kind].isEndedByReset))
    return 'reset.unrelatedBody';
  return watch.suspension ? 'reset.carriedBody' : 'reset.body';
}

export function ResetCentreSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const bodyKey = useWatch((watch) => (hasCurrentFix(watch) ? getBodyKey(watch) : null));

  if (bodyKey === null) {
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
      body={t(bodyKey)}
      confirmLabel={t('reset.confirm')}
      onConfirm={() => sendCommand({ type: 'resetCentre' })}
      onClose={onClose}
    />
  );
}
