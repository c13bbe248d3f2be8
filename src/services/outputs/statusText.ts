// The text of the status notification. It cannot update itself once the process is dead, so it states times of day and
// never an age or a countdown.
import { getFaultKey } from '../../i18n/describeFault';
import { formatWatchTime } from '../../i18n/describeTime';
import { describeVerdict, getStatusKey } from '../../i18n/describeWatch';
import type { Translator } from '../../i18n/translator';
import { getMovementAlarm } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { FaultKind } from '../../store/stores';
import { findStorageFault } from './storageFault';

export interface StatusText {
  /** Null if the margin to the nearest limit is the title. */
  readonly title: string | null;
  readonly hasMargin: boolean;
  readonly lines: readonly string[];
}

/** Everything but the margin, which changes with every fix. */
export function describeStatus(state: WatchState, faults: readonly FaultKind[], translator: Translator): StatusText {
  const text = describeState(state, translator);
  const storageFault = findStorageFault(faults);
  return storageFault ? { ...text, lines: [...text.lines, translator.t(getFaultKey(storageFault, true))] } : text;
}

function describeState(state: WatchState, translator: Translator): StatusText {
  const { t } = translator;
  const { away, pause, suspension, alarms } = state;
  const formatTime = (watchTimeMs: number): { time: string } => ({
    time: formatWatchTime(state, watchTimeMs, translator),
  });
  const describeWithoutMargin = (line: string): StatusText => ({
    title: t(getStatusKey(state)),
    hasMargin: false,
    lines: [line],
  });

  if (away) return describeWithoutMargin(t('away.backByTime', formatTime(away.returnByMs)));
  if (pause) return describeWithoutMargin(t('notification.pausedUntil', formatTime(pause.untilMs)));
  const positionLine = t('notification.positionAt', formatTime(state.intake.receivedAtMs));
  // The margin is not the boat's while the phone is carried, and not current while the watch is blind.
  if (suspension || alarms.blind) return describeWithoutMargin(positionLine);
  if (getMovementAlarm(state)) return { title: t(getStatusKey(state)), hasMargin: true, lines: [positionLine] };
  const verdict = describeVerdict(state, translator);
  return { title: null, hasMargin: true, lines: verdict ? [verdict, positionLine] : [positionLine] };
}

export function joinStatusText(
  { title, hasMargin, lines }: StatusText,
  margin: string,
): { title: string; body: string } {
  if (title === null) return { title: margin, body: lines.join('\n') };
  return { title, body: (hasMargin ? [margin, ...lines] : lines).join('\n') };
}
