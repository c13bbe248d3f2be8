import { Asset } from 'expo-asset';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { MAP_IMAGES } from '../../src/features/chart/overlay/iconImages';
import { ICON_IMAGE_SCALE, ICON_PATHS } from '../../src/features/chart/overlay/icons';
import { PALETTES, type ThemeName } from '../../src/theme/palettes';
import { FONT_FAMILIES } from '../../src/theme/tokens';
import { DEMO_BAY_NAME, type DemoMarkKind } from './demoBay';

const MARK_SIZE_PX = 72;
const MARK_PATHS: Record<DemoMarkKind, string> = {
  anchorage: ICON_PATHS.anchor,
  portBuoy: 'M7.5 19L9 6h8l-1.5 13zM3 19h18',
  starboardBuoy: 'M5.5 19L13 4l5 15zM3 19h18',
};

const DAY_COLORS = { anchorage: '#a3268c', portBuoy: '#d22b2b', starboardBuoy: '#1c8a47' };
const NIGHT_COLOR = PALETTES.night.outline;
const MARK_COLORS: Record<ThemeName, Record<DemoMarkKind, string>> = {
  light: DAY_COLORS,
  contrast: DAY_COLORS,
  dark: { anchorage: '#c583b9', portBuoy: '#c95757', starboardBuoy: '#43a06b' },
  night: { anchorage: NIGHT_COLOR, portBuoy: NIGHT_COLOR, starboardBuoy: NIGHT_COLOR },
};

/** The name is part of the image, because a text layer would need glyphs from a server. */
function drawMark(kind: DemoMarkKind, color: string): ImageData {
  const imageSize = MARK_SIZE_PX * ICON_IMAGE_SCALE;
  const context = new OffscreenCanvas(imageSize, imageSize).getContext('2d')!;
  context.scale(ICON_IMAGE_SCALE, ICON_IMAGE_SCALE);
  context.translate(MARK_SIZE_PX / 2 - 12, MARK_SIZE_PX / 2 - 12);
  Object.assign(context, { fillStyle: color, strokeStyle: color, lineWidth: 1.5, lineCap: 'round', lineJoin: 'round' });

  const path = new Path2D(MARK_PATHS[kind]);
  context.stroke(path);
  if (kind === 'anchorage') {
    Object.assign(context, { font: `italic 12px ${FONT_FAMILIES.regular}, sans-serif`, textAlign: 'center' });
    context.fillText(DEMO_BAY_NAME, 12, 38);
  } else {
    context.fill(path);
  }
  return context.getImageData(0, 0, imageSize, imageSize);
}

/** Adds the sea marks of the demo bay, or recolours them. */
export function setMarkImages(map: MapLibreMap, themeName: ThemeName): void {
  for (const [kind, color] of Object.entries(MARK_COLORS[themeName])) {
    if (map.hasImage(kind)) map.removeImage(kind);
    map.addImage(kind, drawMark(kind as DemoMarkKind, color), { pixelRatio: ICON_IMAGE_SCALE });
  }
}

/** Loads the same files that Mapbox uses on the phone. */
export function loadMapImages(): Promise<{ name: string; image: HTMLImageElement; isSdf: boolean }[]> {
  return Promise.all(
    MAP_IMAGES.map(async ({ name, assetId, isSdf }) => {
      const image = new Image();
      image.src = Asset.fromModule(assetId).uri;
      await image.decode();
      return { name, image, isSdf };
    }),
  );
}
