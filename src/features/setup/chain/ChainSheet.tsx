import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { computeChainPlan, type ChainPlanInput } from '../../../lib/setup/chainPlan';
import { createPlanPreset, type SetupPreset } from '../../../lib/setup/preset';
import { useSettings } from '../../../store/hooks';
import { useIsCompact } from '../../../theme/CompactContext';
import { SPACING } from '../../../theme/tokens';
import { Button, ButtonRow } from '../../../ui/Button';
import { FieldError, NumberField } from '../../../ui/NumberField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { StatRow } from '../../../ui/StatTile';
import { useIsKeyboardVisible } from '../../../ui/useIsKeyboardVisible';
import { validateInputs } from '../../../ui/useNumberInput';
import { BoatSheet } from '../../settings/BoatSheet';
import { BoatValuesRow } from './BoatValuesRow';
import { ChainDiagram } from './ChainDiagram';
import { ChainResult, ChainWarnings } from './ChainResult';
import { useChainForm } from './useChainForm';

const SCOPE_CHOICES = [3, 4, 5, 7].map((ratio) => ({ value: String(ratio), label: `${ratio}:1` }));

interface Props {
  readonly initialInput: Partial<ChainPlanInput>;
  /** Called after `onClose`. */
  readonly onUse: (preset: SetupPreset) => void;
  readonly onClose: () => void;
}

export function ChainSheet({ initialInput, onUse, onClose }: Props): ReactElement {
  const { t, formatLength } = useTranslator();
  const settings = useSettings();
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { depth, tideRise, tideFall, scopeRatio, setScopeRatio, planInput } = useChainForm(initialInput);
  const [isBoatSheetOpen, setBoatSheetOpen] = useState(false);
  const plan = planInput && computeChainPlan(planInput, settings);

  function submitForm(): void {
    if (!validateInputs([depth, tideRise, tideFall]) || !planInput || !plan) return;
    onClose();
    onUse(createPlanPreset(planInput, plan.chainM));
  }

  if (isBoatSheetOpen)
    return (
      <BoatSheet fieldNames={['bowHeightM', 'draughtM', 'chainOnBoardM']} onClose={() => setBoatSheetOpen(false)} />
    );
  return (
    <Sheet
      title={t('chain.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            label={plan ? t('chain.useLength', { length: formatLength(plan.chainM) }) : t('chain.use')}
            variant="primary"
            onPress={submitForm}
          />
        </ButtonRow>
      }
    >
      <View style={styles.form}>
        {!isCompact && !isKeyboardVisible && <ChainDiagram plan={plan} />}
        <StatRow>
          <NumberField input={depth} />
          <NumberField input={tideRise} placeholder="0" />
          <NumberField input={tideFall} placeholder="0" />
        </StatRow>
        <FieldError input={depth} />
        <FieldError input={tideRise} />
        <FieldError input={tideFall} />
        <SegmentedControl
          label={t('chain.scope')}
          choices={SCOPE_CHOICES}
          value={String(scopeRatio)}
          onChange={(value) => setScopeRatio(Number(value))}
        />
        <ChainResult plan={plan} />
        {plan && <ChainWarnings plan={plan} />}
        <BoatValuesRow onPress={() => setBoatSheetOpen(true)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, paddingTop: SPACING.xs, marginBottom: -SPACING.sm },
});
