import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { Button } from './Button';
import { DividedList } from './Card';
import { ChoiceRow } from './ListRow';
import type { Choice } from './SegmentedControl';
import { Sheet } from './Sheet';

interface Props<Value> {
  readonly title: string;
  readonly body?: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly onClose: () => void;
  /** Shown below the choices. */
  readonly children?: ReactNode;
}

/** A choice applies at once, and the sheet stays open to show its effect. */
export function ChoiceSheet<Value extends string>({
  choices,
  value,
  onChange,
  children,
  ...sheetProps
}: Props<Value>): ReactElement {
  const { t } = useTranslator();
  return (
    <Sheet {...sheetProps} footer={<Button label={t('common.done')} variant="primary" onPress={sheetProps.onClose} />}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <DividedList>
          {choices.map((choice) => (
            <ChoiceRow
              key={choice.value}
              title={choice.label}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </DividedList>
      </View>
      {children}
    </Sheet>
  );
}
