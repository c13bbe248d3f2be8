import type { MarkerIconName } from './icons';

/** Asset identifiers of the icons as signed distance fields, which a map tints with `icon-color`. */
export const ICON_IMAGES: Readonly<Record<MarkerIconName, number>> = {
  anchor: require('../../../../assets/chart/anchor.png'),
  flag: require('../../../../assets/chart/flag.png'),
  exclamation: require('../../../../assets/chart/exclamation.png'),
};
