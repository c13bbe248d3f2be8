import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Button, ButtonRow } from '../../ui/Button';
import { FieldError, NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { BOAT_FIELDS, type BoatFieldName } from './boatFields';
import { useBoatForm } from './useBoatForm';

interface Props {
  readonly fieldNames: readonly BoatFieldName[];
  readonly onClose: () => void;
}

export function BoatSheet({ fieldNames, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { inputs, saveFields } = useBoatForm();

  function saveAndClose(): void {
    if (saveFields(fieldNames)) onClose();
  }

  return (
    <Sheet
      title={t('onboarding.boatTitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={t('settings.save')} variant="primary" onPress={saveAndClose} />
        </ButtonRow>
      }
    >
      {fieldNames.map((name) => (
        <View key={name} style={styles.field}>
          <NumberField input={inputs[name]} />
          <FieldError input={inputs[name]} />
          <Text variant="caption" isSecondary>
            {t(BOAT_FIELDS[name].hintKey)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
