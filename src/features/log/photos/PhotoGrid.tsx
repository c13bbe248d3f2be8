import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Photo } from '../../../lib/log/types';
import { usePalette } from '../../../theme/ThemeContext';
import { RADII, SPACING } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { PhotoImage } from './PhotoImage';

interface Props {
  readonly photos: readonly Photo[];
  readonly onOpen: (index: number) => void;
}

export function PhotoGrid({ photos, onOpen }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const missingTile = (
    <Card style={[styles.tile, styles.missing]}>
      <Icon name="image-broken-variant" size={32} color={palette.secondaryText} />
    </Card>
  );

  return (
    <View style={styles.grid}>
      {photos.map(({ id, path }, index) => (
        <Touchable
          key={id}
          aria-label={t('photo.position', { number: index + 1, total: photos.length })}
          onPress={() => onOpen(index)}
          style={styles.cell}
        >
          <PhotoImage path={path} fallback={missingTile} style={styles.tile} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: { width: '100%', aspectRatio: 1, borderRadius: RADII.control },
  missing: { alignItems: 'center', justifyContent: 'center' },
});
