import removeAccents from 'remove-accents';

import { normaliseText } from './entryText';
import type { EntryText } from './types';

const APOSTROPHES = /['`´‘’ʻʼ]/g;
const QUOTATION_MARKS = /[“”„«»]/g;
const DASHES = /[‐-―]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Removes the differences that a search ignores; SQLite folds only ASCII case. `removeAccents` maps the letters that
 * have no Unicode decomposition, such as ø and ł. Upper case comes last because it merges ß with ss and ς with σ.
 */
function foldText(text: string): string {
  const decomposedText = text.replace(APOSTROPHES, '').normalize('NFKD').replace(COMBINING_MARKS, '');
  return removeAccents(decomposedText.toLowerCase()).replace(QUOTATION_MARKS, '"').replace(DASHES, '-').toUpperCase();
}

/** The value of `LogEntry.searchText`. */
export function createSearchText({ placeName, manoeuvre, notes }: EntryText): string {
  return foldText([placeName, manoeuvre, notes].map(normaliseText).filter(Boolean).join('\n'));
}

/** An entry matches `query` if its search text contains every term. */
export function listSearchTerms(query: string): string[] {
  return foldText(normaliseText(query)).split(/\s+/).filter(Boolean);
}
