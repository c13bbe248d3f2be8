import type { MessageKey } from '../../i18n/translator';
import type { AlarmKind } from '../../lib/watch/types';
import type { Tone } from '../../theme/palettes';

interface AlarmPresentation {
  /** A reset of the centre ends the alarm. */
  readonly isEndedByReset: boolean;
  /** The caption of "I'm on it" if the acknowledgement effect is `untilWorse`. */
  readonly untilWorseKey?: MessageKey;
  /** The part of the description that Watch Active shows while the episode runs. Null if its instruments suffice. */
  readonly banner: { readonly text: 'title' | 'body'; readonly tone: Tone } | null;
}

const BODY_BANNER = { text: 'body', tone: 'warning' } as const;

export const ALARM_PRESENTATIONS: Readonly<Record<AlarmKind, AlarmPresentation>> = {
  drag: { isEndedByReset: true, banner: null },
  zone: { isEndedByReset: false, banner: null },
  creep: { isEndedByReset: true, untilWorseKey: 'alarm.creepHint', banner: null },
  blind: { isEndedByReset: false, banner: BODY_BANNER },
  battery: { isEndedByReset: false, untilWorseKey: 'alarm.batteryHint', banner: null },
  suspended: { isEndedByReset: true, banner: BODY_BANNER },
  overdue: { isEndedByReset: false, banner: BODY_BANNER },
  approach: { isEndedByReset: true, banner: { text: 'title', tone: 'warning' } },
  rearmed: { isEndedByReset: false, banner: { text: 'body', tone: 'success' } },
};
