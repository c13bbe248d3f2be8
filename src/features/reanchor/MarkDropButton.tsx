import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useMarkDrop } from './useMarkDrop';

/** Large enough to hit without looking. */
export function MarkDropButton(): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const minHeight = useIsCompact() ? 132 : 184;
  const markDrop = useMarkDrop();
  const hint = t(markDrop ? 'reanchor.hint' : 'gps.waiting');
  return (
    <Touchable
      aria-label={t('map.anchorDown')}
      accessibilityHint={hint}
      disabled={!markDrop}
      onPress={() => markDrop?.()}
      style={[styles.button, { minHeight, backgroundColor: palette.primary }]}
    >
      <Icon name="anchor" size={44} color={palette.onPrimary} />
      <Text variant="headline" color={palette.onPrimary} isCentred>
        {t('map.anchorDown')}
      </Text>
      <Text variant="strong" color={palette.onPrimary} isCentred>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: SPACING.md, borderRadius: RADII.sheet },
});
