import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { SavedChart } from '../../../lib/savedCharts/savedChart';
import type { SavedChartService } from '../../../services/savedCharts/savedChartService';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { Loading } from '../../../ui/Loading';
import { Message } from '../../../ui/Message';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useRunAction } from '../../../ui/useRunAction';
import { RenameChartSheet } from './RenameChartSheet';
import { SavedChartCard } from './SavedChartCard';
import { useSavedCharts } from './SavedChartsContext';

interface Props {
  readonly service: SavedChartService;
  readonly onAdd: () => void;
  readonly onBack: () => void;
}

export function SavedChartList({ service, onAdd, onBack }: Props): ReactElement {
  const { t } = useTranslator();
  const runAction = useRunAction();
  const { phase, charts } = useSavedCharts(service);
  const [sheet, setSheet] = useState<{ readonly kind: 'rename' | 'delete'; readonly chart: SavedChart } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const addButton = <Button label={t('savedCharts.add')} icon="plus" variant="primary" onPress={onAdd} />;

  return (
    <>
      <Screen title={t('savedCharts.title')} onBack={onBack}>
        <ScreenContent>
          {phase === 'loading' && <Loading />}
          {phase === 'failed' && (
            <Message icon="alert-circle-outline" title={t('savedCharts.loadFailed')}>
              <Button label={t('common.retry')} variant="primary" onPress={() => void service.loadCharts()} />
            </Message>
          )}
          {phase === 'loaded' && charts.length === 0 && (
            <Message icon="map-outline" title={t('savedCharts.emptyTitle')} body={t('savedCharts.emptyBody')}>
              {addButton}
            </Message>
          )}
          {charts.map((chart) => (
            <SavedChartCard
              key={chart.id}
              chart={chart}
              onRename={() => setSheet({ kind: 'rename', chart })}
              onResume={() => runAction(service.resumeDownload(chart.id))}
              onCancel={() => runAction(service.deleteChart(chart.id))}
              onDelete={() => setSheet({ kind: 'delete', chart })}
            />
          ))}
          {charts.length > 0 && <View>{addButton}</View>}
          {phase === 'loaded' && (
            <Text variant="caption" isSecondary isCentred>
              {t('savedCharts.seamarksNote')}
            </Text>
          )}
        </ScreenContent>
      </Screen>
      {sheet?.kind === 'rename' && (
        <RenameChartSheet
          name={sheet.chart.name}
          onRename={(name) => service.renameChart(sheet.chart.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && (
        <ConfirmSheet
          title={t('savedCharts.deleteTitle', { name: sheet.chart.name })}
          body={t('savedCharts.deleteBody')}
          confirmLabel={t('savedCharts.delete')}
          isDestructive
          onConfirm={() => runAction(service.deleteChart(sheet.chart.id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
