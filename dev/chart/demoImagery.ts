// A painted stand-in for satellite imagery of the demo bay: sand, weed and rock under shallow water.
import { range } from 'd3-array';
import type { CanvasSourceSpecification } from 'maplibre-gl';

import { NIGHT_IMAGERY_COLORS } from '../../src/features/chart/imagery';
import type { PlanePoint } from '../../src/lib/geo/geodesy';
import { createRandom, type Random } from '../simulator/random';
import { listCoastPoints, toPosition } from './demoBay';

const IMAGE_SIZE_PX = 1024;
const SHALLOWS_WIDTH_M = 420;
const SHALLOWS_STEP_M = 21;
const DEEP_WATER_COLOR = '#0b3550';

type Context = CanvasRenderingContext2D;

interface Speckles {
  readonly color: string;
  readonly count: number;
  /** Standard deviation of the distance from the centre. */
  readonly spreadM: number;
  readonly maxRadiusM: number;
}

function drawSpeckles(context: Context, random: Random, centre: PlanePoint, speckles: Speckles): void {
  context.fillStyle = speckles.color;
  const pixelsPerMetre = context.getTransform().a;
  const isInView =
    Math.max(Math.abs(centre.x), Math.abs(centre.y)) - 2 * speckles.spreadM < IMAGE_SIZE_PX / 2 / pixelsPerMetre;
  if (!isInView || speckles.maxRadiusM * pixelsPerMetre < 1) return;
  for (let index = 0; index < speckles.count; index++) {
    const x = centre.x + speckles.spreadM * random.sampleNormal();
    const y = centre.y + 0.7 * speckles.spreadM * random.sampleNormal();
    context.beginPath();
    context.arc(x, y, random.sampleUniform(0.3, 1) * speckles.maxRadiusM, 0, 2 * Math.PI);
    context.fill();
  }
}

function paintBay(context: Context): void {
  const random = createRandom(7);
  const coastPoints = listCoastPoints();
  const coast = new Path2D(`M${coastPoints.map(({ x, y }) => `${x} ${y}`).join('L')}z`);
  const strokeCoast = (strokeStyle: string, lineWidth: number): void => {
    Object.assign(context, { strokeStyle, lineWidth, lineJoin: 'bevel' });
    context.stroke(coast);
  };
  const sampleNearCoast = (point: PlanePoint, spreadM: number): PlanePoint => ({
    x: point.x + spreadM * random.sampleNormal(),
    y: point.y + spreadM * random.sampleNormal(),
  });

  for (const widthM of range(SHALLOWS_WIDTH_M, 0, -SHALLOWS_STEP_M)) strokeCoast('#35a9ad1a', widthM);
  for (const widthM of range(80, 0, -10)) strokeCoast('#b5e3cd26', widthM);
  for (const point of coastPoints) {
    const weed = { color: '#0c33351c', count: 70, spreadM: random.sampleUniform(4, 13), maxRadiusM: 5 };
    drawSpeckles(context, random, sampleNearCoast(point, 80), weed);
    const rocks = { color: '#3d3a2c80', count: 7, spreadM: 4, maxRadiusM: 1.6 };
    drawSpeckles(context, random, sampleNearCoast(point, 12), rocks);
  }

  context.fillStyle = '#7a7d52';
  context.fill(coast);
  context.save();
  context.clip(coast);
  for (const point of coastPoints) {
    const grove = sampleNearCoast(point, 110);
    drawSpeckles(context, random, grove, { color: '#4c623714', count: 12, spreadM: 160, maxRadiusM: 70 });
    drawSpeckles(context, random, grove, { color: '#2a4426b0', count: 60, spreadM: 18, maxRadiusM: 4 });
  }
  for (const widthM of [26, 20, 14, 8]) strokeCoast('#e6d9b480', widthM);
  context.restore();
}

/** MapLibre has no `raster-color`, so the image itself is recoloured. */
function recolourForNight(context: Context): void {
  const { black, white } = NIGHT_IMAGERY_COLORS;
  const blends = { saturation: '#000000', multiply: white, lighten: black };
  for (const [globalCompositeOperation, fillStyle] of Object.entries(blends)) {
    Object.assign(context, { globalCompositeOperation, fillStyle });
    context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  }
}

/** Paints a square that reaches `halfSizeM` from the demo anchor. */
export function createImagerySource(halfSizeM: number, isNight: boolean): CanvasSourceSpecification {
  const canvas = Object.assign(document.createElement('canvas'), { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = DEEP_WATER_COLOR;
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const scale = IMAGE_SIZE_PX / 2 / halfSizeM;
  context.setTransform(scale, 0, 0, -scale, IMAGE_SIZE_PX / 2, IMAGE_SIZE_PX / 2);
  paintBay(context);
  context.resetTransform();
  if (isNight) recolourForNight(context);

  const toCorner = (x: number, y: number): [number, number] => toPosition({ x: x * halfSizeM, y: y * halfSizeM });
  return {
    type: 'canvas',
    canvas,
    animate: false,
    coordinates: [toCorner(-1, 1), toCorner(1, 1), toCorner(1, -1), toCorner(-1, -1)],
  };
}
