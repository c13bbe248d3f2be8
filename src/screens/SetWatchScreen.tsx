import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Chart } from '../features/chart/Chart';
import { ChartLayout } from '../features/layout/ChartLayout';
import { usePlaceNear } from '../features/log/place/usePlaceNear';
import { AccessMonitor } from '../features/position/AccessMonitor';
import { NoPositionBadge } from '../features/position/NoPositionBadge';
import { useLivePosition } from '../features/position/useLivePosition';
import { BoatSheet } from '../features/settings/BoatSheet';
import { ChainSheet } from '../features/setup/chain/ChainSheet';
import { HeadingSheet } from '../features/setup/HeadingSheet';
import { SetupDock, type SetupSheetName } from '../features/setup/SetupDock';
import { SetupHeader } from '../features/setup/SetupHeader';
import { StartButton } from '../features/setup/StartButton';
import { StartSheets } from '../features/setup/StartSheets';
import { useSetupForm } from '../features/setup/useSetupForm';
import { useSetupScene } from '../features/setup/useSetupScene';
import { useStartFlow } from '../features/setup/useStartFlow';
import { ZonesButton } from '../features/setup/ZonesButton';
import { ZoneEditor } from '../features/zones/ZoneEditor';
import type { Circle } from '../lib/watch/types';
import type { Zone } from '../lib/watch/zone';
import type { RootStackParamList } from '../navigation/routes';
import { useSettings } from '../store/hooks';
import { validateInputs } from '../ui/useNumberInput';

export function SetWatchScreen(): ReactElement {
  const { params } = useRoute<RouteProp<RootStackParamList, 'SetWatch'>>();
  const { boatLengthM } = useSettings();
  const { fix } = useLivePosition();
  const form = useSetupForm(fix, params?.preset ?? null);
  const place = usePlaceNear(fix);
  const scene = { ...useSetupScene(form), earlierAnchors: place?.earlierAnchors };
  const startFlow = useStartFlow(form, fix);
  const [sheetName, setSheetName] = useState<SetupSheetName | null>(null);
  const [zoneEditorCircle, setZoneEditorCircle] = useState<Circle | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const { classic } = form;
  const { circle } = scene;

  function applyZones(zones: readonly Zone[]): void {
    form.setZones(zones);
    setZoneEditorCircle(null);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    if (form.mode === 'simple' || validateInputs([classic.bearing, classic.chain, classic.depth]))
      startFlow.requestStart();
  }

  if (zoneEditorCircle) {
    return (
      <ZoneEditor
        scene={{ ...scene, circle: zoneEditorCircle }}
        circle={zoneEditorCircle}
        isCentreAnchor={Boolean(scene.isCentreAnchor)}
        boatPosition={fix}
        boatLengthM={boatLengthM}
        initialZones={form.zones}
        onApply={applyZones}
        onCancel={() => setZoneEditorCircle(null)}
      />
    );
  }
  return (
    <ChartLayout
      renderChart={(frame) => (
        <>
          <Chart {...frame} scene={scene} onMoveCentre={form.mode === 'simple' ? form.simple.moveCentre : undefined} />
          {!fix && !circle && !form.drop && <NoPositionBadge />}
        </>
      )}
      header={<SetupHeader form={form} earlierZones={place?.zones ?? []} onEditBoat={() => setSheetName('boat')} />}
      toolButton={<ZonesButton isDisabled={!circle} onPress={() => setZoneEditorCircle(circle ?? null)} />}
      dock={<SetupDock form={form} place={place} alarmRadiusM={scene.alarmRadiusM} onOpenSheet={setSheetName} />}
      actions={<StartButton isBusy={startFlow.isBusy} onPress={submitForm} />}
    >
      {sheetName === 'boat' && <BoatSheet fieldNames={['boatLengthM', 'bowOffsetM']} onClose={closeSheet} />}
      {sheetName === 'heading' && <HeadingSheet form={classic} onClose={closeSheet} />}
      {sheetName === 'chain' && (
        <ChainSheet initialInput={form.planInput} onUse={form.applyPreset} onClose={closeSheet} />
      )}
      <AccessMonitor />
      <StartSheets flow={startFlow} />
    </ChartLayout>
  );
}
