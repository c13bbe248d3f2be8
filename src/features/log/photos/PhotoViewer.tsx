import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { clampToRange } from '../../../lib/limits';
import type { Photo } from '../../../lib/log/types';
import { useServices } from '../../../store/ServicesContext';
import { SPACING } from '../../../theme/tokens';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { FullScreenOverlay } from '../../../ui/FullScreenOverlay';
import { IconButton } from '../../../ui/IconButton';
import { useRunAction } from '../../../ui/useRunAction';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  readonly photos: readonly Photo[];
  readonly initialIndex: number;
  readonly onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement | null {
  const { t } = useTranslator();
  const { log } = useServices();
  const runAction = useRunAction();
  const [index, setIndex] = useState(initialIndex);
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const lastIndex = photos.length - 1;
  const photo = photos[index];
  if (!photo) return null;

  const stepIndex = (step: number): void => setIndex(clampToRange(index + step, { min: 0, max: lastIndex }));

  return (
    <FullScreenOverlay
      title={t('photo.position', { number: index + 1, total: photos.length })}
      onClose={onClose}
      sheet={
        isConfirmingRemoval && (
          <ConfirmSheet
            title={t('photo.removeTitle')}
            body={t('photo.removeBody')}
            confirmLabel={t('photo.removeConfirm')}
            isDestructive
            onConfirm={() => runAction(log.removePhoto(photo.id).then(onClose))}
            onClose={() => setConfirmingRemoval(false)}
          />
        )
      }
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('photo.remove')}
          isPlain
          onPress={() => setConfirmingRemoval(true)}
        />
      }
    >
      <ZoomablePhoto key={photo.id} path={photo.path} onSwipe={stepIndex} />
      {photos.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t('photo.previous')}
            isDisabled={index === 0}
            onPress={() => stepIndex(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('photo.next')}
            isDisabled={index === lastIndex}
            onPress={() => stepIndex(1)}
          />
        </View>
      )}
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.md },
});
