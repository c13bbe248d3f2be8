import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { isDisturbance } from '../../../lib/log/alarmLogPolicy';
import { getChangeAt, getLastTimeMs } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { computeAlarmRadiusM } from '../../../lib/watch/boundary';
import { SPACING } from '../../../theme/tokens';
import { Chart } from '../../chart/Chart';
import { DistanceStrip } from '../../strip/DistanceStrip';
import { ChartCard } from '../ChartCard';
import { useTimeZone } from '../useTimeZone';
import { useReplayScene } from './useReplayScene';

const CARD_ASPECT_RATIO = 1.25;

export interface ReplayPosition {
  /** Null is the end of the watch. */
  readonly selectedTimeMs: number | null;
  readonly onSelectTime: (timeMs: number | null) => void;
}

interface Props {
  readonly entry: LogEntry;
  readonly position: ReplayPosition;
  /** With it, the chart is a card. Without, it fills its parent and pans. */
  readonly onEnlarge?: () => void;
}

export function TrackReplay({ entry, position, onEnlarge }: Props): ReactElement {
  const { t } = useTranslator();
  const timeZone = useTimeZone(entry);
  const { changes, alarms } = entry;
  const history = useMemo(() => ({ changes, alarms: alarms.filter(isDisturbance) }), [changes, alarms]);
  const lastTimeMs = getLastTimeMs(entry);
  const scene = useReplayScene(entry, position.selectedTimeMs ?? lastTimeMs);

  return (
    <View style={!onEnlarge && styles.fill}>
      {onEnlarge ? (
        <ChartCard
          scene={scene}
          aspectRatio={CARD_ASPECT_RATIO}
          enlargeLabel={t('entry.enlargeChart')}
          onEnlarge={onEnlarge}
        />
      ) : (
        <View style={styles.fill}>
          <Chart scene={scene} />
        </View>
      )}
      <View style={[styles.strip, !onEnlarge && styles.inset]}>
        <DistanceStrip
          {...position}
          track={entry.track}
          history={history}
          startTimeMs={entry.startedAtMs}
          endTimeMs={lastTimeMs}
          ringWidthM={computeAlarmRadiusM(0, getChangeAt(entry, lastTimeMs).boatLengthM, entry.meanAccuracyM)}
          timeZone={timeZone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { paddingTop: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
