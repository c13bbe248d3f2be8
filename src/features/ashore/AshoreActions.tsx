import type { ComponentProps, ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { HOUR_MS } from '../../lib/time';
import { MAX_AWAY_MS } from '../../lib/watch/rules/away';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from '../watch/useSendCommand';
import { isPhoneOutside } from './isPhoneOutside';

interface Props {
  /** Called in place of resuming the watch while the phone is outside the alarm ring. */
  readonly onConfirmReturn: () => void;
  readonly variant?: ComponentProps<typeof Button>['variant'];
}

export function AshoreActions({ onConfirmReturn, variant }: Props): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const needsConfirmation = useWatch(isPhoneOutside);
  const returnByMs = useWatch((watch) => watch.away?.returnByMs);
  const canExtend = useWatch(({ away, nowMs }) => away && away.returnByMs + HOUR_MS - nowMs <= MAX_AWAY_MS);
  return (
    // A new time remounts the buttons, which restarts their tap guard: a double tap adds one hour.
    <ButtonRow key={returnByMs}>
      <Button
        label={t('away.extend')}
        icon="clock-plus-outline"
        variant={variant}
        isDisabled={!canExtend}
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
