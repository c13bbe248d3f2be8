import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { countProblems } from '../../lib/readiness';
import { useFaults } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { Loading } from '../../ui/Loading';
import { Sheet } from '../../ui/Sheet';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { BluetoothNote } from './BluetoothNote';
import { CaveatList } from './CaveatList';
import { ReadinessList } from './ReadinessList';
import { TestAlarmButton } from './TestAlarmButton';
import { useReadinessChecks } from './useReadiness';

interface Props {
  readonly onClose: () => void;
  /** Makes the sheet the last step before a watch starts. */
  readonly onStart?: () => void;
}

export function ReadinessSheet({ onClose, onStart }: Props): ReactElement {
  const { t } = useTranslator();
  const checks = useReadinessChecks();
  const isLargeText = useIsLargeText();
  const outputFaults = useFaults().filter((kind) => kind === 'sound' || kind === 'notification');

  const startLabel = t(checks && countProblems(checks) === 0 ? 'setup.start' : 'setup.startAnyway');
  return (
    <Sheet
      title={t('readiness.title')}
      onClose={onClose}
      footer={
        <>
          {!isLargeText && <BluetoothNote />}
          <ButtonRow>
            <TestAlarmButton />
            <Button label={onStart ? startLabel : t('common.done')} variant="primary" onPress={onStart ?? onClose} />
          </ButtonRow>
        </>
      }
    >
      {outputFaults.map((kind) => (
        <Banner key={kind} tone="danger" icon="alert" text={t(`fault.${kind}`)} />
      ))}
      {checks ? <ReadinessList checks={checks} /> : <Loading />}
      <CaveatList />
      {isLargeText && <BluetoothNote />}
    </Sheet>
  );
}
