import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ChartLayer } from '../../../lib/settings';
import { useIsCompact } from '../../../theme/CompactContext';
import { usePalette } from '../../../theme/ThemeContext';
import { RADII, SPACING } from '../../../theme/tokens';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { LayerPicture } from './LayerPicture';

const LAYERS: readonly ChartLayer[] = ['chart', 'satellite'];

interface Props {
  readonly value: ChartLayer;
  readonly onChange: (layer: ChartLayer) => void;
}

export function LayerTiles({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const pictureHeight = useIsCompact() ? 56 : 88;
  return (
    <View role="radiogroup" aria-label={t('chart.layers')} style={styles.tiles}>
      {LAYERS.map((layer) => {
        const isSelected = layer === value;
        const label = t(layer === 'chart' ? 'chart.description' : 'chart.satellite');
        return (
          <Touchable
            key={layer}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(layer)}
            style={[
              styles.tile,
              { backgroundColor: palette.surface, borderColor: isSelected ? palette.primary : palette.border },
            ]}
          >
            <LayerPicture layer={layer} height={pictureHeight} />
            <View style={styles.caption}>
              <Text variant="strong">{label}</Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={20}
                color={isSelected ? palette.primary : palette.outline}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.sm },
  tile: { flex: 1, borderRadius: RADII.card, borderWidth: 2, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
