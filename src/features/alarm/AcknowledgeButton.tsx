import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Alarm } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { LargeButton } from '../../ui/LargeButton';
import { useSendCommand } from '../watch/useSendCommand';
import { describeAcknowledgement } from './describeAcknowledgement';
import type { AlarmColors } from './useAlarmColors';

interface Props {
  /** The alarms that the screen names. No other is acknowledged. */
  readonly alarms: readonly Alarm[];
  readonly colors: AlarmColors;
}

/** The largest target in the app, in the inverse of the Alarm screen's colours. */
export function AcknowledgeButton({ alarms, colors }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const isCompact = useIsCompact();
  const sendCommand = useSendCommand();
  const hint = useWatch((watch) => describeAcknowledgement(watch, translator)) ?? undefined;
  const kinds = alarms.map(({ kind }) => kind);
  return (
    <LargeButton
      label={t('alarm.acknowledge')}
      hint={hint}
      color={colors.background}
      backgroundColor={colors.foreground}
      minHeight={isCompact ? 80 : 100}
      actionKey={alarms.map(({ id, sound }) => `${id} ${sound}`).join()}
      onPress={() => sendCommand({ type: 'acknowledge', kinds })}
    />
  );
}
