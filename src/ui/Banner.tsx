import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  readonly text: string;
  readonly tone: Tone;
  readonly icon?: IconName;
  /** A control at the end of the line. */
  readonly children?: ReactNode;
}

export function Banner({ text, tone, icon, children }: Props): ReactElement {
  const { foreground, background } = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.banner, { backgroundColor: background, borderColor: `${foreground}40` }]}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.text}>
        {text}
      </Text>
      {children !== undefined && <View style={styles.control}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  text: { paddingVertical: 9 },
  control: { marginLeft: 'auto' },
});
