import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { useDeviceModel, useSettings, useWatchModel } from '../../../store/hooks';
import { SwitchRow } from '../../../ui/ListRow';
import { useUpdateSettings } from '../../settings/useUpdateSettings';

export function SunsetSwitch(): ReactElement {
  const { t } = useTranslator();
  const { isNightModeFromSunset } = useSettings();
  const updateSettings = useUpdateSettings();
  const isWatchRunning = useWatchModel((model) => model.watch !== null);
  const hasPosition = useDeviceModel((model) => model.fix !== null) || isWatchRunning;
  return (
    <SwitchRow
      icon="weather-sunset-down"
      title={t('chart.fromSunset')}
      detail={isNightModeFromSunset && !hasPosition ? t('chart.fromSunsetNoPosition') : undefined}
      isOn={isNightModeFromSunset}
      onChange={(isOn) => updateSettings({ isNightModeFromSunset: isOn })}
    />
  );
}
