// Writes the records of a stay directly. Running the watch engine over a season of fixes would take too long.
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  projectToLatLon,
  type LatLon,
} from '../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../src/lib/time';
import type { Fix } from '../../src/lib/watch/fix';
import { computeAlarmMarginM } from '../../src/lib/watch/boundary';
import { computeScopeM } from '../../src/lib/watch/circle';
import type { AlarmKind, Circle, WatchChangeKind, WatchRecord, WatchSetup } from '../../src/lib/watch/types';
import { DEMO_ANCHOR } from '../chart/demoBay';
import { simulateNight } from '../simulator/simulateNight';
import type { DemoStay } from './demoStays';

const BOAT_LENGTH_M = 10;
const SCOPE_RATIO = 5;
/** A stay is simulated at half its duration and stretched, which halves the time that the scenario takes. */
const TIME_STRETCH = 2;
/** The interval of a thinned track. */
const FIX_INTERVAL_S = 30;
const DROP_TRACK_FIX_COUNT = 36;
const DRAG = { startS: 26_400, speedMps: 0.12, distanceM: 48 };

export interface SimulatedStay {
  readonly setup: WatchSetup;
  readonly finalCircle: Circle;
  /** Starts with the start of the watch. */
  readonly fixes: readonly [Fix, ...Fix[]];
  readonly dropTrack: readonly Fix[];
  readonly records: readonly WatchRecord[];
}

function simulateFixes(stay: DemoStay, anchor: LatLon, startedAtMs: number): Fix[] {
  const night = simulateNight({
    seed: stay.daysAgo,
    weatherKind: stay.weatherKind,
    failureKind: 'none',
    durationS: (stay.durationH * 3600) / TIME_STRETCH,
    changeTimeS: stay.incident === 'drag' ? DRAG.startS / TIME_STRETCH - 600 : undefined,
    boat: { boatLengthM: BOAT_LENGTH_M, depthM: stay.depthM, chainM: stay.depthM * SCOPE_RATIO },
  });
  const fixes = night.fixes.map((fix) => ({ ...fix, timeS: fix.timeS * TIME_STRETCH }));
  // The anchor drags downwind and sets again, which the simulator's own failure never does.
  const downwind = (stay.incident === 'drag' && fixes.find((fix) => fix.timeS >= DRAG.startS)) || { x: 1, y: 0 };
  // The receiver's outliers are left out: at this density they would dominate the picture.
  const maxPlausibleDistanceM = stay.depthM * SCOPE_RATIO + BOAT_LENGTH_M + 4;
  return fixes
    .filter(({ timeS, x, y }) => timeS % FIX_INTERVAL_S === 0 && Math.hypot(x, y) < maxPlausibleDistanceM)
    .map(({ timeS, x, y, accuracyM, speedMps }) => {
      const dragM = stay.incident === 'drag' ? Math.max(0, timeS - DRAG.startS) * DRAG.speedMps : 0;
      const scale = Math.min(dragM, DRAG.distanceM) / Math.hypot(downwind.x, downwind.y);
      const position = projectToLatLon(anchor, { x: x + scale * downwind.x, y: y + scale * downwind.y });
      return { ...position, accuracyM, speedMps, timeMs: startedAtMs + timeS * 1000 };
    });
}

function simulateDropTrack(from: LatLon, to: Fix): Fix[] {
  return Array.from({ length: DROP_TRACK_FIX_COUNT }, (_, index) => {
    const fraction = index / DROP_TRACK_FIX_COUNT;
    const lat = from.lat + (to.lat - from.lat) * fraction;
    const lon = from.lon + (to.lon - from.lon) * fraction + 0.00004 * Math.sin(2 * Math.PI * fraction);
    return { ...to, lat, lon, timeMs: to.timeMs - (DROP_TRACK_FIX_COUNT - index) * 5_000 };
  });
}

export function simulateStay(stay: DemoStay, watchId: string, startedAtMs: number): SimulatedStay {
  const anchor = projectToLatLon(DEMO_ANCHOR, stay.offset);
  const chainM = stay.depthM * SCOPE_RATIO;
  const radiusM = Math.ceil((computeScopeM(chainM, stay.depthM) + BOAT_LENGTH_M) / 5) * 5 + 5;
  const firstCircle = {
    centre: projectToLatLon(anchor, stay.incident === 'offer' ? { x: 7, y: -6 } : { x: 0, y: 0 }),
    radiusM,
  };
  const [startFix, ...laterFixes] = simulateFixes(stay, anchor, startedAtMs) as [Fix, ...Fix[]];
  const centreSource = stay.isClassic ? 'classic' : 'hand';
  let circle: Circle = firstCircle;
  const records: WatchRecord[] = [];
  const getFixAt = (minute: number): Fix =>
    laterFixes.find((fix) => fix.timeMs >= startedAtMs + minute * MINUTE_MS) ?? startFix;

  function addChange(kind: WatchChangeKind, timeMs: number, nextCircle = circle): void {
    circle = nextCircle;
    records.push({
      type: 'change',
      kind,
      timeMs,
      circle,
      centreSource,
      chainM: null,
      boatLengthM: BOAT_LENGTH_M,
      zones: null,
    });
  }

  function addAlarm(kind: AlarmKind, { lat, lon, timeMs }: Fix): void {
    const id = `${watchId}:${records.length}`;
    const alarm = { id, kind, raisedAtMs: timeMs, sound: 'repeating', isAcknowledged: false } as const;
    const position = { lat, lon };
    records.push({ type: 'alarmRaised', alarm, position, distanceM: computeDistanceM(circle.centre, position) });
    if (kind !== 'approach') records.push({ type: 'alarmAcknowledged', alarmId: id, timeMs: timeMs + MINUTE_MS });
  }

  const dropTrack = stay.hasDrop ? simulateDropTrack(firstCircle.centre, startFix) : [];
  if (dropTrack[0]) records.push({ type: 'anchorDrop', timeMs: dropTrack[0].timeMs, position: firstCircle.centre });
  addChange('started', startedAtMs, firstCircle);
  if (stay.isClassic) for (const minute of [171, 238, 305, 462, 590]) addAlarm('approach', getFixAt(minute));

  switch (stay.incident) {
    case 'offer':
      addChange('offerAccepted', getFixAt(265).timeMs, { centre: anchor, radiusM });
      break;
    case 'moreChain':
      addChange('circleEdited', getFixAt(190).timeMs, { centre: anchor, radiusM: radiusM + 10 });
      break;
    case 'pause':
      addChange('paused', getFixAt(980).timeMs);
      addChange('resumed', getFixAt(1_010).timeMs);
      break;
    case 'gpsLoss':
      addAlarm('blind', getFixAt(95));
      laterFixes.splice(laterFixes.indexOf(getFixAt(95)), 12);
      break;
    case 'drag': {
      const fix = laterFixes.find((laterFix) => computeAlarmMarginM(circle, BOAT_LENGTH_M, laterFix) < -3) ?? startFix;
      addAlarm('drag', fix);
      addChange('circleEdited', fix.timeMs + 9 * MINUTE_MS, {
        centre: computeDestination(anchor, DRAG.distanceM, computeBearingDeg(anchor, fix)),
        radiusM: radiusM + 5,
      });
      break;
    }
    case undefined:
  }
  addChange('ended', laterFixes.at(-1)?.timeMs ?? startedAtMs);

  const setup: WatchSetup = stay.isClassic
    ? {
        mode: 'classic',
        circle: firstCircle,
        centreSource,
        zones: [],
        bearingDeg: computeBearingDeg(startFix, firstCircle.centre),
        chainM,
        depthM: stay.depthM,
      }
    : { mode: 'simple', circle: firstCircle, centreSource, zones: [], bearingDeg: null, chainM: null, depthM: null };
  return { setup, finalCircle: circle, fixes: [startFix, ...laterFixes], dropTrack, records };
}
