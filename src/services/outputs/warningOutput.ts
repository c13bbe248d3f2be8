import { describeAlarm, joinAlarmText } from '../../i18n/describeAlarm';
import { listPendingAlarms } from '../../lib/watch/selectors';
import type { Alarm, WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import { HANDOVER_DELAY_MS } from './planWatchdog';
import { isAlarmSounding } from './soundingAlarm';
import { findStorageFault } from './storageFault';

/** A warning has a notification while it is pending, and chimes once when its sound becomes `chime`. Never rejects. */
export async function applyWarningOutput(
  { devices: { notifier, soundPlayer }, settings, faults: { runAndReportFault, listFaults } }: ServiceDependencies,
  previousState: WatchState,
  state: WatchState,
): Promise<void> {
  const previousWarnings = listNotifiedWarnings(previousState);
  const warnings = listNotifiedWarnings(state);

  for (const { kind } of subtractWarnings(previousWarnings, warnings)) {
    await runAndReportFault('notification', () => notifier.cancel(kind));
  }
  // Simultaneous warnings share one chime.
  const chimingWarning = subtractWarnings(warnings, listWarnings(previousState)).find(
    (warning) => !hasScheduledChimeFired(warning, state),
  );
  // While writes fail, each new runtime raises the warning again. Android's cooldown would answer those notification
  // sounds by muting the watchdog, so only the audio player chimes.
  const isNotificationSilent = findStorageFault(listFaults()) !== undefined;
  for (const warning of subtractWarnings(warnings, previousWarnings)) {
    const { kind } = warning;
    const description = describeAlarm(kind, state, settings.getTranslator());
    const sound = warning === chimingWarning && !isNotificationSilent ? 'chime' : null;
    const options = { id: kind, title: description.title, sound, alarmKinds: [kind], trigger: null } as const;
    await runAndReportFault('notification', () => notifier.schedule(kind, joinAlarmText(description), options));
  }
  if (chimingWarning) await runAndReportFault('sound', () => soundPlayer.playOnce('chime'));
}

function listWarnings(state: WatchState): Alarm[] {
  return listPendingAlarms(state).filter((alarm) => alarm.sound === 'chime');
}

/** The notification of a sounding alarm names the warnings too, and on Android a chime would end its loop. */
function listNotifiedWarnings(state: WatchState): Alarm[] {
  return isAlarmSounding(state) ? [] : listWarnings(state);
}

function hasScheduledChimeFired({ kind, raisedAtMs }: Alarm, { nowMs }: WatchState): boolean {
  return kind === 'overdue' && nowMs - raisedAtMs >= HANDOVER_DELAY_MS;
}

function subtractWarnings(warnings: readonly Alarm[], excluded: readonly Alarm[]): Alarm[] {
  return warnings.filter((warning) => !excluded.some(({ id }) => id === warning.id));
}
