// Renders the chart's icons as signed distance fields, which a map can tint in any colour and scale without blur,
// and the hatch of each theme.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  HATCH_COLORS,
  HATCH_PATH,
  HATCH_SIZE_PX,
  HATCH_STROKE_WIDTH_PX,
  ICON_IMAGE_SCALE,
  ICON_PATHS,
  ICON_SIZE_PX,
  ICON_STROKE_WIDTH_PX,
} from '../src/features/chart/overlay/icons';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/chart');
/** The map's shader expects this alpha at the outline, changing by 1/8 per density-independent pixel. */
const OUTLINE_ALPHA = 0.75;
const ALPHA_PER_PX = 1 / 8;
const LEVEL_COUNT = 96;

/** Draws `path` from its widest stroke to its narrowest. Each stroke is one contour of the field, as a grey level. */
function createFieldSvg(path: string): string {
  const maxAlpha = OUTLINE_ALPHA + (ALPHA_PER_PX * ICON_STROKE_WIDTH_PX) / 2;
  const strokes = Array.from({ length: LEVEL_COUNT }, (_, index) => {
    const alpha = (maxAlpha * (index + 1)) / LEVEL_COUNT;
    const width = (2 * (maxAlpha - alpha + maxAlpha / LEVEL_COUNT / 2)) / ALPHA_PER_PX;
    const grey = Math.round(255 * alpha);
    return `<path d="${path}" stroke="rgb(${grey},${grey},${grey})" stroke-width="${width}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE_PX} ${ICON_SIZE_PX}">
    <mask id="field" fill="none" stroke-linecap="round" stroke-linejoin="round">${strokes.join('')}</mask>
    <rect width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" mask="url(#field)"/>
  </svg>`;
}

function createHatchSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${HATCH_SIZE_PX} ${HATCH_SIZE_PX}">
    <path d="${HATCH_PATH}" stroke="${color}" stroke-width="${HATCH_STROKE_WIDTH_PX}"/>
  </svg>`;
}

function writeImage(name: string, svg: string): void {
  const image = new Resvg(svg, { fitTo: { mode: 'zoom', value: ICON_IMAGE_SCALE } }).render();
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}

for (const [name, path] of Object.entries(ICON_PATHS)) writeImage(name, createFieldSvg(path));
for (const [name, color] of Object.entries(HATCH_COLORS)) writeImage(name, createHatchSvg(color));
