// What happens to the phone. Where two conditions set the same field, the one selected later applies.
import { FULL_ACCESS } from '../fakes/phoneState';
import type { Situation } from './situation';

const JUMP_DISTANCE_M = 1_000;

export const CONDITIONS = {
  gpsLoss: { label: 'GPS loss', description: 'No fix arrives.', signal: 'lost' },
  weakGps: { label: 'Weak GPS', description: 'Fixes are accurate to 80 m only.', signal: 'weak' },
  positionJump: {
    label: 'Position jump',
    description: 'For 30 s in every 5 minutes the fixes lie 1 km east of the boat.',
    getMotion: ({ elapsedS }) => ({ positionErrorM: elapsedS % 300 < 30 ? JUMP_DISTANCE_M : 0 }),
  },
  lastingJump: {
    label: 'Lasting jump',
    description: 'The fixes lie 1 km east of the boat, and stay there.',
    getMotion: () => ({ positionErrorM: JUMP_DISTANCE_M }),
  },
  stepsAboard: {
    label: 'Steps aboard',
    description: 'Someone takes 20 steps on deck with the phone every 100 s.',
    getMotion: ({ elapsedS }) => ({ isWalkingAboard: elapsedS % 100 < 10 }),
  },
  carriedPhone: {
    label: 'Carried phone',
    description: 'Someone walks 150 m with the phone, and brings it back when this is switched off.',
    getMotion: () => ({ carriedDistanceM: 150 }),
  },
  weakCharger: {
    label: 'Weak charger',
    description: 'The phone is plugged in, but falls from 30% by a point every 2 minutes. Try 600×.',
    getPhoneChanges: ({ elapsedS }) => ({
      battery: { levelPct: Math.max(1, 30 - Math.floor(elapsedS / 120)), isCharging: true },
    }),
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
  fullDisk: {
    label: 'Full disk',
    description: 'Every write fails. A watch that starts now is lost at "Restart app".',
    phone: { storageFault: 'write' },
  },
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
} as const satisfies Record<string, Situation>;
