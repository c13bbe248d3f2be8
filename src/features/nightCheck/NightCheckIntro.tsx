import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useIsCompact } from '../../theme/CompactContext';
import { SPACING } from '../../theme/tokens';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';

export function NightCheckIntro(): ReactElement {
  const { t } = useTranslator();
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && (
        <View style={styles.badge}>
          <IconBadge name="cellphone-sound" />
        </View>
      )}
      <Text isSecondary>{t('nightCheck.intro')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', paddingTop: SPACING.lg },
});
