import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Place } from '../../../lib/log/places';
import { useIsCompact } from '../../../theme/CompactContext';
import { usePalette } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { LinkButton } from '../../../ui/LinkButton';
import { Text } from '../../../ui/Text';
import { describePlace } from './describePlace';

interface Props {
  readonly place: Place;
  /** Without it, the card has no button. */
  readonly onUse?: () => void;
}

export function PlaceCard({ place, onUse }: Props): ReactElement {
  const translator = useTranslator();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { t } = translator;
  const { title, shortTitle, detail, shortDetail } = describePlace(place, translator);
  const hasDragged = place.dragCount > 0;

  return (
    <Card style={styles.card}>
      {!isCompact && (
        <Icon name={hasDragged ? 'alert-outline' : 'history'} color={hasDragged ? palette.warning : palette.success} />
      )}
      <View accessible aria-label={`${title}, ${detail}`} style={styles.text}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {isCompact ? shortTitle : title}
        </Text>
        <Text variant="caption" isSecondary>
          {isCompact ? shortDetail : detail}
        </Text>
      </View>
      {onUse && <LinkButton label={t('place.use')} accessibilityLabel={t('place.useLabel')} onPress={onUse} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  text: { flex: 1, paddingVertical: 6 },
});
