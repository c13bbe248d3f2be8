import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { clampToRange, LIMITS } from '../../lib/limits';
import { convertFromMetres, convertToMetres } from '../../lib/units';
import { SPACING } from '../../theme/tokens';
import { Slider } from '../../ui/Slider';
import { Figure } from '../../ui/StatTile';
import { Stepper } from '../../ui/Stepper';

const STEPS = { metres: 1, feet: 5 } as const;

interface Props {
  readonly radiusM: number;
  readonly onChange: (radiusM: number) => void;
}

/** Steps through whole numbers of the user's units. */
export function RadiusControl({ radiusM, onChange }: Props): ReactElement {
  const { t, formatLength, formatLengthValue, lengthUnit, units } = useTranslator();
  const step = STEPS[units];
  const snapToStep = (lengthM: number): number => Math.round(convertFromMetres(lengthM, units) / step) * step;
  const control = {
    label: t('setup.radius'),
    value: snapToStep(radiusM),
    range: { min: snapToStep(LIMITS.radiusM.min), max: snapToStep(LIMITS.radiusM.max) },
    step,
    onChange: (value: number) => onChange(clampToRange(convertToMetres(value, units), LIMITS.radiusM)),
  };
  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <Figure variant="display" label={control.label} value={formatLengthValue(radiusM)} unit={lengthUnit} />
        <Stepper {...control} />
      </View>
      <Slider {...control} valueText={formatLength(radiusM)} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: -SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
