import type { MessageKey } from '../../i18n/translator';
import type { AlarmKind } from '../../lib/watch/types';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

interface AlarmPresentation {
  readonly icon: IconName;
  /** A reset of the centre ends the alarm. */
  readonly isEndedByReset: boolean;
  /** The caption of "I'm on it" if the acknowledgement effect is `untilWorse`. */
  readonly untilWorseKey?: MessageKey;
  /** The part of the description that Watch Active shows while the episode runs. Null if its instruments suffice. */
  readonly banner: { readonly text: 'title' | 'body'; readonly tone: Tone } | null;
}

const BODY_BANNER = { text: 'body', tone: 'warning' } as const;

export const ALARM_PRESENTATIONS: Readonly<Record<AlarmKind, AlarmPresentation>> = {
  drag: { icon: 'alert', isEndedByReset: true, banner: null },
  zone: { icon: 'alert-octagon', isEndedByReset: false, banner: null },
  creep: { icon: 'alert', isEndedByReset: true, untilWorseKey: 'alarm.creepHint', banner: null },
  blind: { icon: 'crosshairs-off', isEndedByReset: false, banner: BODY_BANNER },
  battery: {
    icon: 'battery-alert-variant-outline',
    isEndedByReset: false,
    untilWorseKey: 'alarm.batteryHint',
    banner: null,
  },
  suspended: { icon: 'walk', isEndedByReset: true, banner: BODY_BANNER },
  overdue: { icon: 'clock-alert-outline', isEndedByReset: false, banner: BODY_BANNER },
  approach: { icon: 'radius-outline', isEndedByReset: true, banner: { text: 'title', tone: 'warning' } },
  rearmed: { icon: 'anchor', isEndedByReset: false, banner: { text: 'body', tone: 'success' } },
};
