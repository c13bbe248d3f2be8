import { getZoneLabel } from '../../../i18n/describeZoneName';
import type { MessageKey, Translator } from '../../../i18n/translator';
import { computeBearingDeg, computeDistanceM } from '../../../lib/geo/geodesy';
import type { ChangeEvent } from '../../../lib/log/timeline';
import type { LoggedChange } from '../../../lib/log/types';
import { MIN_CENTRE_MOVE_M } from '../../../lib/watch/circle';
import type { WatchChangeKind } from '../../../lib/watch/types';
import type { Zone } from '../../../lib/watch/zone';
import type { Tone } from '../../../theme/palettes';
import type { IconName } from '../../../ui/Icon';

export interface EventDescription {
  readonly icon: IconName;
  readonly tone: Tone | 'primary';
  /** The title, then the details. */
  readonly lines: readonly string[];
}

/** Without `titleKey`, the first changed value is the title. */
const APPEARANCES: Readonly<Record<WatchChangeKind, Omit<EventDescription, 'lines'> & { titleKey?: MessageKey }>> = {
  started: { icon: 'flag', tone: 'primary', titleKey: 'timeline.started' },
  circleEdited: { icon: 'radius-outline', tone: 'primary' },
  offerAccepted: { icon: 'anchor', tone: 'success', titleKey: 'timeline.offerAccepted' },
  centreReset: { icon: 'crosshairs-gps', tone: 'primary', titleKey: 'timeline.centreReset' },
  changeUndone: { icon: 'undo', tone: 'primary', titleKey: 'timeline.changeUndone' },
  paused: { icon: 'pause', tone: 'warning', titleKey: 'timeline.paused' },
  weighingStarted: { icon: 'arrow-up', tone: 'neutral', titleKey: 'status.weighing' },
  suspended: { icon: 'walk', tone: 'neutral', titleKey: 'alarm.suspendedTitle' },
  chainAdded: { icon: 'link-variant', tone: 'primary', titleKey: 'timeline.chainAdded' },
  reanchored: { icon: 'anchor', tone: 'primary', titleKey: 'timeline.reanchored' },
  zonesEdited: { icon: 'vector-polygon', tone: 'primary', titleKey: 'timeline.zonesEdited' },
  boatLengthChanged: { icon: 'sail-boat', tone: 'primary' },
  reanchoringStarted: { icon: 'arrow-up', tone: 'neutral', titleKey: 'timeline.reanchoringStarted' },
  wentAshore: { icon: 'walk', tone: 'warning', titleKey: 'timeline.wentAshore' },
  stateRebuilt: { icon: 'restore', tone: 'warning', titleKey: 'fault.watchRebuiltTitle' },
  resumed: { icon: 'play', tone: 'success', titleKey: 'timeline.resumed' },
  ended: { icon: 'flag-checkered', tone: 'neutral', titleKey: 'timeline.ended' },
};

function describeCentreMove(previous: LoggedChange, change: LoggedChange, translator: Translator): string[] {
  const { t, formatLength, formatDirection } = translator;
  const movedM = computeDistanceM(previous.circle.centre, change.circle.centre);
  if (movedM < MIN_CENTRE_MOVE_M) return [];
  const direction = formatDirection(computeBearingDeg(previous.circle.centre, change.circle.centre));
  const key = change.kind === 'reanchored' ? 'timeline.reanchoredAway' : 'timeline.centreMoved';
  return [t(key, { distance: formatLength(movedM), direction })];
}

function describeLengths(previous: LoggedChange, change: LoggedChange, translator: Translator): string[] {
  const { t, formatLength, formatExactLength } = translator;
  function describeLength(key: MessageKey, fromM: number | null, toM: number | null, format = formatLength): string[] {
    if (fromM === null || toM === null || format(fromM) === format(toM)) return [];
    return [t(key, { from: format(fromM), to: format(toM) })];
  }
  return [
    ...describeLength('timeline.chainChanged', previous.chainM, change.chainM),
    ...describeLength('timeline.radiusChanged', previous.circle.radiusM, change.circle.radiusM),
    ...describeLength('timeline.boatLengthChanged', previous.boatLengthM, change.boatLengthM, formatExactLength),
  ];
}

function describeZones(previousZones: readonly Zone[], zones: readonly Zone[], translator: Translator): string[] {
  const describeZone = (key: MessageKey, zone: Zone, list: readonly Zone[]): string =>
    translator.t(key, { name: getZoneLabel(translator, zone, list) });
  const removedZones = previousZones.filter((zone) => !zones.some(({ id }) => id === zone.id));
  const changedLines = zones.flatMap((zone) => {
    const previousZone = previousZones.find(({ id }) => id === zone.id);
    if (!previousZone) return describeZone('timeline.zoneAdded', zone, zones);
    return JSON.stringify(previousZone) === JSON.stringify(zone)
      ? []
      : describeZone('timeline.zoneAdjusted', zone, zones);
  });
  return [...changedLines, ...removedZones.map((zone) => describeZone('timeline.zoneRemoved', zone, previousZones))];
}

export function describeChange(event: ChangeEvent, translator: Translator): EventDescription {
  const { previousChange: previous, change, ashoreDurationMs } = event;
  const { t, formatDuration } = translator;
  const { icon, tone, titleKey } = APPEARANCES[change.kind];
  const lines = [
    ...(titleKey ? [t(titleKey)] : []),
    ...describeCentreMove(previous, change, translator),
    ...describeLengths(previous, change, translator),
    ...describeZones(previous === change ? [] : previous.zones, change.zones, translator),
  ];
  if (ashoreDurationMs !== null) lines.push(t('timeline.notWatched', { duration: formatDuration(ashoreDurationMs) }));
  return { icon, tone, lines: lines.length > 0 ? lines : [t('watch.circleChanged')] };
}
