import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeVerdict } from '../../i18n/describeWatch';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getReopenableEstimate } from '../../lib/watch/rules/offer';
import { hasCurrentFix } from '../../lib/watch/selectors';
import { getHoldingVerdict, type HoldingVerdict } from '../../lib/watch/verdict';
import { useWatch } from '../../store/hooks';
import { getToneColors, type Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';
import { LinkButton } from '../../ui/LinkButton';
import { Text } from '../../ui/Text';
import { useSendCommand } from './useSendCommand';

const VERDICT_STYLES: Readonly<Record<HoldingVerdict['kind'], { tone: Tone; icon: IconName }>> = {
  tooEarly: { tone: 'neutral', icon: 'timer-sand' },
  holding: { tone: 'success', icon: 'anchor' },
  crept: { tone: 'warning', icon: 'alert' },
  dragged: { tone: 'warning', icon: 'alert' },
};

/** States whether the anchor has moved. Beside it is the swept angle, or a link to a declined offer. */
export function VerdictLine(): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const palette = usePalette();
  const sendCommand = useSendCommand();
  const verdict = useWatch((watch) => {
    const result = getHoldingVerdict(watch);
    const text = describeVerdict(watch, translator);
    if (!result || text === null) return null;
    const { tone, icon } = VERDICT_STYLES[result.kind];
    return {
      text,
      icon,
      tone: tone === 'success' && !hasCurrentFix(watch) ? ('neutral' as const) : tone,
      sweepDeg: result.kind === 'holding' ? result.sweepDeg : null,
    };
  });
  const canReopenOffer = useWatch((watch) => getReopenableEstimate(watch) !== null);
  if (!verdict && !canReopenOffer) return null;

  const color = getToneColors(palette, verdict?.tone ?? 'neutral').foreground;
  return (
    <View style={styles.line}>
      {verdict && (
        <View style={styles.verdict}>
          <Icon name={verdict.icon} size={18} color={color} />
          <Text variant="strong" color={color}>
            {verdict.text}
          </Text>
        </View>
      )}
      {canReopenOffer && (
        <LinkButton label={t('watch.reopenOffer')} isCompact onPress={() => sendCommand({ type: 'reopenOffer' })} />
      )}
      {!canReopenOffer && verdict && verdict.sweepDeg !== null && (
        <Text variant="caption" isSecondary>
          {t('watch.swung', { angle: Math.round(verdict.sweepDeg) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
