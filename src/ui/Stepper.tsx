import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { clampToRange, type Range } from '../lib/limits';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperProps {
  readonly label: string;
  readonly value: number;
  /** Shown between the buttons. */
  readonly valueText?: string;
  readonly range: Range;
  readonly step: number;
  readonly onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, range, step, onChange }: StepperProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { name: label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(clampToRange(value - step, range))}
      />
      {valueText !== undefined && (
        <Text variant="heading" isCentred aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
      )}
      <IconButton
        icon="plus"
        label={t('common.increase', { name: label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(clampToRange(value + step, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: 44 },
});
