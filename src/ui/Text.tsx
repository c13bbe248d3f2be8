import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Language } from '../i18n/languages';
import { useTranslator } from '../i18n/TranslatorContext';
import { useIsCompact } from '../theme/CompactContext';
import { usePalette } from '../theme/ThemeContext';
import { COMPACT_TEXT_STYLES, getSystemFont, TEXT_STYLES, type TextVariant } from '../theme/tokens';

/** Text that is already large grows less with the system's text size, so that it stays on screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  headline: 1.4,
  title: 1.6,
  value: 1.6,
};

/** `textTransform` ignores the app's language, but Greek capitals drop their accents and Turkish i becomes İ. */
const SPECIAL_CASING_LANGUAGES: readonly Language[] = ['el', 'tr'];

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: string;
  readonly isSecondary?: boolean;
  readonly isCentred?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentred,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { language } = useTranslator();
  const needsLocalUpperCase =
    variant === 'label' && typeof children === 'string' && SPECIAL_CASING_LANGUAGES.includes(language);
  const defaultColor = isSecondary || variant === 'label' ? palette.secondaryText : palette.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        language.startsWith('zh') && getSystemFont(variant),
        isCompact && COMPACT_TEXT_STYLES[variant],
        { color: color ?? defaultColor, flexShrink: 1 },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    >
      {needsLocalUpperCase ? children.toLocaleUpperCase(language) : children}
    </NativeText>
  );
}
