import { PALETTES, type ThemeName } from '../../../theme/palettes';

export const ICON_SIZE_PX = 24;
export const ICON_STROKE_WIDTH_PX = 2.2;
/** Pixels of an icon's image per density-independent pixel. */
export const ICON_IMAGE_SCALE = 3;

/** Stroked SVG paths. After a change, run `scripts/renderChartMarkers.ts` to update the images that the maps use. */
export const ICON_PATHS = {
  anchor:
    'M12 7.6a2.3 2.3 0 1 0 0-4.6a2.3 2.3 0 1 0 0 4.6V21M8.6 11h6.8M7 15.6L4.4 14c.5 4 3.6 6.2 7.6 7c4-.8 7.1-3 7.6-7L17 15.6',
  flag: 'M7 20V5h11l-2.5 4L18 13H7M7 6.3h10M7 7.6h9M7 9h8M7 10.4h9M7 11.7h10',
  exclamation: 'M11.4 5h1.2l-.3 8.4h-.6zM12 17.8a.7.7 0 1 0 0 1.4a.7.7 0 1 0 0-1.4',
  cross: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  move: 'M12 3.5v17M3.5 12h17M9.5 6L12 3.5L14.5 6M9.5 18l2.5 2.5l2.5-2.5M6 9.5L3.5 12L6 14.5M18 9.5l2.5 2.5l-2.5 2.5',
  walker:
    'M13.4 3.2a1 1 0 1 0 0 2a1 1 0 1 0 0-2M12 8.4l-1.2 5.4l3.2 2.8V21M12.8 8.8l-1.2 5M10.8 13.8L8.6 21M7 12.6V10l5-1.6l2.6 3.2l3 1',
} as const;

export type MarkerIconName = keyof typeof ICON_PATHS;

/** One tile of the diagonal hatch. The path runs past the edges, so that tiles join. */
export const HATCH_SIZE_PX = 8;
export const HATCH_PATH = 'M-2 2L2-2M-2 10L10-2M6 10L10 6';
export const HATCH_STROKE_WIDTH_PX = 1.25;

/** A map cannot tint a fill pattern, so each theme has an image in its danger colour. */
export type HatchImageName = `hatch-${ThemeName}`;

export const HATCH_COLORS: Readonly<Record<HatchImageName, string>> = {
  'hatch-light': PALETTES.light.danger,
  'hatch-dark': PALETTES.dark.danger,
  'hatch-night': PALETTES.night.danger,
  'hatch-contrast': PALETTES.contrast.danger,
};
