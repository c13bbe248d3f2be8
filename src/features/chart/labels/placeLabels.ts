import type { Palette } from '../../../theme/palettes';
import type { PixelOffset, Size } from '../camera/mercator';

export const LABEL_HEIGHT_PX = 17;
export const LABEL_PADDING_PX = 5;
export const MAX_LABEL_WIDTH_PX = 150;
/** Labels are placed before they are measured. This is the mean advance of the label font. */
const CHARACTER_WIDTH_PX = 7;

export interface ChartLabel {
  readonly id: string;
  readonly text: string;
  readonly color: keyof Palette;
  /** Possible centres, in order of preference. */
  readonly candidates: readonly PixelOffset[];
}

/** A rectangle, given by its centre and its size. */
export interface Box extends PixelOffset, Size {}

export interface PlacedLabel extends ChartLabel {
  readonly box: Box;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

function isInside(box: Box, size: Size): boolean {
  return 2 * Math.abs(box.x) + box.width <= size.width && 2 * Math.abs(box.y) + box.height <= size.height;
}

/** Gives each label its first candidate that is inside `size` and free. A label that has none is omitted. */
export function placeLabels(labels: readonly ChartLabel[], obstacles: readonly Box[], size: Size): PlacedLabel[] {
  const occupied = [...obstacles];
  return labels.flatMap((label) => {
    const width = Math.min(MAX_LABEL_WIDTH_PX, label.text.length * CHARACTER_WIDTH_PX + 2 * LABEL_PADDING_PX);
    const box = label.candidates
      .map((centre) => ({ ...centre, width, height: LABEL_HEIGHT_PX }))
      .find((candidate) => isInside(candidate, size) && !occupied.some((other) => isOverlapping(candidate, other)));
    if (!box) return [];
    occupied.push(box);
    return [{ ...label, box }];
  });
}
