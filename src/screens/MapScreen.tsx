import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ChartLayout } from '../features/layout/ChartLayout';
import { ClearDropSheet } from '../features/map/ClearDropSheet';
import { MapActions } from '../features/map/MapActions';
import { MapChart } from '../features/map/MapChart';
import { MapDock } from '../features/map/MapDock';
import { GpsPill } from '../features/position/GpsPill';
import { useMissingAccess } from '../features/readiness/useReadiness';
import { useTranslator } from '../i18n/TranslatorContext';
import { IconButton } from '../ui/IconButton';

export function MapScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [isClearSheetOpen, setClearSheetOpen] = useState(false);
  // The Map works without background permission; Start asks for it.
  const missingWatchAccess = useMissingAccess();
  const missingAccess = missingWatchAccess === 'background' ? null : missingWatchAccess;

  return (
    <ChartLayout
      renderChart={(frame) => (
        <MapChart {...frame} onPressAnchorage={(logEntryId) => navigation.navigate('LogEntry', { logEntryId })} />
      )}
      header={<GpsPill />}
      menuButton={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      }
      dock={<MapDock missingAccess={missingAccess} />}
      actions={<MapActions missingAccess={missingAccess} onClearDrop={() => setClearSheetOpen(true)} />}
    >
      {isClearSheetOpen && <ClearDropSheet onClose={() => setClearSheetOpen(false)} />}
    </ChartLayout>
  );
}
