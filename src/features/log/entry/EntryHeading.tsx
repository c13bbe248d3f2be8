import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { EntrySummary } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { describeOutcome } from '../describeOutcome';
import { useTimeZone } from '../useTimeZone';

interface Props {
  readonly entry: EntrySummary;
  readonly name: string;
}

/** Shows `name` in full; the screen's header would truncate it. */
export function EntryHeading({ entry, name }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const timeZone = useTimeZone(entry);
  const isPhoneTime = formatDate(entry.startedAtMs, 'time', timeZone) === formatDate(entry.startedAtMs, 'time');

  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" selectable>
        {name}
      </Text>
      <View style={styles.dateRow}>
        <Text variant="strong" isSecondary>
          {formatDate(entry.startedAtMs, 'date', timeZone)}
        </Text>
        <StatusPill {...describeOutcome(entry, translator)} isCompact />
      </View>
      {!isPhoneTime && (
        <Text variant="caption" isSecondary>
          {t('entry.localTime')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
