import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getEntryTitle } from '../../../lib/log/entryText';
import { getDurationMs } from '../../../lib/log/totals';
import type { EntrySummary } from '../../../lib/log/types';
import { usePalette } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { describeOutcome } from '../describeOutcome';
import { useMinuteClock } from '../useMinuteClock';
import { useTimeZone } from '../useTimeZone';
import { EntryThumbnail } from './EntryThumbnail';

export const EntryCard = memo(function EntryCard({ entry }: { readonly entry: EntrySummary }): ReactElement {
  const translator = useTranslator();
  const palette = usePalette();
  const navigation = useNavigation();
  const name = getEntryTitle(entry);
  const date = translator.formatDate(entry.startedAtMs, 'day', useTimeZone(entry));
  const duration = translator.formatDuration(getDurationMs(entry, useMinuteClock()));
  const outcome = describeOutcome(entry, translator);

  return (
    <Touchable
      aria-label={[name, date, duration, outcome.label].join(', ')}
      onPress={() => navigation.navigate('LogEntry', { logEntryId: entry.id })}
      style={styles.button}
    >
      <Card style={[styles.card, entry.endedAtMs === null && { borderColor: palette.success, borderWidth: 2 }]}>
        <EntryThumbnail entry={entry} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" isSecondary>{`${date} · ${duration}`}</Text>
          <StatusPill {...outcome} isCompact />
        </View>
        <Icon name="chevron-right" color={palette.secondaryText} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, paddingRight: SPACING.sm },
  text: { flex: 1, gap: 3, marginLeft: SPACING.md },
});
