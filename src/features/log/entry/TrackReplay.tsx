import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getLastTimeMs } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { usePalette } from '../../../theme/ThemeContext';
import { RADII, SPACING } from '../../../theme/tokens';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { Chart } from '../../chart/Chart';
import { useReplayScene } from './useReplayScene';

/** The slider counts steps, because the native one holds a 32-bit float, which is too coarse for a timestamp. */
const STEP_RANGE = { min: 0, max: 1_000 };

interface Props {
  readonly entry: LogEntry;
  /** With it, the chart is a card that leaves touches to the scroll view. Without, it fills its parent and pans. */
  readonly onEnlarge?: () => void;
}

export function TrackReplay({ entry, onEnlarge }: Props): ReactElement {
  const { t, formatDate } = useTranslator();
  const palette = usePalette();
  const [step, setStep] = useState(STEP_RANGE.max);
  const lastTimeMs = getLastTimeMs(entry);
  const timeMs = Math.round(entry.startedAtMs + ((lastTimeMs - entry.startedAtMs) * step) / STEP_RANGE.max);
  const timeText = `${formatDate(timeMs, 'day')} · ${formatDate(timeMs, 'time')}`;
  const scene = useReplayScene(entry, timeMs);

  return (
    <View style={!onEnlarge && styles.fill}>
      <View style={onEnlarge ? [styles.card, { borderColor: palette.border }] : styles.fill}>
        <Chart scene={scene} isInteractive={!onEnlarge} />
        {step < STEP_RANGE.max && (
          <View style={styles.time}>
            <Banner tone="neutral" text={timeText} />
          </View>
        )}
        {onEnlarge && (
          <View style={styles.enlarge}>
            <IconButton icon="arrow-expand" label={t('entry.enlargeChart')} onPress={onEnlarge} />
          </View>
        )}
      </View>
      <View style={[styles.sliderRow, !onEnlarge && styles.inset]}>
        <Text variant="caption" isSecondary>
          {formatDate(entry.startedAtMs, 'time')}
        </Text>
        <Slider
          label={t('entry.replay')}
          value={step}
          valueText={timeText}
          range={STEP_RANGE}
          step={1}
          onChange={setStep}
        />
        <Text variant="caption" isSecondary>
          {formatDate(lastTimeMs, 'time')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { width: '100%', aspectRatio: 1.25, borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  time: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, maxWidth: '72%', pointerEvents: 'none' },
  enlarge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
