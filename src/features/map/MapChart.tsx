import type { ReactElement } from 'react';

import { useWatchModel } from '../../store/hooks';
import type { ChartFrameProps } from '../layout/ChartLayout';
import { LabelledChart } from '../layout/LabelledChart';
import { useAnchorages } from '../log/useAnchorages';
import { NoPositionBadge } from '../position/NoPositionBadge';
import { useLivePosition } from '../position/useLivePosition';

export function MapChart(
  props: ChartFrameProps & { readonly onPressAnchorage: (logEntryId: string) => void },
): ReactElement {
  const { boat } = useLivePosition();
  const drop = useWatchModel((model) => model.drop);
  const anchorages = useAnchorages();
  return (
    <>
      <LabelledChart {...props} scene={{ boat, anchorages, dropPosition: drop?.dropFix, manoeuvre: drop?.fixes }} />
      {!boat && !drop && !anchorages?.length && <NoPositionBadge />}
    </>
  );
}
