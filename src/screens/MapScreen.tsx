import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ChartLayout } from '../features/layout/ChartLayout';
import { ClearDropSheet } from '../features/map/ClearDropSheet';
import { MapActions } from '../features/map/MapActions';
import { MapChart } from '../features/map/MapChart';
import { MapDock, type MapSheetName } from '../features/map/MapDock';
import { usePreset } from '../features/map/usePreset';
import { AccessMonitor } from '../features/position/AccessMonitor';
import { GpsPill } from '../features/position/GpsPill';
import { BoatSheet } from '../features/settings/BoatSheet';
import { ChainSheet } from '../features/setup/chain/ChainSheet';
import { useTranslator } from '../i18n/TranslatorContext';
import type { SetupPreset } from '../lib/setup/preset';
import { IconButton } from '../ui/IconButton';

export function MapScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [preset, setPreset] = usePreset();
  const [sheetName, setSheetName] = useState<MapSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function applyPreset(newPreset: SetupPreset): void {
    setPreset(newPreset);
    navigation.navigate('SetWatch', { preset: newPreset });
  }

  return (
    <ChartLayout
      renderChart={(frame) => (
        <MapChart {...frame} onPressAnchorage={(logEntryId) => navigation.navigate('LogEntry', { logEntryId })} />
      )}
      header={<GpsPill />}
      menuButton={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      }
      dock={<MapDock preset={preset} onUsePreset={applyPreset} onOpenSheet={setSheetName} />}
      actions={
        <MapActions
          onSetWatch={() => navigation.navigate('SetWatch', { preset })}
          onClearDrop={() => setSheetName('clearDrop')}
        />
      }
    >
      {sheetName === 'clearDrop' && <ClearDropSheet onClose={closeSheet} />}
      {sheetName === 'bowOffset' && <BoatSheet fieldNames={['bowOffsetM']} onClose={closeSheet} />}
      {sheetName === 'chain' && (
        <ChainSheet initialInput={preset?.planInput ?? {}} onUse={applyPreset} onClose={closeSheet} />
      )}
      <AccessMonitor />
    </ChartLayout>
  );
}
