import { ALARM_POLICIES, type AlarmKind } from '../../lib/watch/alarmPolicy';
import { isDarkTheme } from '../../theme/palettes';
import { usePalette, useThemeName } from '../../theme/ThemeContext';

export interface AlarmColors {
  readonly background: string;
  readonly foreground: string;
  readonly statusBarStyle: 'light' | 'dark';
  /** The variant of a `Button` on `background`. */
  readonly outline: { readonly background: string; readonly border: string; readonly text: string };
}

/** Red for a movement alarm, amber for the others. */
export function useAlarmColors(kind: AlarmKind | undefined): AlarmColors {
  const palette = usePalette();
  const isDark = isDarkTheme(useThemeName());
  const isMovement = kind !== undefined && ALARM_POLICIES[kind].isMovement;
  const background = isMovement ? palette.alarmRed : palette.alarmAmber;
  const foreground = isMovement ? palette.onAlarmRed : palette.onAlarmAmber;
  return {
    background,
    foreground,
    statusBarStyle: isMovement || isDark ? 'light' : 'dark',
    outline: { background, border: foreground, text: foreground },
  };
}
