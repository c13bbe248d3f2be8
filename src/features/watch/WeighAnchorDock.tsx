import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Figure } from '../../ui/StatTile';
import { useAnchorReadings } from './useAnchorReadings';

/** Guides the helm to the anchor. */
export function WeighAnchorDock(): ReactElement | null {
  const { t, lengthUnit } = useTranslator();
  const readings = useAnchorReadings();
  if (!readings) return null;
  return (
    <View style={styles.row}>
      <Figure
        variant="hero"
        label={t('watch.toAnchor')}
        value={readings.distance}
        unit={lengthUnit}
        color={readings.color}
      />
      <Figure
        variant="hero"
        label={t('watch.bearing')}
        value={readings.bearing}
        unit={t('units.true')}
        color={readings.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
