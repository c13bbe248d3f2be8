import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AreaPicker } from '../features/chart/saved/AreaPicker';
import { SavedChartList } from '../features/chart/saved/SavedChartList';
import { useSavedChartService } from '../features/chart/saved/SavedChartsContext';
import { useTranslator } from '../i18n/TranslatorContext';
import { Message } from '../ui/Message';
import { Screen, ScreenContent } from '../ui/Screen';

export function SavedChartsScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const service = useSavedChartService();
  const [isPicking, setPicking] = useState(false);

  if (!service) {
    return (
      <Screen title={t('savedCharts.title')} onBack={navigation.goBack}>
        <ScreenContent>
          <Message icon="map-outline" title={t('chart.noMapTitle')} body={t('chart.noMapBody')} />
        </ScreenContent>
      </Screen>
    );
  }
  if (isPicking) return <AreaPicker service={service} onClose={() => setPicking(false)} />;
  return <SavedChartList service={service} onAdd={() => setPicking(true)} onBack={navigation.goBack} />;
}
