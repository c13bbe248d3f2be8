import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { HOLDINGS, SEABEDS } from '../../../lib/log/types';
import { Chip, ChipRow } from '../../../ui/Chip';
import { TitledBlock } from './TitledBlock';
import type { GroundChoice } from './useEntryGround';

interface ChoiceProps<Value> {
  readonly title: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value | null;
  readonly getLabel: (value: Value) => string;
  readonly onSelect: (value: Value | null) => void;
}

/** A tap on the selected chip clears the choice. */
function OptionalChoice<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <TitledBlock title={title}>
      <ChipRow label={title} role="radiogroup">
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value === selectedValue ? null : value)}
          />
        ))}
      </ChipRow>
    </TitledBlock>
  );
}

export function GroundChips({ ground, onChange }: GroundChoice): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <OptionalChoice
        title={t('seabed.title')}
        values={SEABEDS}
        selectedValue={ground.seabed}
        getLabel={(seabed) => t(`seabed.${seabed}`)}
        onSelect={(seabed) => onChange({ ...ground, seabed })}
      />
      <OptionalChoice
        title={t('holding.title')}
        values={HOLDINGS}
        selectedValue={ground.holding}
        getLabel={(holding) => t(`holding.${holding}`)}
        onSelect={(holding) => onChange({ ...ground, holding })}
      />
    </>
  );
}
