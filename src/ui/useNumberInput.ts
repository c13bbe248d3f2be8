import { useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { clampToRange, type Range } from '../lib/limits';
import { parseNumber } from '../lib/parseNumber';
import { convertFromMetres, convertToMetres } from '../lib/units';

export interface NumberInput {
  readonly label: string;
  readonly unit: string;
  readonly text: string;
  /** In metres or degrees; null while the text is invalid. */
  readonly value: number | null;
  readonly error: string | null;
  readonly isFocused: boolean;
  readonly setText: (text: string) => void;
  readonly setValue: (value: number) => void;
  readonly setFocused: (isFocused: boolean) => void;
  /** Also shows the errors that are held back while the user may still be typing. */
  readonly revealError: () => void;
}

/** Holds what the user typed, in the user's units, and validates it against `range` (metres or degrees). */
export function useNumberInput(
  label: string,
  quantity: 'length' | 'angle',
  range: Range,
  initialValue: number | null,
): NumberInput {
  const { t, formatNumber, lengthUnit, units } = useTranslator();
  // A number stays exact until the user types, so that showing it in feet never changes it.
  const [content, setContent] = useState<string | number>(initialValue ?? '');
  const [isFocused, setFocused] = useState(false);
  const [isErrorRevealed, setErrorRevealed] = useState(false);

  const isLength = quantity === 'length';
  const unit = isLength ? lengthUnit : '°';
  const toDisplayValue = (value: number): number =>
    Math.round((isLength ? convertFromMetres(value, units) : value) * 10) / 10;
  const [min, max] = [toDisplayValue(range.min), toDisplayValue(range.max)];
  const text = typeof content === 'number' ? formatNumber(toDisplayValue(content)) : content;
  const typedValue = parseNumber(text, unit);

  function getValue(): number | null {
    if (typeof content === 'number') return content;
    if (typedValue === null || typedValue < min || typedValue > max) return null;
    return clampToRange(isLength ? convertToMetres(typedValue, units) : typedValue, range);
  }

  function getError(): string | null {
    const isUnfinished = text.trim() === '' || (isFocused && typedValue !== null && typedValue < min);
    if (getValue() !== null || (isUnfinished && !isErrorRevealed)) return null;
    const values = {
      name: label,
      min: formatNumber(min),
      max: `${formatNumber(max)}${isLength ? '\u00a0' : ''}${unit}`,
    };
    return t(typedValue === null ? 'field.notANumber' : 'field.outOfRange', values);
  }

  return {
    label,
    unit,
    text,
    value: getValue(),
    error: getError(),
    isFocused,
    setText: setContent,
    setValue: setContent,
    setFocused,
    revealError: () => setErrorRevealed(true),
  };
}
