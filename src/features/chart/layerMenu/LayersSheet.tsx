import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { useSettings } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { DividedList } from '../../../ui/Card';
import { NavigationRow, SwitchRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useUpdateSettings } from '../../settings/useUpdateSettings';
import { ChartViewContext } from '../ChartViewContext';
import { LayerTiles } from './LayerTiles';
import { SunsetSwitch } from './SunsetSwitch';

/** It also has night mode, whose own button a short chart has no room for. */
export function LayersSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const hasMap = useContext(ChartViewContext) !== null;
  const { chartLayer, areSeamarksShown, isNightMode } = useSettings();
  const updateSettings = useUpdateSettings();

  function openSavedCharts(): void {
    onClose();
    navigation.navigate('SavedCharts');
  }

  return (
    <Sheet
      title={t('chart.layers')}
      body={hasMap ? undefined : t('chart.noMapBody')}
      onClose={onClose}
      footer={<Button label={t('common.done')} variant="primary" onPress={onClose} />}
    >
      {hasMap && <LayerTiles value={chartLayer} onChange={(layer) => updateSettings({ chartLayer: layer })} />}
      <DividedList>
        {hasMap && (
          <SwitchRow
            icon="lighthouse-on"
            title={t('chart.seamarks')}
            isOn={areSeamarksShown}
            onChange={(isOn) => updateSettings({ areSeamarksShown: isOn })}
          />
        )}
        {hasMap && routeName !== 'SavedCharts' && (
          <NavigationRow icon="download" title={t('savedCharts.title')} onPress={openSavedCharts} />
        )}
        <SwitchRow
          icon="weather-night"
          title={t('chart.nightMode')}
          isOn={isNightMode}
          onChange={(isOn) => updateSettings({ isNightMode: isOn })}
        />
        <SunsetSwitch />
      </DividedList>
    </Sheet>
  );
}
