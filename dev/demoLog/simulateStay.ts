// Writes the records of a stay directly. Running the watch engine over a season of fixes would take too long.
import { computeBearingDeg, projectToLatLon, type LatLon } from '../../src/lib/geo/geodesy';
import { computeScopeM } from '../../src/lib/watch/circle';
import type { Fix } from '../../src/lib/watch/fix';
import type { WatchSetup } from '../../src/lib/watch/types';
import { DEMO_ANCHOR } from '../chart/demoBay';
import { simulateNight } from '../simulator/simulateNight';
import type { DemoStay } from './demoStays';
import { DRAG, INCIDENTS } from './incidents';
import type { EndedWatch } from './insertEndedWatch';
import { BOAT_LENGTH_M, createStayRecorder } from './stayRecorder';

const SCOPE_RATIO = 5;
/** Stretches the simulator's 5 s fix interval to the 30 s of a thinned track, and divides the simulation time. */
const TIME_STRETCH = 6;
const DROP_TRACK_FIX_COUNT = 36;

function simulateFixes(stay: DemoStay, anchor: LatLon, startedAtMs: number): Fix[] {
  const hasDrag = stay.incidents?.includes('drag') ?? false;
  const night = simulateNight({
    seed: stay.daysAgo,
    weatherKind: stay.weatherKind,
    failureKind: 'none',
    durationS: (stay.durationH * 3600) / TIME_STRETCH,
    changeTimeS: hasDrag ? DRAG.startS / TIME_STRETCH - 200 : undefined,
    boat: { boatLengthM: BOAT_LENGTH_M, depthM: stay.depthM, chainM: stay.depthM * SCOPE_RATIO },
  });
  const fixes = night.fixes.map((fix) => ({ ...fix, timeS: fix.timeS * TIME_STRETCH }));
  // The anchor drags downwind and sets again, which the simulator's own failure never does.
  const downwind = (hasDrag && fixes.find((fix) => fix.timeS >= DRAG.startS)) || { x: 1, y: 0 };
  // The receiver's outliers are left out: at this density they would dominate the picture.
  const maxPlausibleDistanceM = stay.depthM * SCOPE_RATIO + BOAT_LENGTH_M + 4;
  return fixes
    .filter(({ x, y }) => Math.hypot(x, y) < maxPlausibleDistanceM)
    .map(({ timeS, x, y, accuracyM, speedMps }) => {
      const dragM = hasDrag ? Math.max(0, timeS - DRAG.startS) * DRAG.speedMps : 0;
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

export function simulateStay(stay: DemoStay, watchId: string, startedAtMs: number): EndedWatch {
  const { incidents = [], isClassic, depthM } = stay;
  const anchor = projectToLatLon(DEMO_ANCHOR, stay.offset);
  const chainM = depthM * SCOPE_RATIO;
  const circle = {
    centre: projectToLatLon(anchor, incidents.includes('offer') ? { x: 7, y: -6 } : { x: 0, y: 0 }),
    radiusM: Math.ceil((computeScopeM(chainM, depthM) + BOAT_LENGTH_M) / 5) * 5 + 5,
  };
  const [startFix, ...laterFixes] = simulateFixes(stay, anchor, startedAtMs) as [Fix, ...Fix[]];
  const corners = stay.rocks?.map((corner) => projectToLatLon(anchor, corner));
  const zones = corners ? [{ id: `${watchId}:rocks`, name: 'Rocks', corners }] : [];
  const bearingDeg = computeBearingDeg(startFix, circle.centre);
  const setup: WatchSetup = isClassic
    ? { mode: 'classic', circle, centreSource: 'classic', zones, bearingDeg, chainM, depthM }
    : { mode: 'simple', circle, centreSource: 'hand', zones, bearingDeg: null, chainM: null, depthM: null };

  const recorder = createStayRecorder(watchId, setup, startFix, laterFixes);
  const dropTrack = stay.hasDrop ? simulateDropTrack(circle.centre, startFix) : [];
  if (dropTrack[0]) recorder.records.push({ type: 'anchorDrop', timeMs: dropTrack[0].timeMs, position: circle.centre });
  for (const incident of incidents) INCIDENTS[incident](recorder, anchor);
  const { circle: finalCircle } = recorder.addChange('ended', laterFixes.at(-1)?.timeMs ?? startedAtMs);
  return { id: watchId, setup, finalCircle, fixes: [startFix, ...laterFixes], dropTrack, records: recorder.records };
}
