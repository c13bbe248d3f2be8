import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { LatLon } from '../../../lib/geo/geodesy';
import { containsPosition } from '../../../lib/savedCharts/savedChart';
import type { SavedChartService } from '../../../services/savedCharts/savedChartService';
import { useDeviceModel, useSettings } from '../../../store/hooks';
import { usePalette } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useSavedCharts, useSavedChartService } from './SavedChartsContext';

interface Props {
  /** The centre of the chart. A store, so that a pan renders only the banner. */
  readonly centreStore: StoreApi<LatLon | null>;
}

function StatusLine({ text, isSaved = false }: { readonly text: string; readonly isSaved?: boolean }): ReactElement {
  const { success, secondaryText, border } = usePalette();
  const color = isSaved ? success : secondaryText;
  return (
    <View style={[styles.line, { borderColor: border }]}>
      <Icon name={isSaved ? 'check-circle' : 'cloud-off-outline'} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

function CoverageLine({ service, centreStore }: Props & { readonly service: SavedChartService }): ReactElement {
  const { t } = useTranslator();
  const { chartLayer } = useSettings();
  const savedCharts = useSavedCharts(service).charts.filter(({ state }) => state.kind === 'saved');
  const chart = useStore(centreStore, (centre) => {
    const covering = centre ? savedCharts.filter(({ bounds }) => containsPosition(bounds, centre)) : [];
    return covering.find(({ hasImagery }) => hasImagery) ?? covering[0];
  });

  if (!chart) return <StatusLine text={t('chart.offline')} />;
  if (chartLayer === 'satellite' && !chart.hasImagery) return <StatusLine text={t('chart.offlineNoImagery')} />;
  return <StatusLine text={t('chart.offlineSaved', { name: chart.name })} isSaved />;
}

/** A line between the chart and the dock, so that it covers nothing on a small phone. */
export function OfflineBanner({ centreStore }: Props): ReactElement | null {
  const { t } = useTranslator();
  const service = useSavedChartService();
  if (useDeviceModel((model) => model.isOnline)) return null;
  return service ? (
    <CoverageLine service={service} centreStore={centreStore} />
  ) : (
    <StatusLine text={t('chart.offline')} />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
  },
});
