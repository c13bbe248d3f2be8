import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, SectionList, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { groupByMonth } from '../../../lib/log/groupByMonth';
import type { EntrySummary } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { FullScreenOverlay } from '../../../ui/FullScreenOverlay';
import { Message } from '../../../ui/Message';
import { useContentStyle } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { Chart } from '../../chart/Chart';
import { ChartCard } from '../ChartCard';
import { toAnchorage } from '../useAnchorages';
import { EntryCard } from './EntryCard';
import { TotalsRow } from './TotalsRow';

const MAP_ASPECT_RATIO = 2;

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
  const scene = useMemo(() => ({ anchorages: entries.map(toAnchorage) }), [entries]);
  const navigation = useNavigation();
  const [isMapEnlarged, setMapEnlarged] = useState(false);

  return (
    <>
      <KeyboardAvoidingView behavior="padding" aria-hidden={isMapEnlarged} style={styles.fill}>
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
              {searchText === '' && (
                <ChartCard
                  scene={scene}
                  aspectRatio={MAP_ASPECT_RATIO}
                  enlargeLabel={t('log.enlargeMap')}
                  onEnlarge={() => setMapEnlarged(true)}
                />
              )}
            </View>
          }
          ListEmptyComponent={<Message icon="magnify" title={t('log.noMatchTitle')} body={t('log.noMatchBody')} />}
          stickySectionHeadersEnabled={false}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        />
      </KeyboardAvoidingView>
      {isMapEnlarged && (
        <FullScreenOverlay title={t('log.map')} onClose={() => setMapEnlarged(false)}>
          <Chart scene={scene} onPressAnchorage={(logEntryId) => navigation.navigate('LogEntry', { logEntryId })} />
        </FullScreenOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md },
  month: { paddingTop: SPACING.lg + SPACING.xs },
});
