import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { thumbnail: 12, control: 14, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;
/** A control ignores taps for this long after it appears or changes. */
export const TAP_GUARD_DURATION_MS = 500;
/** On a tablet, forms and docks keep this width. */
export const MAX_CONTENT_WIDTH = 600;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 64, lineHeight: 70, fontVariant: ['tabular-nums'] },
  display: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 40, lineHeight: 46, fontVariant: ['tabular-nums'] },
  headline: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 22, lineHeight: 28 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  action: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  credit: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Replaces parts of `TEXT_STYLES` on a small phone. */
export const COMPACT_TEXT_STYLES: Partial<Record<TextVariant, TextStyle>> = {
  hero: { fontSize: 46, lineHeight: 52 },
  display: { fontSize: 32, lineHeight: 38 },
  headline: { fontSize: 26, lineHeight: 31 },
  title: { fontSize: 20, lineHeight: 25 },
  value: { fontSize: 19, lineHeight: 24 },
  action: { fontSize: 15, lineHeight: 18 },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
};

/** For Chinese: Inter has no such characters, and the system's fallback would draw every weight as regular. */
export function getSystemFont(variant: TextVariant): TextStyle {
  return {
    fontFamily: 'System',
    fontWeight: TEXT_STYLES[variant].fontFamily === FONT_FAMILIES.regular ? '400' : '700',
  };
}
