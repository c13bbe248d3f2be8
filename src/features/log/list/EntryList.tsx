import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView, SectionList, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { groupByMonth } from '../../../lib/log/groupByMonth';
import type { EntrySummary } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { Message } from '../../../ui/Message';
import { useContentStyle } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { EntryCard } from './EntryCard';
import { TotalsRow } from './TotalsRow';

interface Props {
  /** The entries that match `searchText`. */
  readonly entries: readonly EntrySummary[];
  readonly searchText: string;
  readonly onSearch: (searchText: string) => void;
}

export function EntryList({ entries, searchText, onSearch }: Props): ReactElement {
  const { t, formatDate } = useTranslator();
  const contentStyle = useContentStyle();
  const sections = useMemo(() => groupByMonth(entries), [entries]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        renderSectionHeader={({ section }) => (
          <Text variant="label" role="heading" style={styles.month}>
            {formatDate(section.timeMs, 'month')}
          </Text>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <TotalsRow entries={entries} />
            <SearchField
              label={t('log.search')}
              clearLabel={t('log.clearSearch')}
              value={searchText}
              onChange={onSearch}
            />
          </View>
        }
        ListEmptyComponent={<Message icon="magnify" title={t('log.noMatchTitle')} body={t('log.noMatchBody')} />}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md },
  month: { paddingTop: SPACING.lg + SPACING.xs },
});
