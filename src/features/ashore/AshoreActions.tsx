import type { ComponentProps, ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { HOUR_MS } from '../../lib/time';
import { computeAlarmMarginM } from '../../lib/watch/boundary';
import { isFixCurrent } from '../../lib/watch/fix';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from '../watch/useSendCommand';

interface Props {
  /** Called in place of resuming the watch while the phone is outside the alarm ring. */
  readonly onConfirmReturn: () => void;
  readonly variant?: ComponentProps<typeof Button>['variant'];
}

function isPhoneOutside({ away, circle, settings, nowMs }: WatchState): boolean {
  if (!away || !isFixCurrent(away.fixReceivedAtMs, nowMs)) return false;
  return computeAlarmMarginM(circle, settings.boatLengthM, away.fix) < 0;
}

export function AshoreActions({ onConfirmReturn, variant }: Props): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const needsConfirmation = useWatch(isPhoneOutside);
  const returnByMs = useWatch((watch) => watch.away?.returnByMs);
  return (
    // A new time remounts the buttons, which restarts their tap guard: a double tap adds one hour.
    <ButtonRow key={returnByMs}>
      <Button
        label={t('away.extend')}
        icon="clock-plus-outline"
        variant={variant}
        onPress={() => sendCommand({ type: 'extendAway', durationMs: HOUR_MS })}
      />
      <Button
        label={t('away.back')}
        variant={variant ?? 'primary'}
        onPress={needsConfirmation ? onConfirmReturn : () => sendCommand({ type: 'resume' })}
      />
    </ButtonRow>
  );
}
