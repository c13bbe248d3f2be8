// What the boat and the weather do.
import { projectToLatLon, RADIANS_PER_DEGREE } from '../../src/lib/geo/geodesy';
import { clampToRange } from '../../src/lib/limits';
import type { Services } from '../../src/services/createServices';
import { DEMO_ANCHOR } from '../chart/demoBay';
import { addDemoLog } from '../demoLog/addDemoLog';
import { wrapAngle } from '../simulator/wrapAngle';
import { INITIAL_PLACEMENT, WIND_SPEED_KN, type Motion } from './demoBoat';
import type { Situation, SituationInput } from './situation';

const WIND_SHIFT_DURATION_S = 40 * 60;
/** At 1 m/s, far enough to leave the default circle. */
const DRAG_DURATION_S = 140;
const CALM_TIME_S = 240;
const HOLDING_DURATION_S = 40 * 60;
/** Upwind of where the anchor will lie, because it ploughs some metres before it sets. */
const DROP_RODE_FRACTION = -0.45;
const SECOND_ANCHOR_POINT = { x: 45, y: -10 };
const SHORE_DISTANCE_M = 170;
const ROCKS_DIRECTION_RAD = 135 * RADIANS_PER_DEGREE;
/** In metres east and north of the anchor. */
const ROCKS_OUTLINE = [
  { x: -9, y: 11 },
  { x: -8, y: 44 },
  { x: -42, y: 54 },
  { x: -58, y: 22 },
  { x: -36, y: 4 },
];

async function addRocks({ stores, watch }: Services): Promise<void> {
  if (stores.watch.getState().watch?.zones.length !== 0) return;
  const corners = ROCKS_OUTLINE.map((point) => projectToLatLon(DEMO_ANCHOR, point));
  await watch.sendCommand({ type: 'editZones', zones: [{ id: 'demo-rocks', name: 'Rocks', corners }] });
}

const ANCHORING = {
  placement: { ...INITIAL_PLACEMENT, rodeFraction: DROP_RODE_FRACTION },
  getMotion: ({ drop, watch }: SituationInput): Motion => ({ rodeFraction: drop || watch ? 1 : DROP_RODE_FRACTION }),
};

export const SCENARIOS = {
  holding: { label: 'Holding', description: 'The boat yaws in a steady wind.' },
  drag: {
    label: 'Drag',
    description: `The anchor drags ${DRAG_DURATION_S} m at 2 knots. At 1× the alarm takes about two minutes.`,
    getMotion: ({ elapsedS }) => ({ anchorStepM: elapsedS < DRAG_DURATION_S ? 1 : 0 }),
  },
  windShift: {
    label: 'Wind shift',
    description: 'The wind turns 160° in 40 minutes, and the swing reveals the anchor. Try 600×.',
    getMotion: ({ elapsedS }) => ({ windTurnDeg: elapsedS < WIND_SHIFT_DURATION_S ? 160 / WIND_SHIFT_DURATION_S : 0 }),
  },
  windReversal: {
    label: 'Wind reversal',
    description: 'The wind drops and returns from the opposite side. The boat passes over its anchor. Try 60×.',
    getMotion: ({ elapsedS }) => ({
      windSpeedKn: clampToRange(WIND_SPEED_KN * Math.abs(elapsedS / CALM_TIME_S - 1), { min: 2, max: WIND_SPEED_KN }),
      windTurnDeg: elapsedS >= CALM_TIME_S - 30 && elapsedS < CALM_TIME_S + 30 ? 3 : 0,
    }),
  },
  wideCircleDrag: {
    label: 'Drag in a wide circle',
    description: 'The anchor holds for 40 minutes, then drags 50 m. The alarm sounds inside the circle. Try 600×.',
    requiresWatch: true,
    getMotion: ({ elapsedS }) =>
      elapsedS >= HOLDING_DURATION_S && elapsedS < HOLDING_DURATION_S + 125 ? { anchorStepM: 0.4, yawFraction: 0 } : {},
  },
  creep: {
    label: 'Creep',
    description: 'The anchor creeps 20 m an hour. Try 600×.',
    getMotion: () => ({ anchorStepM: 20 / 3600 }),
  },
  rocks: {
    label: 'Rocks',
    description: 'The wind swings the boat onto rocks to the north-west. A watch without areas gets one. Try 60×.',
    requiresWatch: true,
    prepareApp: addRocks,
    getMotion({ placement }) {
      const remainingDeg = wrapAngle(ROCKS_DIRECTION_RAD - placement.windDirectionRad) / RADIANS_PER_DEGREE;
      return { windTurnDeg: clampToRange(remainingDeg, { min: -0.4, max: 0.4 }) };
    },
  },
  anchoring: { ...ANCHORING, label: 'Anchoring', description: 'The boat waits for "Anchor down", then falls back.' },
  chainHelper: {
    ...ANCHORING,
    label: 'Chain helper',
    description:
      'As Anchoring, on a boat with 1.8 m draught and 60 m of chain. Try "How much chain?" with a 6 m depth.',
    prepareApp: ({ settings }) => settings.updateSettings({ bowHeightM: 1, draughtM: 1.8, chainOnBoardM: 60 }),
  },
  knownBay: {
    ...ANCHORING,
    label: 'Known bay',
    description: 'As Anchoring, in a bay that the log knows from three earlier stays.',
    prepareApp: addDemoLog,
  },
  moreChain: {
    label: 'More chain',
    description: 'The boat falls back by half its scope. Add 10 m of chain on the Radius screen.',
    getMotion: () => ({ rodeFraction: 1.5 }),
  },
  reanchoring: {
    label: 'Re-anchoring',
    description: 'After "Re-anchor" the boat motors to a new spot, waits for "Anchor down", then falls back.',
    getMotion: ({ watch }) =>
      watch?.pause?.reason === 'reanchor' && !watch.anchoring.pendingDrop
        ? { anchorTarget: SECOND_ANCHOR_POINT, rodeFraction: DROP_RODE_FRACTION }
        : {},
  },
  ashore: {
    label: 'Ashore',
    description: 'After "Going ashore" the phone travels to the beach and stays there.',
    getMotion: ({ watch }) => ({ carriedDistanceM: watch?.away ? SHORE_DISTANCE_M : 0 }),
  },
  comingBack: {
    label: 'Coming back',
    description: 'The phone returns to the boat, and the watch starts again two minutes later. Try 10×.',
  },
  weighing: {
    label: 'Weighing',
    description: 'The boat motors up to the anchor once you choose Stop, then "Weigh anchor".',
    getMotion: ({ watch }) => ({ rodeFraction: watch?.pause?.reason === 'weighAnchor' ? 0 : 1 }),
  },
  demoLog: {
    label: 'Demo log',
    description: 'Adds a season of invented stays to the log. Three of them lie in this bay.',
    prepareApp: addDemoLog,
  },
} as const satisfies Record<string, Situation>;
