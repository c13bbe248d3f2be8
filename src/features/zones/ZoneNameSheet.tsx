import { useState, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { countCharacters } from '../../lib/log/entryText';
import { MAX_ZONE_NAME_LENGTH } from '../../lib/zones/zoneValidation';
import { usePalette } from '../../theme/ThemeContext';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ThemedTextInput } from '../../ui/ThemedTextInput';
import { useAnnouncement } from '../../ui/useAnnouncement';

const SUGGESTED_NAMES = ['rocks', 'shallows', 'shore', 'neighbour'] as const;

interface Props {
  readonly initialName: string;
  /** Every way of closing the sheet keeps the name, so no typed text is lost. */
  readonly onClose: (name: string) => void;
}

export function ZoneNameSheet({ initialName, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const [text, setText] = useState(initialName);
  const name = text.trim().replace(/\s+/g, ' ');
  const error =
    countCharacters(name) > MAX_ZONE_NAME_LENGTH ? t('zones.nameTooLong', { max: MAX_ZONE_NAME_LENGTH }) : null;
  useAnnouncement(error);

  function submitName(): void {
    if (error === null) onClose(name);
  }

  return (
    <Sheet
      title={t('zones.nameTitle')}
      onClose={submitName}
      footer={<Button label={t('common.done')} variant="primary" isDisabled={error !== null} onPress={submitName} />}
    >
      {error !== null && (
        <Text variant="caption" color={palette.danger}>
          {error}
        </Text>
      )}
      <ThemedTextInput
        aria-label={t('zones.nameLabel')}
        placeholder={t('zones.nameLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        returnKeyType="done"
        style={error !== null && { borderColor: palette.danger }}
      />
      <ChipRow label={t('zones.suggestedNames')}>
        {SUGGESTED_NAMES.map((key) => (
          <Chip key={key} label={t(`zones.names.${key}`)} onPress={() => onClose(t(`zones.names.${key}`))} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
