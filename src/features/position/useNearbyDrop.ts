import { useMemo } from 'react';

import { selectNearbyDrop, type AnchorDrop } from '../../lib/anchorDrop';
import { useDeviceModel, useWatchModel } from '../../store/hooks';

/** The mark, if it belongs to the boat's current anchoring. */
export function useNearbyDrop(): AnchorDrop | null {
  const drop = useWatchModel((model) => model.drop);
  const fix = useDeviceModel((model) => model.fix);
  return useMemo(() => selectNearbyDrop(drop, fix), [drop, fix]);
}
