import type { ReactElement } from 'react';

import { getFaultKey } from '../../i18n/describeFault';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useFaults, useWatchModel } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { LostWatchBanner } from './LostWatchBanner';

/** The faults that the user has not dismissed. */
export function NoticeBanners(): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { faults } = useServices();
  const isWatchRunning = useWatchModel((model) => model.watch !== null);
  return (
    <>
      <LostWatchBanner />
      {useFaults().map((kind) => (
        <Banner
          key={kind}
          tone="danger"
          icon={isCompact ? undefined : 'alert'}
          text={t(getFaultKey(kind, isWatchRunning))}
        >
          <IconButton
            icon="close"
            label={t('common.close')}
            color={palette.danger}
            isPlain
            onPress={() => faults.dismissFault(kind)}
          />
        </Banner>
      ))}
    </>
  );
}
