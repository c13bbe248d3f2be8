import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

/** Shown after a pan or zoom. The corners of the chart belong to the map's logo, its credits and the screen's buttons. */
export function RefitButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.placement}>
      <IconButton icon="crosshairs-gps" label={t('chart.locate')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  placement: { position: 'absolute', alignSelf: 'center', bottom: SPACING.xl + SPACING.sm },
});
