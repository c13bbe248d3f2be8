import { Camera as NativeCamera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ComponentRef, type ReactElement } from 'react';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../camera/mercator';
import { useTransitionDuration } from '../camera/useTransitionDuration';

export function MapboxCamera({ targetCamera }: { readonly targetCamera: Camera }): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof NativeCamera>>(null);
  const durationMs = useTransitionDuration();
  const stop = useMemo<CameraStop>(
    () => ({ centerCoordinate: [targetCamera.centre.lon, targetCamera.centre.lat], zoomLevel: targetCamera.zoom }),
    [targetCamera],
  );

  // Props cannot express a return to the same target after a pan, so every move after the first is a command.
  const appliedStop = useRef(stop);
  useEffect(() => {
    if (appliedStop.current === stop) return;
    appliedStop.current = stop;
    cameraRef.current?.setCamera({
      ...stop,
      animationMode: durationMs > 0 ? 'easeTo' : 'none',
      animationDuration: durationMs,
    });
  }, [stop, durationMs]);

  return <NativeCamera ref={cameraRef} defaultSettings={stop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />;
}
