import createIconSet from '@expo/vector-icons/createIconSet';
import iconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import type { ReactElement } from 'react';

import { usePalette } from '../theme/ThemeContext';
import { ICON_GLYPHS } from './iconGlyphs';

const FONT_FAMILY = 'material-design-icons';
const IconSet = createIconSet(ICON_GLYPHS, FONT_FAMILY, iconFont);

export const ICON_FONTS = { [FONT_FAMILY]: iconFont };
export type IconName = keyof typeof ICON_GLYPHS;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return <IconSet name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
