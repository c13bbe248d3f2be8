import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { AnchorDrop } from '../../lib/anchorDrop';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Figure } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { PositionButton } from '../position/PositionButton';
import { useLivePosition } from '../position/useLivePosition';

/** States that no alarm is set, because the mark and the drop track resemble a running watch. */
export function DropDock({ drop }: { readonly drop: AnchorDrop }): ReactElement {
  const { t, formatDate, formatLengthValue, lengthUnit } = useTranslator();
  const isCompact = useIsCompact();
  const palette = usePalette();
  const { fix, currentFix } = useLivePosition();
  const color = currentFix ? undefined : palette.secondaryText;
  const distanceM = computeDistanceM(drop.dropFix, fix ?? drop.fixes.at(-1) ?? drop.dropFix);
  return (
    <>
      <Banner tone="warning" icon="bell-off-outline" text={t('drop.notWatching')} />
      <View style={styles.row}>
        <Figure
          variant="display"
          label={t('drop.distance')}
          value={formatLengthValue(distanceM)}
          unit={lengthUnit}
          color={color}
        />
        <View style={styles.details}>
          <Text variant="strong">{t('drop.markedAt', { time: formatDate(drop.dropFix.timeMs, 'time') })}</Text>
          <Text variant="caption" isSecondary>
            {t('drop.hint')}
          </Text>
        </View>
      </View>
      {fix && !isCompact && <PositionButton position={fix} color={color} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, paddingTop: SPACING.xs },
  details: { flex: 1, minWidth: '45%' },
});
