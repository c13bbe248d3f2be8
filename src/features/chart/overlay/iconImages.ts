import type { HatchImageName, MarkerIconName } from './icons';

/** Asset identifiers of the icons as signed distance fields, which a map tints with `icon-color`. */
const ICON_IMAGES: Readonly<Record<MarkerIconName, number>> = {
  anchor: require('../../../../assets/chart/anchor.png'),
  flag: require('../../../../assets/chart/flag.png'),
  exclamation: require('../../../../assets/chart/exclamation.png'),
  cross: require('../../../../assets/chart/cross.png'),
  move: require('../../../../assets/chart/move.png'),
  walker: require('../../../../assets/chart/walker.png'),
};

const HATCH_IMAGES: Readonly<Record<HatchImageName, number>> = {
  'hatch-light': require('../../../../assets/chart/hatch-light.png'),
  'hatch-dark': require('../../../../assets/chart/hatch-dark.png'),
  'hatch-night': require('../../../../assets/chart/hatch-night.png'),
  'hatch-contrast': require('../../../../assets/chart/hatch-contrast.png'),
};

/** Every image that a layer names. */
export const MAP_IMAGES = [
  ...Object.entries(ICON_IMAGES).map(([name, assetId]) => ({ name, assetId, isSdf: true })),
  ...Object.entries(HATCH_IMAGES).map(([name, assetId]) => ({ name, assetId, isSdf: false })),
];
