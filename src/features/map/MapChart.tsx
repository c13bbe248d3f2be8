import type { ReactElement } from 'react';

import { Chart } from '../chart/Chart';
import type { ChartFrameProps } from '../layout/ChartLayout';
import { usePlaceNear } from '../log/place/usePlaceNear';
import { useAnchorages } from '../log/useAnchorages';
import { NoPositionBadge } from '../position/NoPositionBadge';
import { useLivePosition } from '../position/useLivePosition';
import { useNearbyDrop } from '../position/useNearbyDrop';

export function MapChart(
  props: ChartFrameProps & { readonly onPressAnchorage: (logEntryId: string) => void },
): ReactElement {
  const { boat, fix } = useLivePosition();
  const drop = useNearbyDrop();
  const anchorages = useAnchorages();
  const earlierAnchors = usePlaceNear(fix)?.earlierAnchors;
  return (
    <>
      <Chart
        {...props}
        scene={{ boat, anchorages, earlierAnchors, dropPosition: drop?.dropFix, dropTrack: drop?.fixes }}
      />
      {!boat && !drop && anchorages.length === 0 && <NoPositionBadge />}
    </>
  );
}
