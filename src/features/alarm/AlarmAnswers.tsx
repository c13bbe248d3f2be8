import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getReopenableEstimate } from '../../lib/watch/rules/offer';
import type { Alarm } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { AshoreActions } from '../ashore/AshoreActions';
import { useSendCommand } from '../watch/useSendCommand';
import type { WatchSheetName } from '../watch/WatchSheet';
import type { AlarmColors } from './useAlarmColors';

interface Props {
  readonly alarm: Alarm;
  readonly colors: AlarmColors;
  readonly onOpenSheet: (name: WatchSheetName) => void;
}

/** The buttons that only one kind of alarm has. */
export function AlarmAnswers({ alarm, colors: { outline }, onOpenSheet }: Props): ReactElement | null {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const hasSwingCentre = useWatch((watch) => alarm.cause === 'swing' && getReopenableEstimate(watch) !== null);

  /** The Centre Offer opens once no alarm is pending. */
  function showOffer(): void {
    sendCommand({ type: 'reopenOffer' });
    sendCommand({ type: 'acknowledge', kinds: [alarm.kind] });
  }

  switch (alarm.kind) {
    case 'drag':
      return hasSwingCentre ? (
        <Button label={t('alarm.centreOnSwing')} icon="anchor" variant={outline} onPress={showOffer} />
      ) : null;
    case 'suspended':
      return (
        <ButtonRow>
          <Button label={t('alarm.goingAshore')} variant={outline} onPress={() => onOpenSheet('goAshore')} />
          {alarm.sound === 'repeating' && (
            <Button
              label={t('alarm.boatMoving')}
              variant={outline}
              onPress={() => sendCommand({ type: 'confirmDrag' })}
            />
          )}
        </ButtonRow>
      );
    case 'overdue':
      return <AshoreActions variant={outline} onConfirmReturn={() => onOpenSheet('return')} />;
    case 'zone':
    case 'creep':
    case 'blind':
    case 'battery':
    case 'approach':
    case 'rearmed':
      return null;
  }
}
