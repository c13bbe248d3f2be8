import type { AlarmKind } from '../../lib/watch/types';
import type { IconName } from '../../ui/Icon';

export const ALARM_ICONS: Readonly<Record<AlarmKind, IconName>> = {
  drag: 'alert',
  zone: 'alert',
  overdue: 'clock-alert-outline',
  rearmed: 'anchor',
  creep: 'alert',
  blind: 'crosshairs-off',
  battery: 'battery-alert-variant-outline',
  suspended: 'walk',
  approach: 'radius-outline',
};
