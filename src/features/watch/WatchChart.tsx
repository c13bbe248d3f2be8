import type { ReactElement } from 'react';

import type { ChartScene } from '../chart/chartScene';
import { LabelledChart, type LabelledChartProps } from '../layout/LabelledChart';
import { useWatchScene } from './useWatchScene';

interface Props extends Omit<LabelledChartProps, 'scene'> {
  /** Added to the scene of the running watch, or replacing parts of it. */
  readonly overrides?: ChartScene;
}

export function WatchChart({ overrides, ...chartProps }: Props): ReactElement {
  const scene = useWatchScene();
  return <LabelledChart {...chartProps} scene={{ ...scene, ...overrides }} />;
}
