// The words for an alarm and for the watch's state, shared by the screens and the notifications.
import { computeBearingDeg, computeDistanceM } from '../lib/geo/geodesy';
import { getAlarmMarginM, getCentreDistanceM, isBoatOutside } from '../lib/watch/boundary';
import { isSuspensionBreached } from '../lib/watch/rules/suspension';
import { getWatchStatus } from '../lib/watch/selectors';
import type { AlarmKind, WatchState } from '../lib/watch/types';
import type { MessageKey, Translator } from './translator';

export interface AlarmDescription {
  readonly title: string;
  /** The primary value, if there is one. */
  readonly figure: { readonly value: string; readonly suffix: string } | null;
  readonly body: string;
}

export function describeAlarm(kind: AlarmKind, watch: WatchState, translator: Translator): AlarmDescription {
  const { t, formatLength, formatLengthValue, lengthUnit } = translator;
  const createFigure = (lengthM: number, label: string): AlarmDescription['figure'] => ({
    value: formatLengthValue(lengthM),
    suffix: `${lengthUnit} ${label}`,
  });
  const marginM = getAlarmMarginM(watch);
  const fromAnchor = t('alarm.fromAnchor', { distance: formatLength(getCentreDistanceM(watch)) });

  switch (kind) {
    case 'drag':
      return isBoatOutside(watch)
        ? {
            title: t('alarm.dragTitle'),
            figure: createFigure(Math.max(1, -marginM), t('alarm.outside')),
            body: fromAnchor,
          }
        : { title: t('alarm.dragTitle'), figure: null, body: t('alarm.backInside') };
    case 'creep': {
      if (!watch.swing.creep) return { title: t('alarm.creepTitle'), figure: null, body: fromAnchor };
      const { from, to, durationMs } = watch.swing.creep;
      const distanceM = computeDistanceM(from, to);
      const direction = translator.formatDirection(computeBearingDeg(from, to));
      const duration = translator.formatDuration(durationMs);
      return {
        title: t('alarm.creepTitle'),
        figure: createFigure(distanceM, t('alarm.creepDirection', { direction })),
        body: t('alarm.creepBody', { distance: formatLength(distanceM), direction, duration }),
      };
    }
    case 'approach':
      return {
        title: t('alarm.approachTitle'),
        figure: createFigure(Math.max(0, marginM), t('alarm.roomLeft')),
        body: fromAnchor,
      };
    case 'zone':
    case 'overdue':
    case 'rearmed':
      return { title: t(`alarm.${kind}Title`), figure: null, body: fromAnchor };
    case 'blind':
      return { title: t('alarm.blindTitle'), figure: null, body: t(`alarm.${watch.blind.cause}`) };
    case 'battery':
      return {
        title: t('alarm.batteryTitle'),
        figure: { value: translator.formatPercent(watch.battery.levelPct ?? 0), suffix: '' },
        body: t('alarm.batteryBody'),
      };
    case 'suspended':
      return isSuspensionBreached(watch)
        ? { title: t('alarm.recentreTitle'), figure: null, body: t('alarm.recentreBody') }
        : { title: t('alarm.suspendedTitle'), figure: null, body: t('alarm.suspendedBody') };
  }
}

/** One line, for a notification or a screen reader. */
export function joinAlarmText({ figure, body }: AlarmDescription): string {
  return figure ? `${`${figure.value} ${figure.suffix}`.trim()} · ${body}` : body;
}

export function getStatusKey(watch: WatchState): MessageKey {
  switch (getWatchStatus(watch)) {
    case 'paused':
      return watch.pause?.reason === 'weighAnchor' ? 'status.weighing' : 'status.paused';
    case 'alarm':
      return watch.alarms.drag ? 'status.drag' : 'status.creep';
    case 'blind':
      return 'status.blind';
    case 'suspended':
      return 'status.suspended';
    default:
      return isBoatOutside(watch) ? 'status.outside' : 'status.active';
  }
}
