import { useCallback, useMemo, useState } from 'react';

import type { Camera } from './mercator';
import { updateCameraFit, type FitInput } from './refitPolicy';

interface ChartCamera {
  /** Where the view has to go. Its identity changes with each refit. */
  readonly targetCamera: Camera;
  /** Where the view is, as it last reported. */
  readonly camera: Camera;
  readonly onCameraChange: (camera: Camera, isGesture: boolean) => void;
  /** True after a pan or zoom, until the next refit. */
  readonly isOverridden: boolean;
  readonly refit: () => void;
}

export function useChartCamera({ scene, viewport }: FitInput, isFrozen: boolean): ChartCamera {
  const [fit, setFit] = useState(() => updateCameraFit(null, { scene, viewport }));
  const [camera, setCamera] = useState(fit.camera);

  const nextFit = useMemo(
    () => (isFrozen ? fit : updateCameraFit(fit, { scene, viewport })),
    [isFrozen, fit, scene, viewport],
  );
  if (nextFit !== fit) setFit(nextFit);

  const onCameraChange = useCallback((reportedCamera: Camera, isGesture: boolean) => {
    setCamera(reportedCamera);
    if (isGesture) setFit((current) => (current.isOverridden ? current : { ...current, isOverridden: true }));
  }, []);

  const refit = (): void => setFit(updateCameraFit(null, { scene, viewport }));

  return { targetCamera: nextFit.camera, camera, onCameraChange, isOverridden: nextFit.isOverridden, refit };
}
