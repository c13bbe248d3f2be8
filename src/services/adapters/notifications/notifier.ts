import type { AlarmNotifier, Clock } from '../../devices';
import { MIN_PERIOD_S, withAlarmSeries } from './alarmSeries';
import { BACKSTOP_DELAY_S, withLoopingAlarms, type LoopNotifier } from './loopingAlarms';

/** Builds the app's notifier from its libraries. `loopNotifier` is null on iOS, where no notification can loop. */
export function combineNotifiers(
  standardNotifier: AlarmNotifier,
  loopNotifier: LoopNotifier | null,
  clock: Clock,
): AlarmNotifier {
  if (!loopNotifier) return withAlarmSeries(standardNotifier, MIN_PERIOD_S);
  // The backstop of the 60 s watchdog is replaced on every fix, so it must remain a single notification.
  return withLoopingAlarms(withAlarmSeries(standardNotifier, MIN_PERIOD_S + BACKSTOP_DELAY_S), loopNotifier, clock);
}
