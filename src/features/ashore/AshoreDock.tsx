import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM } from '../../lib/geo/geodesy';
import { isFixCurrent } from '../../lib/watch/fix';
import { getAutomaticReturnMs } from '../../lib/watch/rules/away';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Figure, StatRow, StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { describeBearing } from '../watch/describeBearing';
import { GpsTile } from '../watch/GpsTile';
import { BoatArrow } from './BoatArrow';

/** Leads from the phone to the position at which the boat was left. */
export function AshoreDock(): ReactElement | null {
  const translator = useTranslator();
  const { t, formatLengthValue, lengthUnit } = translator;
  const palette = usePalette();
  const readings = useWatch((watch) => {
    const { away, fix, nowMs } = watch;
    if (!away) return null;
    const distanceM = computeDistanceM(away.fix, fix);
    return {
      distanceM,
      // Within the accuracy of the fix, GPS noise determines the bearing.
      bearingDeg: distanceM > away.fix.accuracyM ? computeBearingDeg(away.fix, fix) : null,
      boatPosition: fix,
      staleColor: isFixCurrent(away.fixReceivedAtMs, nowMs) ? undefined : palette.secondaryText,
      returnTime: formatWatchTime(watch, away.returnByMs, translator),
      hint: away.hasLeft
        ? t('away.rearmHint')
        : t('away.departureHint', { time: formatWatchTime(watch, getAutomaticReturnMs(away), translator) }),
    };
  });
  if (!readings) return null;

  const { distanceM, bearingDeg, boatPosition, staleColor, returnTime, hint } = readings;
  return (
    <>
      <View style={styles.row}>
        <Figure
          variant="hero"
          label={t('away.toBoat')}
          value={formatLengthValue(distanceM)}
          unit={lengthUnit}
          color={staleColor}
        />
        {bearingDeg !== null && (
          <BoatArrow bearingDeg={bearingDeg} boatPosition={boatPosition} color={staleColor ?? palette.primary} />
        )}
      </View>
      <StatRow>
        <StatTile {...describeBearing(bearingDeg, translator)} color={staleColor} />
        <StatTile label={t('away.backBy')} value={returnTime} />
        <GpsTile />
      </StatRow>
      <Text variant="caption" isSecondary isCentred>
        {hint}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
});
