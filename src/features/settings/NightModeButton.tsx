import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useSettings } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { useUpdateSettings } from './useUpdateSettings';

export function NightModeButton(): ReactElement {
  const { t } = useTranslator();
  const { isNightMode } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={isNightMode ? 'white-balance-sunny' : 'weather-night'}
      label={t(isNightMode ? 'chart.nightOff' : 'chart.nightOn')}
      onPress={() => updateSettings({ isNightMode: !isNightMode })}
    />
  );
}
