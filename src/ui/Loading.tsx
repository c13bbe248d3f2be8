import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';

export function Loading(): ReactElement {
  const palette = usePalette();
  const { t } = useTranslator();
  return (
    <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, paddingVertical: SPACING.xl },
});
