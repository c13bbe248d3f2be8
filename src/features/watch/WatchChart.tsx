import type { ReactElement } from 'react';

import { Chart, type ChartProps } from '../chart/Chart';
import type { ChartScene } from '../chart/chartScene';
import { useWatchScene } from './useWatchScene';

interface Props extends Omit<ChartProps, 'scene'> {
  /** Added to the scene of the running watch, or replacing parts of it. */
  readonly overrides?: ChartScene;
}

export function WatchChart({ overrides, ...chartProps }: Props): ReactElement {
  const scene = useWatchScene();
  return <Chart {...chartProps} scene={{ ...scene, ...overrides }} />;
}
