import type { ChartScene } from '../chartScene';
import { areAllVisible, fitCamera, type Viewport } from './fitCamera';
import { listFitPositions } from './fitPositions';
import { projectToOffset, type Camera } from './mercator';

/** Smaller differences from the ideal camera are ignored, because every fix changes the accuracy and the position. */
const MAX_ZOOM_DEFICIT = 0.25;
const MAX_CENTRE_ERROR_PX = 48;
/** The radius of an anchorage marker plus a margin. It must stay below half of the minimum free height. */
const ANCHORAGE_PADDING_PX = 22;

/** The parts of a scene whose appearance or removal makes it a new subject for the camera. */
const SUBJECT_FIELDS = ['circle', 'dropPosition', 'offeredCircle', 'creep', 'isAlarming', 'away'] as const;

export interface FitInput {
  readonly scene: ChartScene;
  readonly viewport: Viewport;
}

/** A fitted camera, and what it was fitted to. */
export interface CameraFit {
  readonly camera: Camera;
  readonly subjectKey: string;
  readonly viewport: Viewport;
  /** True after a pan or zoom. Only a new subject or the refit button then moves the camera. */
  readonly isOverridden: boolean;
}

function getSubjectKey(scene: ChartScene): string {
  return JSON.stringify({
    hasPosition: scene.circle !== undefined || scene.boat !== undefined,
    presentFields: SUBJECT_FIELDS.filter((field) => scene[field]),
  });
}

/** Returns `current` itself unless the camera has to move. */
export function updateCameraFit(current: CameraFit | null, { scene, viewport }: FitInput): CameraFit {
  const subjectKey = getSubjectKey(scene);
  if (current?.isOverridden && current.subjectKey === subjectKey) return current;

  const positions = listFitPositions(scene);
  const camera = fitCamera(positions, viewport, scene.anchorages && ANCHORAGE_PADDING_PX);
  const next: CameraFit = { camera, subjectKey, viewport, isOverridden: false };
  if (current?.subjectKey !== subjectKey || current.viewport !== viewport) return next;

  const centreError = projectToOffset(current.camera, next.camera.centre);
  // Some positions do not fit even at the minimum zoom, and refitting to them again would never end.
  const isClipped =
    !areAllVisible(positions, current.camera, viewport) && areAllVisible(positions, next.camera, viewport);
  // Fit positions follow the user's edits, and the chart must not move between two of them without need.
  if (scene.fitPositions) return isClipped ? next : current;
  const isOutdated =
    isClipped ||
    next.camera.zoom - current.camera.zoom > MAX_ZOOM_DEFICIT ||
    Math.hypot(centreError.x, centreError.y) > MAX_CENTRE_ERROR_PX;
  return isOutdated ? next : current;
}
