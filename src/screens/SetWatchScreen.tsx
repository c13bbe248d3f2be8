import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Chart } from '../features/chart/Chart';
import { BackHeader } from '../features/layout/BackHeader';
import { ChartLayout } from '../features/layout/ChartLayout';
import { NoPositionBadge } from '../features/position/NoPositionBadge';
import { useLivePosition } from '../features/position/useLivePosition';
import { BoatSheet } from '../features/settings/BoatSheet';
import { ClassicFields } from '../features/setup/ClassicFields';
import { HeadingSheet } from '../features/setup/HeadingSheet';
import { RadiusControl } from '../features/setup/RadiusControl';
import { SetupSummary } from '../features/setup/SetupSummary';
import { StartSheets } from '../features/setup/StartSheets';
import { useSetupForm } from '../features/setup/useSetupForm';
import { useStartFlow } from '../features/setup/useStartFlow';
import { useTranslator } from '../i18n/TranslatorContext';
import { computeAlarmRadiusM } from '../lib/watch/boundary';
import { useSettings, useWatchModel } from '../store/hooks';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';

const MODES = ['simple', 'classic'] as const;

export function SetWatchScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { boatLengthM } = useSettings();
  const dropTrack = useWatchModel((model) => model.drop?.fixes);
  const { fix, freshFix, boat } = useLivePosition();
  const form = useSetupForm(fix);
  const startFlow = useStartFlow(form.setup, fix);
  const [openSheet, setOpenSheet] = useState<'boat' | 'heading' | null>(null);

  const isSimple = form.mode === 'simple';
  const circle = form.setup?.circle;
  const alarmRadiusM = circle && fix ? computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM) : undefined;
  const hint = isSimple && circle ? t(form.isCentredOnDrop ? 'setup.dropHint' : 'setup.dragHint') : undefined;

  function submitForm(): void {
    Keyboard.dismiss();
    if (form.setup) return startFlow.requestStart();
    for (const input of [form.bearing, form.chain, form.depth]) input.revealError();
  }

  return (
    <ChartLayout
      renderChart={(frame) => (
        <>
          <Chart
            {...frame}
            scene={{ boat, circle, alarmRadiusM, dropTrack }}
            onMoveCentre={isSimple ? form.moveCentre : undefined}
          />
          {!boat && !circle && <NoPositionBadge />}
        </>
      )}
      header={<BackHeader hint={hint} onBack={navigation.goBack} />}
      dock={
        <>
          <SegmentedControl
            label={t('setup.mode')}
            choices={MODES.map((value) => ({ value, label: t(`setup.${value}`) }))}
            value={form.mode}
            onChange={form.setMode}
          />
          {isSimple ? (
            <RadiusControl radiusM={form.radiusM} onChange={form.setRadiusM} />
          ) : (
            <ClassicFields form={form} onPointPhone={() => setOpenSheet('heading')} />
          )}
          <SetupSummary
            setup={form.setup}
            alarmRadiusM={alarmRadiusM}
            hasCurrentFix={freshFix !== null}
            onEditBoat={() => setOpenSheet('boat')}
          />
        </>
      }
      actions={
        <Button
          label={t(freshFix ? 'setup.start' : 'gps.waiting')}
          variant="primary"
          isDisabled={!freshFix}
          isBusy={startFlow.isBusy}
          onPress={submitForm}
        />
      }
    >
      {openSheet === 'boat' && (
        <BoatSheet fieldNames={['boatLengthM', 'bowOffsetM']} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'heading' && <HeadingSheet form={form} onClose={() => setOpenSheet(null)} />}
      <StartSheets flow={startFlow} circle={circle} fix={fix} />
    </ChartLayout>
  );
}
