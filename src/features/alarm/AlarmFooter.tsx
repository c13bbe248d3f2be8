import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Alarm } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import type { WatchSheetName } from '../watch/WatchSheet';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlarmAnswers } from './AlarmAnswers';
import { ALARM_PRESENTATIONS } from './alarmPresentation';
import { FurtherAlarm } from './FurtherAlarm';
import type { AlarmColors } from './useAlarmColors';

interface Props {
  /** The first has the headline. */
  readonly alarms: readonly Alarm[];
  readonly colors: AlarmColors;
  readonly onOpenSheet: (name: WatchSheetName) => void;
}

/** It does not scroll, so every alarm that "I'm on it" acknowledges is visible. */
export function AlarmFooter({ alarms, colors, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslator();
  // The phone's position is not the boat's while the user is ashore.
  const canReset = useWatch((watch) => watch.away === null);
  const isResetRemedy = alarms.some(
    ({ kind, sound }) => ALARM_PRESENTATIONS[kind].isEndedByReset && sound === 'repeating',
  );
  const resetVariant = isResetRemedy ? colors.outline : { ...colors.outline, border: colors.background };

  return (
    <>
      {alarms.slice(1).map(({ kind }) => (
        <FurtherAlarm key={kind} kind={kind} color={colors.foreground} />
      ))}
      {alarms.map((alarm) => (
        <AlarmAnswers key={alarm.kind} alarm={alarm} colors={colors} onOpenSheet={onOpenSheet} />
      ))}
      <AcknowledgeButton alarms={alarms} colors={colors} />
      <ButtonRow>
        {canReset && (
          <Button label={t('alarm.reset')} variant={resetVariant} onPress={() => onOpenSheet('resetCentre')} />
        )}
        <Button label={t('stop.confirm')} variant={colors.outline} onPress={() => onOpenSheet('stop')} />
      </ButtonRow>
    </>
  );
}
