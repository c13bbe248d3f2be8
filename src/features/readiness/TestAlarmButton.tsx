import { useEffect, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useWatchModel } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';

/** Sounds the alarm through the real alarm path until it is pressed again or leaves the screen. */
export function TestAlarmButton(): ReactElement {
  const { t } = useTranslator();
  const { testAlarm, faults } = useServices();
  const runAction = useRunAction();
  const isSounding = useWatchModel((model) => model.isTestAlarmSounding);

  useEffect(
    () => () => void faults.runAndReportFault('sound', () => testAlarm.setTestAlarm(false)),
    [faults, testAlarm],
  );

  return (
    <Button
      label={t(isSounding ? 'readiness.stopTest' : 'readiness.test')}
      icon={isSounding ? 'stop' : 'volume-high'}
      variant={isSounding ? 'destructive' : 'secondary'}
      onPress={() => runAction(testAlarm.setTestAlarm(!isSounding))}
    />
  );
}
