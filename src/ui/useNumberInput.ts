import { useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { clampToRange, type Range } from '../lib/limits';
import { parseNumber } from '../lib/parseNumber';
import { convertFromMetres, convertToMetres, UNITS, type Units } from '../lib/units';

export interface NumberInput {
  readonly label: string;
  readonly unit: string;
  readonly text: string;
  /** In metres or degrees; null while the text is empty or invalid. */
  readonly value: number | null;
  readonly isEmpty: boolean;
  /** True if there is a value, or if an optional input is empty. */
  readonly isValid: boolean;
  readonly error: string | null;
  readonly isFocused: boolean;
  readonly setText: (text: string) => void;
  /** Null empties the input. */
  readonly setValue: (value: number | null) => void;
  readonly setFocused: (isFocused: boolean) => void;
  /** Also shows the errors that are suppressed while the text may be incomplete. */
  readonly revealError: () => void;
}

interface Options {
  readonly label: string;
  readonly quantity: 'length' | 'angle';
  /** In metres or degrees, like `initialValue`. */
  readonly range: Range;
  readonly initialValue: number | null;
  readonly isOptional?: boolean;
}

interface Content {
  /** In metres or degrees, and possibly out of range. It stays exact when it is displayed in other units. */
  readonly number: number | null;
  /** The text that `number` was parsed from, with the units that applied then. */
  readonly typed?: { readonly text: string; readonly units: Units };
}

/** Holds a typed number, displays it in the current units, and validates it against `range`. */
export function useNumberInput({ label, quantity, range, initialValue, isOptional = false }: Options): NumberInput {
  const { t, formatNumber, lengthUnit, units } = useTranslator();
  const [{ number, typed }, setContent] = useState<Content>({ number: initialValue });
  const [isFocused, setFocused] = useState(false);
  const [isErrorRevealed, setErrorRevealed] = useState(false);

  const isLength = quantity === 'length';
  const unit = isLength ? lengthUnit : '°';
  const toDisplayValue = (value: number): number =>
    Math.round((isLength ? convertFromMetres(value, units) : value) * 10) / 10;
  const [min, max] = [toDisplayValue(range.min), toDisplayValue(range.max)];

  /** A length may name either unit. Without one, it is in the current units. */
  function parseText(text: string): number | null {
    if (!isLength) return parseNumber(text, unit);
    for (const candidateUnits of [units, ...UNITS]) {
      const length = parseNumber(text, t(`units.${candidateUnits}`));
      if (length !== null) return convertToMetres(length, candidateUnits);
    }
    return null;
  }

  function getText(): string {
    if (number === null) return typed?.text ?? '';
    return typed?.units === units ? typed.text : formatNumber(toDisplayValue(number));
  }

  const text = getText();
  const isEmpty = text.trim() === '';
  // The comparison uses rounded values, so that the limits that the error names are accepted in feet.
  const isBelowRange = number !== null && toDisplayValue(number) < min;
  const isInRange = number !== null && !isBelowRange && toDisplayValue(number) <= max;
  const isValid = isInRange || (isOptional && isEmpty);

  function getError(): string | null {
    const isIncomplete = isEmpty || (isFocused && isBelowRange);
    if (isValid || (isIncomplete && !isErrorRevealed)) return null;
    const values = {
      name: label,
      min: formatNumber(min),
      max: `${formatNumber(max)}${isLength ? '\u00a0' : ''}${unit}`,
    };
    return t(number === null ? 'field.notANumber' : 'field.outOfRange', values);
  }

  return {
    label,
    unit,
    text,
    value: isInRange ? clampToRange(number, range) : null,
    isEmpty,
    isValid,
    error: getError(),
    isFocused,
    setText: (newText) => setContent({ number: parseText(newText), typed: { text: newText, units } }),
    setValue: (value) => setContent({ number: value }),
    setFocused,
    revealError: () => setErrorRevealed(true),
  };
}

/** Shows the error of each invalid input, and returns whether all are valid. */
export function validateInputs(inputs: readonly NumberInput[]): boolean {
  for (const input of inputs) input.revealError();
  return inputs.every((input) => input.isValid);
}
