import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { MAX_CHART_NAME_LENGTH } from '../../../lib/savedCharts/savedChart';
import { SPACING } from '../../../theme/tokens';
import { Button, ButtonRow } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { ThemedTextInput } from '../../../ui/ThemedTextInput';
import { useRunAction } from '../../../ui/useRunAction';

interface Props {
  readonly name: string;
  readonly onRename: (name: string) => Promise<void>;
  readonly onClose: () => void;
}

/** Stays open, with its text, if the name cannot be saved. */
export function RenameChartSheet({ name, onRename, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const runAction = useRunAction();
  const [text, setText] = useState(name);
  const newName = text.trim();

  function saveName(): void {
    if (newName !== '') runAction(onRename(newName).then(onClose), 'common.saveFailed');
  }

  return (
    <Sheet
      title={t('savedCharts.renameTitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={t('settings.save')} variant="primary" isDisabled={newName === ''} onPress={saveName} />
        </ButtonRow>
      }
    >
      <View style={styles.field}>
        <Text variant="label">{t('savedCharts.name')}</Text>
        <ThemedTextInput
          aria-label={t('savedCharts.name')}
          value={text}
          maxLength={MAX_CHART_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={saveName}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
