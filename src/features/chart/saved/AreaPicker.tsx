import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { computeDestination } from '../../../lib/geo/geodesy';
import { estimateAreaBytes, findRefusal } from '../../../lib/savedCharts/packs';
import type { GeoBounds, SavedChart } from '../../../lib/savedCharts/savedChart';
import type { SavedChartService } from '../../../services/savedCharts/savedChartService';
import { useDeviceModel, useSettings, useWatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../../ui/Button';
import { SwitchRow } from '../../../ui/ListRow';
import { Figure } from '../../../ui/StatTile';
import { Text } from '../../../ui/Text';
import { useHardwareBack } from '../../../ui/useHardwareBack';
import { useRunAction } from '../../../ui/useRunAction';
import { BackHeader } from '../../layout/BackHeader';
import { ChartLayout } from '../../layout/ChartLayout';
import { useLivePosition } from '../../position/useLivePosition';
import { Chart } from '../Chart';
import type { ChartScene } from '../chartScene';
import { AreaFrame } from './AreaFrame';
import { formatExtent, formatMegabyteValue } from './describeArea';
import { computeFrameBounds } from './frame';
import { useSavedCharts } from './SavedChartsContext';

/** The first frame shows about this far around the boat. */
const INITIAL_RADIUS_M = 2_000;

/** The scene is fixed when the picker opens, so that a new fix never moves the frame. */
function useInitialScene(): ChartScene {
  const { boatLengthM } = useSettings();
  const watchFix = useWatch((watch) => watch.fix);
  const { fix } = useLivePosition();
  const [scene] = useState((): ChartScene => {
    const position = watchFix ?? fix;
    if (!position) return {};
    return {
      boat: { position, accuracyM: null, lengthM: boatLengthM, isStale: false },
      fitPositions: [0, 180].map((bearingDeg) => computeDestination(position, INITIAL_RADIUS_M, bearingDeg)),
    };
  });
  return scene;
}

function findUnusedName(charts: readonly SavedChart[], formatName: (number: number) => string): string {
  let number = charts.length + 1;
  while (charts.some(({ name }) => name === formatName(number))) number++;
  return formatName(number);
}

interface Props {
  readonly service: SavedChartService;
  readonly onClose: () => void;
}

/** A whole screen on which the user frames an area and starts its download. */
export function AreaPicker({ service, onClose }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const runAction = useRunAction();
  const scene = useInitialScene();
  const { charts, freeBytes } = useSavedCharts(service);
  const isOnline = useDeviceModel((model) => model.isOnline);
  const [hasImagery, setHasImagery] = useState(useSettings().chartLayer === 'satellite');
  const [bounds, setBounds] = useState<GeoBounds | null>(null);
  const [isSaving, setSaving] = useState(false);
  useHardwareBack(onClose);

  const area = bounds && { bounds, hasImagery };
  const refusal = area && !isSaving ? findRefusal(area, charts, freeBytes) : null;
  const fitsWithoutImagery = bounds && findRefusal({ bounds, hasImagery: false }, charts, freeBytes) === null;
  const areaProblem = refusal === 'tooLarge' && fitsWithoutImagery ? 'tooLargeWithImagery' : refusal;
  const problem = isOnline ? areaProblem : 'noNetwork';

  function saveArea(): void {
    if (!area) return;
    const name = findUnusedName(charts, (number) => t('savedCharts.defaultName', { number }));
    setSaving(true);
    const saving = service.addChart(name, area).finally(() => setSaving(false));
    runAction(saving.then(onClose), 'common.saveFailed');
  }

  return (
    <ChartLayout
      renderChart={({ topInset = 0, onCameraChange }) => (
        <>
          <Chart
            topInset={topInset}
            scene={scene}
            onCameraChange={(camera, viewport) => {
              onCameraChange?.(camera, viewport);
              setBounds(computeFrameBounds(camera, viewport));
            }}
          />
          <AreaFrame
            topInset={topInset}
            isRefused={refusal === 'tooLarge' || refusal === 'totalLimit'}
            problem={problem ? t(`savedCharts.${problem}`) : undefined}
          />
        </>
      )}
      header={<BackHeader hint={t('savedCharts.frameHint')} onBack={onClose} />}
      toolButton={null}
      dock={
        <>
          <View style={styles.figures}>
            <Figure
              variant="display"
              label={t('savedCharts.estimate')}
              value={area && refusal !== 'tooLarge' ? formatMegabyteValue(translator, estimateAreaBytes(area)) : '–'}
              unit={t('savedCharts.megabytes')}
            />
            {bounds && (
              <Text variant="strong" isSecondary style={styles.extent}>
                {formatExtent(translator, bounds)}
              </Text>
            )}
          </View>
          <SwitchRow
            icon="satellite-variant"
            title={t('savedCharts.includeImagery')}
            isOn={hasImagery}
            onChange={setHasImagery}
          />
        </>
      }
      actions={
        <Button
          label={t('savedCharts.save')}
          icon="download"
          variant="primary"
          isDisabled={!area || problem !== null}
          isBusy={isSaving}
          onPress={saveArea}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'space-between' },
  extent: { paddingBottom: SPACING.xs },
});
