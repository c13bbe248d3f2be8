import type { MessageKey, Translator } from '../../../i18n/translator';
import { computeDistanceM } from '../../../lib/geo/geodesy';
import type { TimelineEvent } from '../../../lib/log/timeline';
import type { LoggedAlarm } from '../../../lib/log/types';
import type { Tone } from '../../../theme/palettes';
import type { IconName } from '../../../ui/Icon';
import { ALARM_ICONS } from '../../alarm/alarmIcons';

/** A smaller move would be shown as 0 m. */
const MIN_CENTRE_MOVE_M = 0.5;

export interface EventDescription {
  readonly icon: IconName;
  readonly tone: Tone | 'primary';
  /** The title, then the details. */
  readonly lines: readonly string[];
}

type ChangeEvent = Extract<TimelineEvent, { type: 'change' }>;
type Appearance = Omit<EventDescription, 'lines'>;

/** An edit has no title of its own: what it changed is the title. */
const CHANGES: Readonly<Record<ChangeEvent['kind'], Appearance & { readonly titleKey?: MessageKey }>> = {
  started: { icon: 'flag', tone: 'primary', titleKey: 'timeline.started' },
  circleEdited: { icon: 'radius-outline', tone: 'primary' },
  offerAccepted: { icon: 'anchor', tone: 'success', titleKey: 'timeline.offerAccepted' },
  centreReset: { icon: 'crosshairs-gps', tone: 'primary', titleKey: 'timeline.centreReset' },
  changeUndone: { icon: 'undo', tone: 'primary', titleKey: 'timeline.changeUndone' },
  paused: { icon: 'pause', tone: 'warning', titleKey: 'timeline.paused' },
  weighingStarted: { icon: 'arrow-up', tone: 'neutral', titleKey: 'status.weighing' },
  suspended: { icon: 'walk', tone: 'warning', titleKey: 'alarm.suspendedTitle' },
  chainAdded: { icon: 'link-variant', tone: 'primary' },
  reanchored: { icon: 'anchor', tone: 'primary' },
  zonesEdited: { icon: 'vector-polygon', tone: 'primary' },
  boatLengthChanged: { icon: 'sail-boat', tone: 'primary' },
  reanchoringStarted: { icon: 'arrow-up', tone: 'neutral' },
  wentAshore: { icon: 'walk', tone: 'warning' },
  stateRebuilt: { icon: 'restore', tone: 'warning', titleKey: 'fault.watchRebuiltTitle' },
  resumed: { icon: 'play', tone: 'success', titleKey: 'timeline.resumed' },
  ended: { icon: 'flag-checkered', tone: 'neutral', titleKey: 'timeline.ended' },
};

const ALARM_TONES: Readonly<Record<LoggedAlarm['kind'], Appearance['tone']>> = {
  drag: 'danger',
  zone: 'danger',
  overdue: 'warning',
  rearmed: 'neutral',
  creep: 'danger',
  blind: 'warning',
  battery: 'warning',
  suspended: 'warning',
  approach: 'neutral',
};

function describeChange({ kind, previousCircle, circle }: ChangeEvent, translator: Translator): EventDescription {
  const { t, formatLength } = translator;
  const { icon, tone, titleKey } = CHANGES[kind];
  const movedM = computeDistanceM(previousCircle.centre, circle.centre);
  const radii = { from: formatLength(previousCircle.radiusM), to: formatLength(circle.radiusM) };

  const lines = titleKey ? [t(titleKey)] : [];
  if (movedM >= MIN_CENTRE_MOVE_M) lines.push(t('timeline.centreMoved', { distance: formatLength(movedM) }));
  if (radii.from !== radii.to) lines.push(t('timeline.radiusChanged', radii));
  return { icon, tone, lines: lines.length > 0 ? lines : [t('watch.circleChanged')] };
}

function describeLoggedAlarm(
  { kind, distanceM, acknowledgedAtMs }: LoggedAlarm,
  translator: Translator,
): EventDescription {
  const { t, formatLength, formatDate } = translator;
  const lines = [t(`alarm.${kind}Title`)];
  if (kind === 'drag' || kind === 'creep') lines.push(t('alarm.fromAnchor', { distance: formatLength(distanceM) }));
  if (acknowledgedAtMs !== null) lines.push(t('timeline.acknowledged', { time: formatDate(acknowledgedAtMs, 'time') }));
  return { icon: ALARM_ICONS[kind], tone: ALARM_TONES[kind], lines };
}

export function describeEvent(event: TimelineEvent, translator: Translator): EventDescription {
  const { t, formatLength, formatDuration, formatDate } = translator;
  switch (event.type) {
    case 'change':
      return describeChange(event, translator);
    case 'alarm':
      return describeLoggedAlarm(event.alarm, translator);
    case 'drop': {
      const values = { distance: formatLength(event.distanceM), duration: formatDuration(event.durationMs) };
      return { icon: 'anchor', tone: 'primary', lines: [t('map.anchorDown'), t('timeline.fallBack', values)] };
    }
    case 'approaches': {
      const lines = [t('timeline.approach', { count: event.count })];
      if (event.count > 1) lines.push(t('timeline.lastAt', { time: formatDate(event.lastTimeMs, 'time') }));
      return { icon: ALARM_ICONS.approach, tone: ALARM_TONES.approach, lines };
    }
  }
}
