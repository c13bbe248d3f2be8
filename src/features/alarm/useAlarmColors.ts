import { ALARM_POLICIES, type AlarmKind } from '../../lib/watch/alarmPolicy';
import { isDarkTheme } from '../../theme/palettes';
import { usePalette, useThemeName } from '../../theme/ThemeContext';

export interface AlarmColors {
  readonly background: string;
  readonly foreground: string;
  readonly statusBarStyle: 'light' | 'dark';
}

/** Red means that the anchor is moving. */
export function useAlarmColors(kind: AlarmKind | undefined): AlarmColors {
  const palette = usePalette();
  const isDark = isDarkTheme(useThemeName());
  return kind && ALARM_POLICIES[kind].isMovement
    ? { background: palette.alarmRed, foreground: palette.onAlarmRed, statusBarStyle: 'light' }
    : { background: palette.alarmAmber, foreground: palette.onAlarmAmber, statusBarStyle: isDark ? 'light' : 'dark' };
}
