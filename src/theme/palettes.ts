export const THEME_NAMES = ['light', 'dark', 'night', 'contrast'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Palette {
  readonly background: string;
  readonly surface: string;
  readonly border: string;
  /** Outline of inputs, and the empty part of sliders and switches. */
  readonly outline: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly success: string;
  readonly successTint: string;
  readonly warning: string;
  readonly warningTint: string;
  readonly danger: string;
  readonly dangerTint: string;
  /** Backgrounds of the Alarm screen, each with its text colour. */
  readonly alarmRed: string;
  readonly onAlarmRed: string;
  readonly alarmAmber: string;
  readonly onAlarmAmber: string;
  readonly scrim: string;
  readonly water: string;
  readonly land: string;
  readonly coastline: string;
  readonly track: string;
}

export const PALETTES: Readonly<Record<ThemeName, Palette>> = {
  light: {
    background: '#f4f7fb',
    surface: '#ffffff',
    border: '#d8e1eb',
    outline: '#73899f',
    text: '#10283f',
    secondaryText: '#4a6480',
    primary: '#006fa8',
    onPrimary: '#ffffff',
    success: '#0c7548',
    successTint: '#e3f3ea',
    warning: '#8a4b08',
    warningTint: '#fff2df',
    danger: '#ba1b1b',
    dangerTint: '#fde7e7',
    alarmRed: '#a51717',
    onAlarmRed: '#ffffff',
    alarmAmber: '#ffbf47',
    onAlarmAmber: '#2b1a00',
    scrim: '#06101b80',
    water: '#d3e8f2',
    land: '#f1ead6',
    coastline: '#a39870',
    track: '#005f91',
  },
  dark: {
    background: '#0a1521',
    surface: '#142536',
    border: '#2b3f54',
    outline: '#64809c',
    text: '#eff4f9',
    secondaryText: '#a9bccf',
    primary: '#55b0f7',
    onPrimary: '#0a1521',
    success: '#5bd58a',
    successTint: '#14372a',
    warning: '#ffc861',
    warningTint: '#3b2d12',
    danger: '#ff7a7a',
    dangerTint: '#401618',
    alarmRed: '#a51717',
    onAlarmRed: '#ffffff',
    alarmAmber: '#6b4300',
    onAlarmAmber: '#ffe9bd',
    scrim: '#000000b3',
    water: '#0c2033',
    land: '#26333b',
    coastline: '#6b7566',
    track: '#7cc7ff',
  },
  night: {
    background: '#0d0000',
    surface: '#1d0404',
    border: '#4a1414',
    outline: '#b04040',
    text: '#ff8080',
    secondaryText: '#d45f5f',
    primary: '#ff5252',
    onPrimary: '#0d0000',
    success: '#ff8080',
    successTint: '#2a0808',
    warning: '#ff9d9d',
    warningTint: '#2a0808',
    danger: '#ff5252',
    dangerTint: '#3a0000',
    alarmRed: '#520000',
    onAlarmRed: '#ff8080',
    alarmAmber: '#2a0808',
    onAlarmAmber: '#ff8080',
    scrim: '#000000b3',
    water: '#0d0000',
    land: '#2b0707',
    coastline: '#6b1d1d',
    track: '#ff6b6b',
  },
  contrast: {
    background: '#ffffff',
    surface: '#ffffff',
    border: '#000000',
    outline: '#000000',
    text: '#000000',
    secondaryText: '#1f1f1f',
    primary: '#00358a',
    onPrimary: '#ffffff',
    success: '#004d26',
    successTint: '#e0f7e9',
    warning: '#5c3000',
    warningTint: '#ffedc2',
    danger: '#940000',
    dangerTint: '#ffe5e5',
    alarmRed: '#940000',
    onAlarmRed: '#ffffff',
    alarmAmber: '#ffd000',
    onAlarmAmber: '#000000',
    scrim: '#000000b3',
    water: '#ffffff',
    land: '#ffe9a3',
    coastline: '#000000',
    track: '#00358a',
  },
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export function getToneColors(palette: Palette, tone: Tone): { foreground: string; background: string } {
  if (tone === 'neutral') return { foreground: palette.secondaryText, background: palette.surface };
  return { foreground: palette[tone], background: palette[`${tone}Tint`] };
}

export function isDarkTheme(themeName: ThemeName): boolean {
  return themeName === 'dark' || themeName === 'night';
}
