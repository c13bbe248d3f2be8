import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { LIMITS } from '../../lib/limits';
import { FIX_INTERVAL_MS } from '../../lib/watch/fix';
import { useDeviceModel, useSettings } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Section } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Stepper, type StepperProps } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { RemedyLink } from '../readiness/RemedyLink';
import { useUpdateSettings } from './useUpdateSettings';

export function AlarmRulesSection(): ReactElement {
  const { t, formatDuration, formatNumber, formatPercent } = useTranslator();
  const { approachPct, consecutiveFixes, isApproachRepeated } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.rulesSection')}>
      <StepperRow
        label={t('settings.consecutiveFixes')}
        detail={t('settings.consecutiveFixesHint', { duration: formatDuration(consecutiveFixes * FIX_INTERVAL_MS) })}
        value={consecutiveFixes}
        valueText={formatNumber(consecutiveFixes)}
        range={LIMITS.consecutiveFixes}
        step={1}
        onChange={(value) => updateSettings({ consecutiveFixes: value })}
      />
      <StepperRow
        label={t('settings.approach')}
        detail={t('settings.approachHint')}
        value={approachPct}
        valueText={formatPercent(approachPct)}
        range={LIMITS.approachPct}
        step={5}
        onChange={(value) => updateSettings({ approachPct: value })}
      />
      <SwitchRow
        title={t('settings.repeatApproach')}
        detail={t('settings.repeatApproachHint')}
        isOn={isApproachRepeated}
        onChange={(isOn) => updateSettings({ isApproachRepeated: isOn })}
      />
      <CarriedDetectionRow />
    </Section>
  );
}

/** The stepper moves below the text when both do not fit on one line. */
function StepperRow({ detail, ...stepper }: StepperProps & { readonly detail: string }): ReactElement {
  return (
    <View style={styles.stepperRow}>
      <View style={styles.stepperText}>
        <Text variant="strong">{stepper.label}</Text>
        <Text variant="caption" isSecondary>
          {detail}
        </Text>
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

function CarriedDetectionRow(): ReactElement {
  const { t } = useTranslator();
  const permission = useDeviceModel(({ status }) => status?.motionPermission ?? null);
  const title = t('settings.carried');

  if (permission === null) return <ListRow title={title} detail={t('readiness.unknown')} />;
  if (permission === 'granted') return <ListRow title={title} detail={t('settings.carriedOn')} />;
  if (permission === 'unavailable') return <ListRow title={title} detail={t('settings.carriedUnavailable')} />;
  return (
    <ListRow title={title} detail={t('settings.carriedRefused')}>
      <RemedyLink problem="motionRefused" rowTitle={title} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepperRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  stepperText: { flexGrow: 1, flexBasis: 150, gap: 2 },
});
