import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { FOOTER_HEIGHT } from './ChartFooter';

/** Shown after a pan or zoom. It is centred because the logo, the credits and other buttons occupy the corners. */
export function RefitButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.placement}>
      <IconButton icon="crosshairs-gps" label={t('chart.locate')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  placement: { position: 'absolute', alignSelf: 'center', bottom: FOOTER_HEIGHT + SPACING.md },
});
