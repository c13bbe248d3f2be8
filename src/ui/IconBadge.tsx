import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

/** An icon in a dashed swing circle. */
export function IconBadge({ name }: { readonly name: IconName }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.water, borderColor: palette.primary }]}>
      <Icon name={name} size={44} color={palette.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
