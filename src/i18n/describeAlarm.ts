// The wording of each alarm, shared by the screens and the notifications.
import { computeBearingDeg, computeDistanceM } from '../lib/geo/geodesy';
import { findNearestZoneLimit, getAlarmMarginM, getCentreDistanceM, getNearestLimit } from '../lib/watch/boundary';
import { isAnchorSource } from '../lib/watch/circle';
import { getDrift } from '../lib/watch/drift';
import { isSuspensionBreached } from '../lib/watch/rules/suspension';
import { hasCurrentFix } from '../lib/watch/selectors';
import type { AlarmKind, WatchState } from '../lib/watch/types';
import { formatWatchTime } from './describeTime';
import { describeNearestLimit, getDisplayedMarginM } from './describeWatch';
import { getZoneLabel } from './describeZoneName';
import type { MessageKey, Translator } from './translator';

export interface AlarmDescription {
  readonly title: string;
  /** The primary value. */
  readonly figure?: { readonly value: string; readonly suffix: string };
  /** The boat's speed and direction. */
  readonly drift?: string;
  readonly body: string;
  /** Follows the body: a question, a consequence, or the time of an old position. */
  readonly note?: string;
}

type Describe = (watch: WatchState, translator: Translator) => AlarmDescription;

/** "Moving SE at 0.8 kn". Undefined if no movement is measurable. */
export function describeDrift(watch: WatchState, { t, formatDirection, formatSpeed }: Translator): string | undefined {
  const drift = getDrift(watch);
  if (!drift) return undefined;
  return t('watch.drift', { direction: formatDirection(drift.bearingDeg), speed: formatSpeed(drift.speedMps) });
}

function createFigure(lengthM: number, label: string, translator: Translator): AlarmDescription['figure'] {
  return { value: translator.formatLengthValue(lengthM), suffix: `${translator.lengthUnit} ${label}` };
}

function createMarginFigure(marginM: number, translator: Translator): AlarmDescription['figure'] {
  const label = translator.t(marginM < 0 ? 'alarm.outside' : 'alarm.roomLeft');
  return createFigure(getDisplayedMarginM(marginM, translator), label, translator);
}

function describeCentreDistance(watch: WatchState, { t, formatLength }: Translator): string {
  const distance = formatLength(getCentreDistanceM(watch));
  return t(isAnchorSource(watch.anchoring.centreSource) ? 'alarm.fromAnchor' : 'alarm.fromCentre', { distance });
}

/** A notification outlives its process, so this states a time of day and not an age. */
function describeOldPosition(watch: WatchState, translator: Translator): string | undefined {
  if (hasCurrentFix(watch)) return undefined;
  return translator.t('notification.positionAt', {
    time: formatWatchTime(watch, watch.intake.receivedAtMs, translator),
  });
}

function describeDrag(watch: WatchState, translator: Translator): AlarmDescription {
  const { t } = translator;
  const cause = watch.alarms.drag?.cause;
  const marginM = getAlarmMarginM(watch);
  const common = {
    title: t(cause === 'swing' ? 'alarm.swingTitle' : 'alarm.dragTitle'),
    figure: marginM < 0 ? createMarginFigure(marginM, translator) : undefined,
    drift: describeDrift(watch, translator),
    note: describeOldPosition(watch, translator),
  };
  if (cause === 'swing') return { ...common, body: t('alarm.swing') };
  if (marginM < 0) return { ...common, body: describeCentreDistance(watch, translator) };
  return { ...common, body: t(cause === 'outward' ? 'alarm.outward' : 'alarm.backInside') };
}

function describeZoneEntry(watch: WatchState, translator: Translator): AlarmDescription {
  const { t } = translator;
  const { zones, alarms, settings, fix } = watch;
  const zone = zones.find(({ id }) => id === alarms.zone?.zone?.id);
  const marginM = findNearestZoneLimit(zone ? [zone] : [], settings.boatLengthM, fix)?.marginM ?? Infinity;
  return {
    title: zone ? t('alarm.keepOut', { name: getZoneLabel(translator, zone, zones) }) : t('alarm.zoneTitle'),
    drift: describeDrift(watch, translator),
    body: t(marginM <= 0 ? 'alarm.zoneTouched' : 'alarm.zoneCleared'),
    note: describeOldPosition(watch, translator),
  };
}

function describeCreep(watch: WatchState, translator: Translator): AlarmDescription {
  const { t, formatDirection, formatDuration } = translator;
  const title = t('alarm.creepTitle');
  if (!watch.swing.creep) return { title, body: describeCentreDistance(watch, translator) };
  const { from, to, durationMs } = watch.swing.creep;
  const directionLabel = t('alarm.creepDirection', { direction: formatDirection(computeBearingDeg(from, to)) });
  return {
    title,
    figure: createFigure(computeDistanceM(from, to), directionLabel, translator),
    body: t('alarm.creepDuration', { duration: formatDuration(durationMs) }),
  };
}

function describeApproach(watch: WatchState, translator: Translator): AlarmDescription {
  const { marginM, zone } = getNearestLimit(watch);
  const common = { title: translator.t('alarm.approachTitle'), note: describeOldPosition(watch, translator) };
  if (zone) return { ...common, body: describeNearestLimit(watch, translator) };
  return {
    ...common,
    figure: createMarginFigure(marginM, translator),
    body: describeCentreDistance(watch, translator),
  };
}

function describeSuspension(watch: WatchState, { t }: Translator): AlarmDescription {
  const createDescription = (titleKey: MessageKey, noteKey: MessageKey): AlarmDescription => ({
    title: t(titleKey),
    body: t('alarm.suspendedBody'),
    note: t(noteKey),
  });
  if (!isSuspensionBreached(watch)) return createDescription('alarm.suspendedTitle', 'alarm.carriedInside');
  const { marginM, zone } = getNearestLimit(watch);
  if (marginM > 0) return createDescription('alarm.phoneBackTitle', 'alarm.carriedBack');
  return createDescription(zone ? 'alarm.phoneInZoneTitle' : 'alarm.recentreTitle', 'alarm.carriedQuestion');
}

function describeBattery({ battery }: WatchState, { t, formatPercent }: Translator): AlarmDescription {
  const level = formatPercent(battery.levelPct ?? 0);
  const isPluggedIn = battery.trend !== null;
  return {
    title: t('alarm.batteryTitle'),
    figure: { value: level, suffix: '' },
    body: isPluggedIn ? t('readiness.batteryDraining', { level }) : t('alarm.batteryBody'),
  };
}

const DESCRIBERS: Readonly<Record<AlarmKind, Describe>> = {
  drag: describeDrag,
  zone: describeZoneEntry,
  creep: describeCreep,
  blind: ({ blind: { cause } }, { t }) => ({
    title: t(cause === 'jump' ? 'status.jump' : 'alarm.blindTitle'),
    body: t(`alarm.${cause}`),
  }),
  battery: describeBattery,
  suspended: describeSuspension,
  overdue: (watch, translator) => ({
    title: translator.t('alarm.overdueTitle'),
    body: translator.t('alarm.overdueBody', {
      time: formatWatchTime(watch, watch.away?.returnByMs ?? watch.nowMs, translator),
    }),
  }),
  approach: describeApproach,
  rearmed: (_watch, { t }) => ({ title: t('alarm.rearmedTitle'), body: t('alarm.rearmedBody') }),
};

export function describeAlarm(kind: AlarmKind, watch: WatchState, translator: Translator): AlarmDescription {
  return DESCRIBERS[kind](watch, translator);
}

/** Everything but the title in one line, for a notification or a screen reader. */
export function joinAlarmText({ figure, drift, body, note }: AlarmDescription): string {
  return [figure && `${figure.value} ${figure.suffix}`.trim(), drift, body, note].filter(Boolean).join(' · ');
}
