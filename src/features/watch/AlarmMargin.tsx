import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getAlarmRadiusM, getCentreDistanceM } from '../../lib/watch/boundary';
import { getApproachDistanceM } from '../../lib/watch/rules/approach';
import { useWatch } from '../../store/hooks';
import { getToneColors } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Figure } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { ReadinessSummary } from '../readiness/ReadinessSummary';
import { getMarginTone } from './getWatchTone';

/** The dominant number of Watch Active, over a bar that runs from the anchor to the alarm radius. */
export function AlarmMargin({ onOpenReadiness }: { readonly onOpenReadiness: () => void }): ReactElement | null {
  const { t, formatLength, formatLengthValue, lengthUnit } = useTranslator();
  const palette = usePalette();
  const readings = useWatch((watch) => ({
    distanceM: getCentreDistanceM(watch),
    alarmRadiusM: getAlarmRadiusM(watch),
    approachDistanceM: getApproachDistanceM(watch),
    tone: getMarginTone(watch),
  }));
  if (!readings) return null;

  const { distanceM, alarmRadiusM, approachDistanceM, tone } = readings;
  const marginM = alarmRadiusM - distanceM;
  const toneColor = getToneColors(palette, tone).foreground;
  const toBarPercent = (lengthM: number): `${number}%` => `${Math.min(100, (100 * lengthM) / alarmRadiusM)}%`;

  return (
    <View>
      <View style={styles.row}>
        <View>
          <Figure
            variant="hero"
            label={t(marginM < 0 ? 'watch.outside' : 'watch.roomLeft')}
            value={formatLengthValue(Math.abs(marginM))}
            unit={lengthUnit}
            color={tone === 'success' ? palette.text : toneColor}
          />
        </View>
        <View style={styles.side}>
          <ReadinessSummary isWatching={tone === 'success' || tone === 'warning'} onPress={onOpenReadiness} />
          <Text variant="caption" isSecondary style={styles.alarmRadius}>
            {t('watch.alarmAt', { distance: formatLength(alarmRadiusM) })}
          </Text>
        </View>
      </View>
      <View aria-hidden style={[styles.bar, { backgroundColor: `${palette.outline}44` }]}>
        <View style={[styles.barFill, { width: toBarPercent(distanceM), backgroundColor: toneColor }]} />
        <View
          style={[styles.approachMark, { left: toBarPercent(approachDistanceM), backgroundColor: palette.warning }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.lg },
  side: { flex: 1, alignItems: 'flex-end', paddingBottom: 10 },
  alarmRadius: { marginTop: -SPACING.sm, textAlign: 'right' },
  bar: { height: 8, marginBottom: SPACING.xs, borderRadius: RADII.pill },
  barFill: { height: 8, borderRadius: RADII.pill },
  approachMark: { position: 'absolute', top: -4, width: 2, height: 16 },
});
