import { createRandom } from '../../../dev/simulator/random';
import { RADIANS_PER_DEGREE } from '../../../src/lib/geo/geodesy';
import { analyseSwing, createSwingHistory } from '../../../src/lib/swing/analyseSwing';
import { offsetPoint } from '../../../src/lib/swing/plane';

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

/** Analyses every 5 minutes, as the engine does, and passes the history through JSON, as storage does. */
export function analyseTrack(track, endMinute, options = {}) {
  const { intervalS = 5, scopeM = null, boatLengthM = 10, startMinute = 0, anchor = null } = options;
  let { history = createSwingHistory(0) } = options;
  const estimates = [];
  const creeps = [];
  for (let minute = startMinute + 5; minute <= endMinute; minute += 5) {
    const samples = sampleTrack(track, minute - 5, minute, intervalS);
    const context = { timeMs: minute * 60_000, boatLengthM, scopeM, anchor };
    const analysis = analyseSwing(JSON.parse(JSON.stringify(history)), samples, context);
    history = analysis.history;
    if (analysis.estimate) estimates.push({ minute, ...analysis.estimate });
    if (analysis.creep) creeps.push({ minute, ...analysis.creep });
  }
  return { history, estimates, offers: estimates.filter(({ isOfferable }) => isOfferable), creeps };
}

export const getErrorM = ({ centre }) => Math.hypot(centre.x, centre.y);
