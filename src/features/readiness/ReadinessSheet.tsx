import { useEffect, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { countProblems } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useFaults } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { DividedList } from '../../ui/Card';
import { Loading } from '../../ui/Loading';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ReadinessRow } from './ReadinessRow';
import { TestAlarmButton } from './TestAlarmButton';
import { useReadinessChecks } from './useReadiness';

/** A charger, the mute switch and the volume keys change without the app leaving the foreground. */
const REFRESH_INTERVAL_MS = 2_000;

interface Props {
  readonly onClose: () => void;
  /** Makes the sheet the last step before a watch starts. */
  readonly onStart?: () => void;
}

export function ReadinessSheet({ onClose, onStart }: Props): ReactElement {
  const { t } = useTranslator();
  const { phoneStatus } = useServices();
  const checks = useReadinessChecks();
  const outputFaults = useFaults().filter((kind) => kind === 'sound' || kind === 'notification');

  useEffect(() => {
    void phoneStatus.refreshStatus();
    const interval = setInterval(() => void phoneStatus.refreshStatus(), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [phoneStatus]);

  const startLabel = t(checks && countProblems(checks) === 0 ? 'setup.start' : 'setup.startAnyway');
  return (
    <Sheet
      title={t('readiness.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <TestAlarmButton />
          <Button label={onStart ? startLabel : t('common.done')} variant="primary" onPress={onStart ?? onClose} />
        </ButtonRow>
      }
    >
      {outputFaults.map((kind) => (
        <Banner key={kind} tone="danger" icon="alert" text={t(`fault.${kind}`)} />
      ))}
      {checks ? (
        <DividedList>
          {checks.map((check) => (
            <ReadinessRow key={check.id} check={check} />
          ))}
        </DividedList>
      ) : (
        <Loading />
      )}
      <Text variant="caption" isSecondary>
        {`${t('readiness.advice')}\n${t('readiness.limits')}`}
      </Text>
    </Sheet>
  );
}
