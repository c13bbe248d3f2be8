import type { ReactElement } from 'react';

import { Chart } from '../chart/Chart';
import type { ChartFrameProps } from '../layout/ChartLayout';
import { useAnchorages } from '../log/useAnchorages';
import { NoPositionBadge } from '../position/NoPositionBadge';
import { useLivePosition } from '../position/useLivePosition';
import { useNearbyDrop } from '../position/useNearbyDrop';

export function MapChart(
  props: ChartFrameProps & { readonly onPressAnchorage: (logEntryId: string) => void },
): ReactElement {
  const { boat } = useLivePosition();
  const drop = useNearbyDrop();
  const anchorages = useAnchorages();
  return (
    <>
      <Chart {...props} scene={{ boat, anchorages, dropPosition: drop?.dropFix, dropTrack: drop?.fixes }} />
      {!boat && !drop && anchorages.length === 0 && <NoPositionBadge />}
    </>
  );
}
