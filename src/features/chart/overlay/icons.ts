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
} as const;

export type MarkerIconName = keyof typeof ICON_PATHS;
