import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel, useFaults } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';

/** The faults that the user has not dismissed, and the offline notice. */
export function NoticeBanners(): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const { faults } = useServices();
  const isOnline = useDeviceModel((model) => model.isOnline);
  return (
    <>
      {useFaults().map((kind) => (
        <Banner key={kind} tone="danger" icon="alert" text={t(`fault.${kind}`)}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={palette.danger}
            isPlain
            onPress={() => faults.dismissFault(kind)}
          />
        </Banner>
      ))}
      {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" text={t('chart.offline')} />}
    </>
  );
}
