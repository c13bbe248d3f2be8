import type { PixelOffset } from '../camera/mercator';

export function formatPolyline(offsets: readonly PixelOffset[]): string {
  return offsets.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}
