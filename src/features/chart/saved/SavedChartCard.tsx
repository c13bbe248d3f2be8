import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Translator } from '../../../i18n/translator';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { DownloadState } from '../../../services/savedCharts/downloadChart';
import type { SavedChartStatus } from '../../../services/savedCharts/savedChartService';
import { useDeviceModel } from '../../../store/hooks';
import { getToneColors, type Tone } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme/tokens';
import { Button, ButtonRow } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon, type IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { LayerPicture } from '../layerMenu/LayerPicture';
import { formatExtent, formatSize } from './describeArea';

const PICTURE_SIZE = 52;

function describeState(
  translator: Translator,
  state: DownloadState,
  isOnline: boolean,
): { text: string; tone: Tone; icon: IconName } {
  const { t, formatPercent } = translator;
  if (state.kind === 'saved') {
    const text = t('savedCharts.saved', { size: formatSize(translator, state.sizeBytes) });
    return { text, tone: 'success', icon: 'check-circle' };
  }
  if (!isOnline) return { text: t('savedCharts.waiting'), tone: 'warning', icon: 'cloud-off-outline' };
  if (state.kind !== 'downloading')
    return { text: t(`savedCharts.${state.kind}Status`), tone: 'warning', icon: 'alert' };
  const text = t('savedCharts.downloading', { percent: formatPercent(state.progressPct) });
  return { text, tone: 'neutral', icon: 'download' };
}

interface Props {
  readonly chart: SavedChartStatus;
  readonly onRename: () => void;
  readonly onResume: () => void;
  readonly onCancel: () => void;
  readonly onDelete: () => void;
}

export function SavedChartCard({ chart, onRename, onResume, onCancel, onDelete }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const palette = usePalette();
  const isOnline = useDeviceModel((model) => model.isOnline);
  const { name, bounds, hasImagery, state } = chart;
  const { text, tone, icon } = describeState(translator, state, isOnline);
  const color = getToneColors(palette, tone).foreground;
  const isStopped = state.kind === 'interrupted' || state.kind === 'diskFull';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.picture}>
          <LayerPicture layer={hasImagery ? 'satellite' : 'chart'} height={PICTURE_SIZE} />
        </View>
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" isSecondary>
            {t(hasImagery ? 'savedCharts.withImagery' : 'savedCharts.chartOnly', {
              extent: formatExtent(translator, bounds),
            })}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('savedCharts.renameLabel', { name })}
          color={palette.secondaryText}
          isPlain
          onPress={onRename}
        />
      </View>
      <View style={[styles.row, styles.status]}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="badge" color={color} style={styles.statusText}>
          {text}
        </Text>
        {state.kind === 'saved' && (
          <IconButton
            icon="trash-can-outline"
            label={t('savedCharts.deleteLabel', { name })}
            color={palette.secondaryText}
            isPlain
            onPress={onDelete}
          />
        )}
      </View>
      {state.kind === 'downloading' && (
        <View style={styles.actions}>
          <ProgressBar label={name} valuePct={state.progressPct} />
          <Button label={t('common.cancel')} onPress={onCancel} />
        </View>
      )}
      {isStopped && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button label={t('savedCharts.delete')} variant="danger" onPress={onDelete} />
            <Button label={t('savedCharts.resume')} variant="primary" isDisabled={!isOnline} onPress={onResume} />
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingLeft: SPACING.md, paddingRight: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { minHeight: MIN_TARGET_SIZE, gap: SPACING.sm },
  picture: { width: PICTURE_SIZE, borderRadius: RADII.thumbnail, overflow: 'hidden' },
  text: { flex: 1 },
  statusText: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  actions: { gap: SPACING.md, paddingRight: SPACING.md, paddingBottom: SPACING.md },
});
