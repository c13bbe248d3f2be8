import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDrift } from '../../i18n/describeAlarm';
import { formatWatchTime } from '../../i18n/describeTime';
import { getDisplayedMarginM } from '../../i18n/describeWatch';
import { getZoneLabel } from '../../i18n/describeZoneName';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getNearestLimit, type Limit } from '../../lib/watch/boundary';
import { getWatchStatus } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { getToneColors } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Figure } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { ReadinessSummary } from '../readiness/ReadinessSummary';
import { getMarginTone } from './getWatchTone';

/** The dominant number of Watch Active: the distance to the nearest limit. */
export function AlarmMargin({ onOpenReadiness }: { readonly onOpenReadiness: () => void }): ReactElement | null {
  const translator = useTranslator();
  const palette = usePalette();
  const reading = useWatch((watch) => {
    const limit = getNearestLimit(watch);
    const status = getWatchStatus(watch);
    return {
      label: formatLabel(limit, translator),
      value: translator.formatLengthValue(getDisplayedMarginM(limit.marginM, translator)),
      caption: formatCaption(limit, watch, translator),
      drift: status === 'alarm' ? describeDrift(watch, translator) : undefined,
      tone: getMarginTone(watch),
      status,
      hasAnchorMoved: watch.swing.movement !== null,
    };
  });
  if (!reading) return null;

  const { label, value, caption, drift, tone, status, hasAnchorMoved } = reading;
  const color = tone === 'success' ? palette.text : getToneColors(palette, tone).foreground;
  const isWatching = status === 'active' && !hasAnchorMoved && (tone === 'success' || tone === 'warning');
  return (
    <View style={styles.row}>
      <View style={styles.figure}>
        <Figure variant="hero" label={label} value={value} unit={translator.lengthUnit} color={color} />
      </View>
      <View style={styles.side}>
        {status === 'alarm' ? (
          drift !== undefined && (
            <Text variant="badge" color={palette.danger} style={styles.sideText}>
              {drift}
            </Text>
          )
        ) : (
          <View style={styles.readiness}>
            <ReadinessSummary isWatching={isWatching} onPress={onOpenReadiness} />
          </View>
        )}
        <Text variant="caption" isSecondary style={styles.sideText}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

function formatLabel({ marginM, zone }: Limit, { t }: Translator): string {
  if (marginM >= 0) return t('watch.roomLeft');
  return t(zone ? 'watch.insideZone' : 'watch.outside');
}

function formatCaption({ marginM, zone }: Limit, watch: WatchState, translator: Translator): string {
  const { t } = translator;
  if (zone) return t('watch.toZone', { name: getZoneLabel(translator, zone, watch.zones) });
  if (marginM >= 0) return t('watch.toRing');
  const { drag } = watch.alarms;
  // An outward run raises its alarm while the boat is still inside.
  if (!drag || drag.cause === 'outward') return t('watch.pastRing');
  return t('alarm.since', { time: formatWatchTime(watch, drag.raisedAtMs, translator) });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md, marginBottom: -SPACING.xs },
  figure: { maxWidth: '64%' },
  side: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs, paddingBottom: 10 },
  readiness: { maxWidth: '100%', marginBottom: -SPACING.md },
  sideText: { textAlign: 'right', pointerEvents: 'none' },
});
