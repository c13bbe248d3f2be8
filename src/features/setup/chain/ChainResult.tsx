import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ChainPlan } from '../../../lib/setup/chainPlan';
import { SPACING } from '../../../theme/tokens';
import { Banner } from '../../../ui/Banner';
import { Figure } from '../../../ui/StatTile';
import { Text } from '../../../ui/Text';

export function ChainResult({ plan }: { readonly plan: ChainPlan | null }): ReactElement {
  const { t, formatExactLength, formatLength, formatLengthValue, lengthUnit } = useTranslator();
  const keelClearanceM = plan?.depthWarning === null ? plan.keelClearanceM : null;
  return (
    <View style={styles.row} aria-live="polite">
      <Figure
        variant="display"
        label={t('chain.letOut')}
        value={plan ? formatLengthValue(plan.chainM) : '–'}
        unit={lengthUnit}
      />
      <View style={styles.details}>
        {keelClearanceM !== null && (
          <Detail text={t('chain.keelClearance', { clearance: formatExactLength(keelClearanceM) })} />
        )}
        <Detail text={plan ? t('chain.swing', { radius: formatLength(plan.swingRadiusM) }) : t('chain.hint')} />
      </View>
    </View>
  );
}

function Detail({ text }: { readonly text: string }): ReactElement {
  return (
    <Text variant="caption" isSecondary style={styles.detail}>
      {text}
    </Text>
  );
}

export function ChainWarnings({ plan }: { readonly plan: ChainPlan }): ReactElement {
  const { t, formatExactLength, formatLength, formatNumber } = useTranslator();
  const { depthWarning, chainWarning } = plan;
  return (
    <>
      {depthWarning && (
        <Banner
          tone={depthWarning === 'aground' ? 'danger' : 'warning'}
          icon="waves"
          text={t(`chain.warning.${depthWarning}`, {
            depth: formatExactLength(plan.lowWaterDepthM),
            clearance: formatExactLength(plan.keelClearanceM ?? 0),
          })}
        />
      )}
      {chainWarning && (
        <Banner
          tone="warning"
          icon="link-variant"
          text={t(`chain.warning.${chainWarning}`, {
            required: formatLength(plan.requiredChainM),
            available: formatLength(plan.chainM),
            // Rounded down, so that a chain that is too short never shows the selected ratio.
            ratio: formatNumber(Math.floor(plan.actualScopeRatio * 10) / 10),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  details: { flex: 1, minWidth: '50%', gap: 2 },
  detail: { textAlign: 'right' },
});
