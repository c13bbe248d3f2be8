import { describeAlarm, joinAlarmText } from '../../i18n/describeWatch';
import { listPendingAlarms } from '../../lib/watch/selectors';
import type { Alarm, WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** A warning notifies and chimes once, when it is raised, and its notification goes when it ends. Never rejects. */
export async function applyWarningOutput(
  { devices: { notifier, soundPlayer }, settings, faults: { runAndReportFault } }: ServiceDependencies,
  previousState: WatchState,
  state: WatchState,
): Promise<void> {
  const previousWarnings = listWarnings(previousState);
  const warnings = listWarnings(state);

  for (const { kind } of subtractWarnings(previousWarnings, warnings)) {
    await runAndReportFault('notification', () => notifier.cancel(kind));
  }
  for (const { kind, sound } of subtractWarnings(warnings, previousWarnings)) {
    const description = describeAlarm(kind, state, settings.getTranslator());
    const options = { id: kind, title: description.title, sound: sound === 'chime' ? sound : null, trigger: null };
    await runAndReportFault('notification', () => notifier.schedule(kind, joinAlarmText(description), options));
    if (sound === 'chime') await runAndReportFault('sound', () => soundPlayer.playOnce(sound));
  }
}

function listWarnings(state: WatchState): Alarm[] {
  return listPendingAlarms(state).filter((alarm) => alarm.sound === 'chime');
}

function subtractWarnings(warnings: readonly Alarm[], excluded: readonly Alarm[]): Alarm[] {
  return warnings.filter((warning) => !excluded.some(({ id }) => id === warning.id));
}
