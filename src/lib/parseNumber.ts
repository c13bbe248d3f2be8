const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_NUMBER = /^([+-]?\d*)\s*(?:[.,٫。]\s*(\d*))?$/;

/**
 * Reads a number as people type it: with a decimal comma or point, spaces, the digits of any script and an optional
 * trailing `unit`. Returns null for anything else.
 */
export function parseNumber(text: string, unit = ''): number | null {
  let normalised = [...text.normalize('NFKC')].map(toAsciiDigit).join('').replace('−', '-').trim();
  if (unit && normalised.endsWith(unit)) normalised = normalised.slice(0, -unit.length).trim();

  const match = DECIMAL_NUMBER.exec(normalised);
  if (!match || !/\d/.test(normalised)) return null;
  return Number(`${match[1]}.${match[2] ?? ''}0`);
}

/** Unicode encodes the digits of each script as a run from zero to nine. */
function toAsciiDigit(character: string): string {
  if (!DECIMAL_DIGIT.test(character)) return character;
  const codePoint = character.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}
