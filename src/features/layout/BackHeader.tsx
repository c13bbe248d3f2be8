import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';

interface Props {
  readonly hint?: string;
  readonly onBack: () => void;
  /** Follows the hint. */
  readonly children?: ReactNode;
}

/** The header of a chart screen that is not the home screen. */
export function BackHeader({ hint, onBack, children }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      {hint !== undefined && (
        <View style={styles.hint}>
          <Banner tone="neutral" text={hint} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1, minHeight: 48, justifyContent: 'center', pointerEvents: 'none' },
});
