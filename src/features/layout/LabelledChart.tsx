import { useMemo, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Chart, type ChartProps } from '../chart/Chart';

const ATTRIBUTION = '© OpenSeaMap, OpenStreetMap';

export type LabelledChartProps = Omit<ChartProps, 'labels' | 'units'>;

/** The chart in the user's language and units. */
export function LabelledChart(props: LabelledChartProps): ReactElement {
  const { t, formatNumber, lengthUnit, units } = useTranslator();
  const labels = useMemo(
    () => ({
      description: t('chart.description'),
      attribution: ATTRIBUTION,
      formatScale: (value: number) => `${formatNumber(value)} ${lengthUnit}`,
    }),
    [t, formatNumber, lengthUnit],
  );
  return <Chart {...props} labels={labels} units={units} />;
}
