// The watch engine alone, with a clock and the list of its records.
import { computeDestination } from '../../src/lib/geo/geodesy';
import { DEFAULT_SETTINGS, selectWatchSettings } from '../../src/lib/settings';
import { ALARM_KINDS } from '../../src/lib/watch/alarmPolicy';
import { reduceWatch } from '../../src/lib/watch/reduceWatch';
import { getWatchStatus, listPendingAlarms } from '../../src/lib/watch/selectors';
import { createWatch } from '../../src/lib/watch/createWatch';
import { CENTRE, OUTSIDE_M, START_TIME_MS } from './watchConstants';

export function createTestWatch({ centre = CENTRE, radiusM = 40, startDistanceM = 0, settings = {}, setup = {} } = {}) {
  let deviceTimeMs = START_TIME_MS;
  const createFix = (distanceM, overrides = {}) => ({
    ...computeDestination(centre, distanceM, 90),
    timeMs: deviceTimeMs,
    accuracyM: 5,
    speedMps: 0.1,
    ...overrides,
  });
  const start = createWatch({
    id: 'watch',
    logEntryId: 'entry',
    setup: {
      mode: 'simple',
      circle: { centre, radiusM },
      centreSource: 'boat',
      zones: [],
      bearingDeg: null,
      chainM: null,
      depthM: null,
      ...setup,
    },
    settings: { ...selectWatchSettings(DEFAULT_SETTINGS), ...settings },
    fix: createFix(startDistanceM),
    nowMs: deviceTimeMs,
  });

  const watch = {
    state: start.state,
    startRecords: start.records,
    /** The records since the start. */
    records: [],
    createFix,
    getTimeMs: () => deviceTimeMs,
    /** Moves the device clock, in either direction, without an event. */
    moveClock(durationMs) {
      deviceTimeMs += durationMs;
    },
    sendEvent(type, fields = {}) {
      const { state, records } = reduceWatch(watch.state, { type, ...fields }, deviceTimeMs);
      watch.state = state;
      watch.records.push(...records);
    },
    /** Acknowledges every pending alarm. */
    acknowledge: () => watch.sendEvent('acknowledge', { kinds: ALARM_KINDS }),
    deliverFixes: (fixes) => watch.sendEvent('fixes', { fixes }),
    /** Delivers `count` fixes, each after 5 s. */
    feedFixes(count, distanceM, overrides = {}) {
      for (let index = 0; index < count; index += 1) {
        watch.moveClock(5000);
        watch.deliverFixes([createFix(distanceM, overrides)]);
      }
    },
    feedFixesFor: (durationMs, distanceM, overrides = {}) => watch.feedFixes(durationMs / 5000, distanceM, overrides),
    /** Lets 5 s pass for each of `distancesM`, and returns the fixes without delivering them. */
    collectFixes: (distancesM) =>
      distancesM.map((distanceM) => {
        watch.moveClock(5000);
        return createFix(distanceM);
      }),
    tickAfter(durationMs) {
      watch.moveClock(durationMs);
      watch.sendEvent('tick');
    },
    getStatus: () => getWatchStatus(watch.state),
    listSoundingKinds: () =>
      listPendingAlarms(watch.state)
        .filter(({ sound }) => sound === 'repeating')
        .map(({ kind }) => kind),
    listRecords: (type) => watch.records.filter((record) => record.type === type),
    listAlarms: (kind) =>
      watch
        .listRecords('alarmRaised')
        .map(({ alarm }) => alarm)
        .filter((alarm) => alarm.kind === kind),
    listChangeKinds: () => watch.listRecords('change').map(({ kind }) => kind),
  };
  return watch;
}

export function createDraggingWatch() {
  const watch = createTestWatch();
  watch.feedFixes(5, OUTSIDE_M);
  return watch;
}
