import { bisectCenter } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { listRadiusStepsM } from '../../lib/setup/radiusSteps';
import { SPACING } from '../../theme/tokens';
import { Slider } from '../../ui/Slider';
import { Figure } from '../../ui/StatTile';
import { Stepper } from '../../ui/Stepper';

interface Props {
  readonly radiusM: number;
  readonly onChange: (radiusM: number) => void;
}

/** The slider and the stepper select an index into the radius steps. */
export function RadiusControl({ radiusM, onChange }: Props): ReactElement {
  const { t, formatLength, formatLengthValue, lengthUnit, units } = useTranslator();
  const stepsM = listRadiusStepsM(units);
  const control = {
    label: t('setup.radius'),
    value: bisectCenter(stepsM, radiusM),
    range: { min: 0, max: stepsM.length - 1 },
    step: 1,
    onChange: (index: number) => onChange(stepsM[Math.round(index)] ?? radiusM),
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
