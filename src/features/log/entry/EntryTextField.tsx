import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { countCharacters, isTextTooLong, MAX_TEXT_LENGTHS } from '../../../lib/log/entryText';
import type { EntryText } from '../../../lib/log/types';
import { usePalette } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { Text } from '../../../ui/Text';
import { ThemedTextInput } from '../../../ui/ThemedTextInput';
import type { EntryDraft } from './useEntryDraft';

/** The counter is shown at or above this fraction of the maximum length. */
const COUNTER_RATIO = 0.9;

interface Props {
  readonly field: keyof EntryText;
  readonly draft: EntryDraft;
  readonly autoFocus: boolean;
}

/** Refuses a change that exceeds the limit. `maxLength` would silently truncate pasted text. */
export function EntryTextField({ field, draft, autoFocus }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const palette = usePalette();
  const [isRefused, setRefused] = useState(false);
  const label = t(`entry.${field}`);
  const maxLength = MAX_TEXT_LENGTHS[field];
  const length = countCharacters(draft.text[field]);
  const refusal = t('entry.tooLong', { max: formatNumber(maxLength) });
  const isMultiline = field !== 'placeName';

  function changeText(value: string): void {
    const isTooLong = isTextTooLong(field, value);
    setRefused(isTooLong);
    if (isTooLong) AccessibilityInfo.announceForAccessibility(refusal);
    else draft.updateText({ ...draft.text, [field]: value });
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        {length >= COUNTER_RATIO * maxLength && (
          <Text
            variant="caption"
            color={palette.warning}
            style={styles.counter}
          >{`${formatNumber(length)} / ${formatNumber(maxLength)}`}</Text>
        )}
      </View>
      {/* Above the input, where the keyboard cannot cover it. */}
      {isRefused && (
        <Text variant="caption" role="alert" color={palette.danger}>
          {refusal}
        </Text>
      )}
      <ThemedTextInput
        aria-label={label}
        placeholder={t(`entry.${field}Hint`)}
        value={draft.text[field]}
        onChangeText={changeText}
        autoFocus={autoFocus}
        multiline={isMultiline}
        autoCapitalize={isMultiline ? 'sentences' : 'words'}
        autoCorrect={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        style={[isMultiline && styles.multiline, isRefused && { borderColor: palette.danger }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.sm },
  counter: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  // The whole input fits above the keyboard of a small phone; longer text scrolls inside it.
  multiline: { minHeight: 132, maxHeight: 180, textAlignVertical: 'top' },
});
