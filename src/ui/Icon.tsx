import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '../theme/ThemeContext';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
