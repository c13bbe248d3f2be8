import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { EntryText } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { LinkButton } from '../../../ui/LinkButton';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useHardwareBack } from '../../../ui/useHardwareBack';
import { EntryTextField } from './EntryTextField';
import { UnsavedBanner } from './UnsavedBanner';
import type { EntryDraft } from './useEntryDraft';

const FIELDS: readonly (keyof EntryText)[] = ['placeName', 'notes', 'manoeuvre'];

interface Props {
  readonly draft: EntryDraft;
  readonly focusedField: keyof EntryText;
  readonly onClose: () => void;
}

export function EntryEditor({ draft, focusedField, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  useHardwareBack(onClose);
  return (
    <Screen
      title={t('entry.edit')}
      onBack={onClose}
      actions={
        <View style={styles.done}>
          <LinkButton label={t('common.done')} onPress={onClose} />
        </View>
      }
    >
      <UnsavedBanner draft={draft} />
      <ScreenContent>
        {FIELDS.map((field) => (
          <EntryTextField key={field} field={field} draft={draft} autoFocus={field === focusedField} />
        ))}
        {!draft.hasSaveFailed && (
          <Text variant="caption" isSecondary>
            {t('entry.autosave')}
          </Text>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { marginHorizontal: SPACING.sm },
});
