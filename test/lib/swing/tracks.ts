import { createRandom } from '../../../dev/simulator/random';
import { RADIANS_PER_DEGREE, projectToLatLon } from '../../../src/lib/geo/geodesy';
import { analyseSwing, createSwingHistory } from '../../../src/lib/swing/analyseSwing';
import { offsetPoint } from '../../../src/lib/swing/plane';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

// A track is a function from the time in minutes to a position in metres, or to null where there is no fix.

const ORIGIN = { x: 0, y: 0 };

export const computeRamp = (minute, startMinute, durationMinutes) =>
  Math.min(1, Math.max(0, (minute - startMinute) / durationMinutes));

export const createSweep =
  (sweepDeg, durationMinutes, startMinute = 0) =>
  (minute) =>
    sweepDeg * (computeRamp(minute, startMinute, durationMinutes) - 0.5);

export const createOscillation = (sweepDeg, periodMinutes) => (minute) =>
  (sweepDeg / 2) * Math.sin((2 * Math.PI * minute) / periodMinutes);

/** The boat lies `getAngleDeg` anticlockwise from east of its anchor. */
export function createTrack({ getAngleDeg, getRadiusM = (_minute) => 35, getAnchor = (_minute) => ORIGIN }) {
  return (minute) => offsetPoint(getAnchor(minute), getAngleDeg(minute) * RADIANS_PER_DEGREE, getRadiusM(minute));
}

export const getYawAngleDeg = createOscillation(24, 3);

/** The anchor moves east, which is downwind. */
export const createSlip = (distanceM, startMinute, durationMinutes) => (minute) => ({
  x: distanceM * computeRamp(minute, startMinute, durationMinutes),
  y: 0,
});

/** The boat yaws east of its anchor, and turns anticlockwise through `turnDeg`. */
export const createWindShift = (turnDeg, startMinute, durationMinutes) => (minute) =>
  getYawAngleDeg(minute) + turnDeg * computeRamp(minute, startMinute, durationMinutes);

/** Adds a straight oscillation along `axisDeg`. */
export const addSwell =
  (track, axisDeg, amplitudeM = 1.5) =>
  (minute) =>
    offsetPoint(track(minute), axisDeg * RADIANS_PER_DEGREE, amplitudeM * Math.sin(3 * minute));

export function addNoise(track, sigmaM, seed = 1) {
  const random = createRandom(seed);
  return (minute) => {
    const point = track(minute);
    return point && { x: point.x + sigmaM * random.sampleNormal(), y: point.y + sigmaM * random.sampleNormal() };
  };
}

/** Returns the samples after `startMinute`, up to and including `endMinute`. */
export function sampleTrack(track, startMinute, endMinute, intervalS = 5) {
  const samples = [];
  for (let timeS = startMinute * 60 + intervalS; timeS <= endMinute * 60; timeS += intervalS) {
    const point = track(timeS / 60);
    if (point) samples.push({ timeMs: timeS * 1000, x: point.x, y: point.y, accuracyM: 5 });
  }
  return samples;
}

export const convertNightToTrack = (night) => (minute) => night.fixes[Math.round(minute * 12)];

/** Analyses every 5 minutes, as the engine does. */
export function analyseTrack(track, endMinute, options = {}) {
  const { intervalS = 5, scopeM = null, boatLengthM = 10, startMinute = 0, anchor = null } = options;
  let { history = createSwingHistory(0) } = options;
  const estimates = [];
  const creeps = [];
  for (let minute = startMinute + 5; minute <= endMinute; minute += 5) {
    const samples = sampleTrack(track, minute - 5, minute, intervalS);
    const context = { timeMs: minute * 60_000, boatLengthM, scopeM, anchor };
    const analysis = analyseSwing(history, samples, context);
    history = analysis.history;
    if (analysis.estimate) estimates.push({ minute, ...analysis.estimate });
    if (analysis.creep) creeps.push({ minute, ...analysis.creep });
  }
  return { history, estimates, offers: estimates.filter(({ isOfferable }) => isOfferable), creeps };
}

export const getErrorM = ({ centre }) => Math.hypot(centre.x, centre.y);

/** Starts a watch at the track's first position. Its circle is centred there, or on the track's origin in Classic mode. */
export function createTrackWatch(
  track,
  { radiusM = 120, chainM = null, centreSource = chainM ? 'classic' : 'boat', settings = {} } = {},
) {
  const start = track(0);
  const isBoatCentred = centreSource === 'boat';
  const watch = createTestWatch({
    centre: isBoatCentred ? projectToLatLon(CENTRE, start) : CENTRE,
    startDistanceM: isBoatCentred ? 0 : start.x,
    radiusM,
    settings,
    setup: { centreSource, chainM, depthM: chainM && 6 },
  });
  const getMinute = (timeMs) => (timeMs - START_TIME_MS) / 60_000;

  /** Delivers the track's fixes up to `endMinute`, or until `isDone`. */
  function runUntil(endMinute, isDone = () => false) {
    while (getMinute(watch.getTimeMs()) < endMinute && !isDone()) {
      const point = track(getMinute(watch.getTimeMs() + 5000));
      if (point) watch.feedFixes(1, 0, projectToLatLon(CENTRE, point));
      else watch.tickAfter(5000);
    }
    return watch;
  }

  return Object.assign(watch, {
    getMinute,
    runUntil,
    runUntilAlarm: (endMinute) => runUntil(endMinute, () => watch.listSoundingKinds().length > 0),
    listMovementAlarms: () => [...watch.listAlarms('drag'), ...watch.listAlarms('creep')],
  });
}
