import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWatchTime } from '../../i18n/describeTime';
import type { Translator } from '../../i18n/translator';
import { describePositionAge } from '../../i18n/describeWatch';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ALARM_POLICIES } from '../../lib/watch/alarmPolicy';
import { getAnchorPosition } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import { useWatch, useWatchModel } from '../../store/hooks';
import type { WatchModel } from '../../store/stores';
import { SPACING } from '../../theme/tokens';
import { Figure } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { describeBearing } from './describeBearing';
import { useAnchorReadings } from './useAnchorReadings';

/** Guides the helm to the anchor. */
export function WeighAnchorDock(): ReactElement | null {
  const translator = useTranslator();
  const readings = useAnchorReadings();
  const sourceText = useWatchModel(({ watch, history }) => watch && describeTarget(watch, history, translator));
  const ageText = useWatch((watch) => describePositionAge(watch, translator));
  if (!readings) return null;

  const { label, distance, bearingDeg, color } = readings;
  return (
    <>
      <View style={styles.row}>
        <Figure variant="hero" label={label} value={distance} unit={translator.lengthUnit} color={color} />
        <Figure variant="hero" {...describeBearing(bearingDeg, translator)} color={color} />
      </View>
      {ageText !== null && <Text variant="strong">{ageText}</Text>}
      {sourceText !== null && (
        <Text variant="caption" isSecondary>
          {sourceText}
        </Text>
      )}
    </>
  );
}

/** Says how far the anchor's position can be trusted. Null if the user gave it and no movement has followed. */
function describeTarget(watch: WatchState, history: WatchModel['history'], translator: Translator): string | null {
  const { t } = translator;
  const { estimate } = watch.swing;
  if (!getAnchorPosition(watch)) return t('weigh.noAnchor');
  const knownAtMs = estimate?.timeMs ?? watch.anchoring.sinceMs;
  const laterAlarm = history?.alarms.findLast(
    ({ kind, timeMs }) => ALARM_POLICIES[kind].isMovement && timeMs > knownAtMs,
  );
  if (laterAlarm) return t('weigh.anchorMoved', { time: formatWatchTime(watch, laterAlarm.timeMs, translator) });
  return estimate && t('weigh.located', { time: formatWatchTime(watch, estimate.timeMs, translator) });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
