import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { LargeButton } from '../../ui/LargeButton';
import { useMarkDrop } from './useMarkDrop';

export function MarkDropButton(): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const minHeight = useIsCompact() ? 132 : 184;
  const markDrop = useMarkDrop();
  return (
    <LargeButton
      label={t('map.anchorDown')}
      hint={t(markDrop ? 'reanchor.hint' : 'gps.waiting')}
      icon="anchor"
      color={palette.onPrimary}
      backgroundColor={palette.primary}
      minHeight={minHeight}
      isDisabled={!markDrop}
      onPress={() => markDrop?.()}
    />
  );
}
