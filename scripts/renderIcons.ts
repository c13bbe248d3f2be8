// Renders the PNG icons in assets from the SVG sources beside them.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;
/** Fits the mark into the circle of 66 dp that every mask leaves of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.63;

/** Returns `assets/<name>.svg`, centred on the canvas and scaled by `scale`. */
function readLayer(name: string, scale = 1): string {
  const source = readFileSync(path.join(ASSET_DIRECTORY, `${name}.svg`), 'utf8');
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${source}</g>`;
}

function clipCorners(content: string, radius: number): string {
  const rectangle = `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${radius}"/>`;
  return `<clipPath id="corners">${rectangle}</clipPath><g clip-path="url(#corners)">${content}</g>`;
}

function convertToWhite(content: string): string {
  return content.replaceAll(/#[0-9a-f]{6}/g, '#ffffff');
}

function writeIcon(name: string, sizePx: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const renderer = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx }, font: { loadSystemFonts: false } });
  writeFileSync(path.join(ASSET_DIRECTORY, `${name}.png`), renderer.render().asPng());
}

const icon = readLayer('background') + readLayer('mark');
const roundedIcon = clipCorners(icon, 230);

writeIcon('icon', 1024, icon);
writeIcon('logo', 288, roundedIcon);
writeIcon('favicon', 48, roundedIcon);
writeIcon('adaptive-background', 432, readLayer('background'));
writeIcon('adaptive-foreground', 1024, readLayer('mark', ADAPTIVE_SCALE));
writeIcon('adaptive-monochrome', 1024, convertToWhite(readLayer('mark', ADAPTIVE_SCALE)));
writeIcon('notification', 96, readLayer('notification'));
writeIcon('splash', 1024, readLayer('mark'));
