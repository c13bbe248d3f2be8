import { addNoBreakSpaces, formatPosition } from '../geo/formatPosition';
import type { EntrySummary, EntryText } from './types';

/** In code points. */
export const MAX_TEXT_LENGTHS: Readonly<Record<keyof EntryText, number>> = {
  placeName: 200,
  manoeuvre: 20_000,
  notes: 20_000,
};

/** Counts code points, so that an emoji or a rare ideograph is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isTextTooLong(field: keyof EntryText, text: string): boolean {
  return countCharacters(text) > MAX_TEXT_LENGTHS[field];
}

/** Removes outer white space, and NUL, at which SQLite would cut the text off. */
export function normaliseText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** The place name, or the position until one is typed. */
export function getEntryName({ placeName, startPosition }: Pick<EntrySummary, 'placeName' | 'startPosition'>): string {
  return placeName.trim() || formatPosition(startPosition, 1);
}

/** The name for a heading. A position gets no-break spaces, so that it wraps only between latitude and longitude. */
export function getEntryTitle(entry: Pick<EntrySummary, 'placeName' | 'startPosition'>): string {
  const name = getEntryName(entry);
  return entry.placeName.trim() ? name : addNoBreakSpaces(name);
}
