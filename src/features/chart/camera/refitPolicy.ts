import type { ChartScene } from '../chartScene';
import { areAllVisible, fitCamera, listFitPositions, type Viewport } from './fitCamera';
import { projectToOffset, type Camera } from './mercator';

/** Smaller differences from the ideal camera are ignored, because every fix changes the accuracy and the position. */
const MAX_ZOOM_DEFICIT = 1;
const MAX_CENTRE_ERROR_PX = 48;
const MAX_RADIUS_RATIO = 1.2;

export interface FitInput {
  readonly scene: ChartScene;
  readonly viewport: Viewport;
  readonly fitRequestCount: number;
}

/** A fitted camera, and what it was fitted to. */
export interface CameraFit {
  readonly camera: Camera;
  readonly subjectKey: string;
  readonly viewportKey: string;
  readonly radiusM: number | null;
  /** True after a pan or zoom. Only a new subject or a fit request then moves the camera. */
  readonly isOverridden: boolean;
}

function getSubjectKey({ scene, fitRequestCount }: FitInput): string {
  const subjects = [
    scene.circle ?? scene.boat,
    scene.circle,
    scene.dropPosition,
    scene.offeredCircle,
    scene.creep,
    scene.isAlarming,
  ];
  return [fitRequestCount, ...subjects.map(Boolean)].join();
}

/** Returns `current` itself unless the camera has to move. */
export function updateCameraFit(current: CameraFit | null, input: FitInput): CameraFit {
  const { scene, viewport } = input;
  const subjectKey = getSubjectKey(input);
  if (current?.isOverridden && current.subjectKey === subjectKey) return current;

  const positions = listFitPositions(scene);
  const next: CameraFit = {
    camera: fitCamera(positions, viewport),
    subjectKey,
    viewportKey: [viewport.width, viewport.height, viewport.topInset].join(),
    radiusM: scene.circle?.radiusM ?? null,
    isOverridden: false,
  };
  if (current?.subjectKey !== subjectKey || current.viewportKey !== next.viewportKey) return next;

  const centreError = projectToOffset(current.camera, next.camera.centre);
  const radiusRatio = (next.radiusM ?? 1) / (current.radiusM ?? 1);
  // Some positions do not fit even at the minimum zoom, and refitting to them again would never end.
  const isClipped =
    !areAllVisible(positions, current.camera, viewport) && areAllVisible(positions, next.camera, viewport);
  const isOutdated =
    isClipped ||
    next.camera.zoom - current.camera.zoom > MAX_ZOOM_DEFICIT ||
    Math.hypot(centreError.x, centreError.y) > MAX_CENTRE_ERROR_PX ||
    Math.max(radiusRatio, 1 / radiusRatio) > MAX_RADIUS_RATIO;
  return isOutdated ? next : current;
}
