import { computeBearingDeg, computeDestination, type LatLon } from '../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../src/lib/time';
import { computeAlarmMarginM, computeZoneDistanceM } from '../../src/lib/watch/boundary';
import type { Incident } from './demoStays';
import { BOAT_LENGTH_M, type StayRecorder } from './stayRecorder';

export const DRAG = { startS: 26_400, speedMps: 0.12, distanceM: 48 };

function addDrag({ fixes, records, getLatestChange, addAlarm, addChange }: StayRecorder, anchor: LatLon): void {
  const { circle } = getLatestChange();
  const fix = fixes.find((candidate) => computeAlarmMarginM(circle, BOAT_LENGTH_M, candidate) < -3);
  if (!fix) throw new Error('the boat of a drag incident never leaves its circle');
  const centre = computeDestination(anchor, DRAG.distanceM, computeBearingDeg(anchor, fix));
  addAlarm('drag', fix, { cause: 'outside' });
  addChange('reanchoringStarted', fix.timeMs + 5 * MINUTE_MS);
  records.push({ type: 'anchorDrop', timeMs: fix.timeMs + 12 * MINUTE_MS, position: centre });
  const endMs = fix.timeMs + 16 * MINUTE_MS;
  addChange('reanchored', endMs, {
    circle: { centre, radiusM: circle.radiusM + 5 },
    centreSource: 'drop',
    chainM: null,
  });
  addChange('resumed', endMs);
}

/** A neighbour anchors where the boat lies at the end of the night. */
function addZoneAlarm({ fixes, getFixAt, addAlarm, addChange }: StayRecorder, anchor: LatLon): void {
  const bearingDeg = computeBearingDeg(anchor, getFixAt(780));
  const middle = computeDestination(anchor, 36, bearingDeg);
  const corners = [0, 60, 120, 180, 240, 300].map((cornerDeg) => computeDestination(middle, 12, cornerDeg));
  const zone = { id: 'neighbour', name: 'Neighbour', corners };
  const { timeMs } = addChange('zonesEdited', getFixAt(45).timeMs, { zones: [zone] });
  const fix = fixes.find(
    (candidate) => candidate.timeMs > timeMs && computeZoneDistanceM(zone, candidate) < BOAT_LENGTH_M / 2,
  );
  if (fix) addAlarm('zone', fix, { zone });
}

/** Each function records its incident. `anchor` is where the anchor really lies at the start. */
export const INCIDENTS: Readonly<Record<Incident, (recorder: StayRecorder, anchor: LatLon) => void>> = {
  drag: addDrag,
  zoneAlarm: addZoneAlarm,
  offer({ getLatestChange, getFixAt, addChange }, anchor) {
    const circle = { ...getLatestChange().circle, centre: anchor };
    addChange('offerAccepted', getFixAt(265).timeMs, { circle, centreSource: 'estimate' });
  },
  moreChain({ getLatestChange, getFixAt, addChange }) {
    const { circle, chainM } = getLatestChange();
    const values = { circle: { ...circle, radiusM: circle.radiusM + 10 }, chainM: chainM && chainM + 10 };
    addChange('chainAdded', getFixAt(190).timeMs, values);
  },
  boatLength({ getFixAt, addChange }) {
    addChange('boatLengthChanged', getFixAt(20).timeMs, { boatLengthM: 10.5 });
  },
  pause({ getFixAt, addChange }) {
    addChange('paused', getFixAt(980).timeMs);
    addChange('resumed', getFixAt(1_010).timeMs);
  },
  ashore({ getFixAt, addChange, removeFixes }) {
    addChange('wentAshore', getFixAt(50).timeMs);
    addChange('resumed', getFixAt(145).timeMs);
    removeFixes(51, 145);
  },
  gpsLoss({ getFixAt, addAlarm, removeFixes }) {
    addAlarm('blind', getFixAt(95));
    removeFixes(95, 101);
  },
};
