import type { Services } from '../../src/services/createServices';
import type { WatchModel } from '../../src/store/stores';
import { addDemoLog } from '../demoLog/addDemoLog';
import { FULL_ACCESS, type PhoneState } from '../fakes/phoneState';
import { INITIAL_PLACEMENT, type BoatPlacement, type Motion } from './demoBoat';

export interface Scenario {
  readonly label: string;
  readonly description: string;
  /** Applied to a phone that is otherwise ready. */
  readonly phone?: Partial<PhoneState>;
  readonly placement?: BoatPlacement;
  readonly signal?: 'lost' | 'weak';
  /** Whether the app's process restarts when the scenario begins. */
  readonly restartsApp?: boolean;
  /** `elapsedS` counts from the selection of the scenario. */
  readonly getMotion?: (elapsedS: number, model: WatchModel) => Motion;
  readonly getStepCount?: (elapsedS: number) => number;
  readonly prepareApp?: (services: Services) => Promise<void>;
}

const WIND_SHIFT_DURATION_S = 40 * 60;
const WALK_DURATION_S = 90;
/** Upwind of where the anchor will lie, because it ploughs some metres before it sets. */
const DROP_RODE_FRACTION = -0.45;

export const SCENARIOS = {
  holding: { label: 'Holding', description: 'The boat yaws in a steady wind.' },
  windShift: {
    label: 'Wind shift',
    description: 'The wind turns 160° in 40 minutes, and the swing reveals the anchor. Try 600×.',
    getMotion: (elapsedS) => ({ windTurnDeg: elapsedS < WIND_SHIFT_DURATION_S ? 160 / WIND_SHIFT_DURATION_S : 0 }),
  },
  drag: {
    label: 'Drag',
    description: 'The anchor drags 80 m at 2 knots. At 1× the alarm takes about a minute and a half.',
    getMotion: (elapsedS) => ({ anchorStepM: elapsedS < 80 ? 1 : 0 }),
  },
  creep: {
    label: 'Creep',
    description: 'The anchor creeps 20 m an hour. Try 600×.',
    getMotion: () => ({ anchorStepM: 20 / 3600 }),
  },
  anchoring: {
    label: 'Anchoring',
    description: 'The boat waits for "Anchor down", then falls back.',
    placement: { ...INITIAL_PLACEMENT, rodeFraction: DROP_RODE_FRACTION },
    getMotion: (_elapsedS, { drop, watch }) => ({ rodeFraction: drop || watch ? 1 : DROP_RODE_FRACTION }),
  },
  moreChain: {
    label: 'More chain',
    description: 'The boat falls back by half its scope. Enlarge the radius with it.',
    getMotion: () => ({ rodeFraction: 1.5 }),
  },
  weighing: {
    label: 'Weighing',
    description: 'The boat motors up to the anchor once you choose Stop, then "Weigh anchor".',
    getMotion: (_elapsedS, { watch }) => ({ rodeFraction: watch?.pause?.reason === 'weighAnchor' ? 0 : 1 }),
  },
  demoLog: {
    label: 'Demo log',
    description: 'Adds a season of invented stays to the log. Three of them lie in this bay.',
    prepareApp: addDemoLog,
  },
  gpsLoss: { label: 'GPS loss', description: 'No fix arrives.', signal: 'lost' },
  weakGps: { label: 'Weak GPS', description: 'Fixes are accurate to 80 m only.', signal: 'weak' },
  carriedPhone: {
    label: 'Carried phone',
    description: 'Someone walks off with the phone for 90 s and leaves it there.',
    getMotion: (elapsedS) => ({ carriedDistanceM: 1.2 * Math.min(elapsedS, WALK_DURATION_S) }),
    getStepCount: (elapsedS) => (elapsedS < WALK_DURATION_S ? 2 : 0),
  },
  lowBattery: {
    label: 'Low battery',
    description: 'The phone is unplugged at 9%.',
    phone: { battery: { levelPct: 9, isCharging: false } },
  },
  permissionRefused: {
    label: 'Permission refused',
    description: 'Location permission is refused.',
    phone: { access: { ...FULL_ACCESS, foreground: 'blocked', background: 'blocked' } },
  },
  foregroundOnly: {
    label: 'While-in-use only',
    description: 'Location is allowed only while the app is open.',
    phone: { access: { ...FULL_ACCESS, background: 'askable' } },
  },
  notReady: {
    label: 'Not ready',
    description: 'Notifications refused, battery saving on, unplugged and muted.',
    phone: {
      notificationPermission: 'blocked',
      powerSaving: { isOptimised: true, isLowPowerMode: false },
      battery: { levelPct: 54, isCharging: false },
      isMuted: true,
    },
  },
  offline: { label: 'Offline', description: 'The phone has no network.', phone: { isOnline: false } },
  uncalibratedCompass: {
    label: 'Uncalibrated compass',
    description: 'For "Point the phone at the anchor" in Classic mode.',
    phone: { heading: { trueDeg: 290, magneticDeg: 285, isCalibrated: false } },
  },
  noCompass: { label: 'No compass', description: 'The phone has no magnetometer.', phone: { heading: null } },
  cameraRefused: {
    label: 'Camera refused',
    description: 'For "Add photo" in a log entry.',
    phone: { promptAnswer: 'blocked' },
  },
  fullDisk: { label: 'Full disk', description: 'Every write fails.', phone: { storageFault: 'write' } },
  databaseFailure: {
    label: 'Database failure',
    description: 'The database does not open.',
    phone: { storageFault: 'open' },
    restartsApp: true,
  },
  screenCrash: {
    label: 'Screen crash',
    description: 'The About screen throws when you open it.',
    phone: { isAppVersionUnreadable: true },
  },
  firstRun: {
    label: 'First run',
    description: 'A new user, with no permission granted yet. Stop any watch first.',
    phone: {
      access: { ...FULL_ACCESS, foreground: 'askable', background: 'askable' },
      notificationPermission: 'askable',
      motionPermission: 'askable',
    },
    prepareApp: ({ settings }) => settings.updateSettings({ isOnboarded: false }),
  },
} as const satisfies Record<string, Scenario>;

export type ScenarioId = keyof typeof SCENARIOS;
