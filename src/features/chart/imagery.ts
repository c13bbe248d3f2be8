import { PALETTES, type ThemeName } from '../../theme/palettes';

/** The brightness of white in satellite imagery. The night theme recolours it instead. */
export const IMAGERY_BRIGHTNESS: Readonly<Record<ThemeName, number>> = { light: 1, contrast: 1, dark: 0.55, night: 1 };

/** The colours of black and of white in imagery at night. */
export const NIGHT_IMAGERY_COLORS = { black: PALETTES.night.water, white: '#8c1010' } as const;
