import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getLastTimeMs } from '../../../lib/log/replay';
import { buildTimeline, type TimelineEvent } from '../../../lib/log/timeline';
import type { LogEntry } from '../../../lib/log/types';
import { DAY_MS } from '../../../lib/time';
import { getToneColors } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeContext';
import { Section } from '../../../ui/Card';
import { LinkButton } from '../../../ui/LinkButton';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useTimeZone } from '../useTimeZone';
import { describeEvent } from './describeEvent';

/** A longer timeline is truncated until the user expands it. */
const MAX_COLLAPSED_COUNT = 12;

export function Timeline({ entry }: { readonly entry: LogEntry }): ReactElement {
  const { t } = useTranslator();
  const [isExpanded, setExpanded] = useState(false);
  const events = useMemo(() => buildTimeline(entry), [entry]);
  const shownEvents = isExpanded ? events : events.slice(0, MAX_COLLAPSED_COUNT);
  const timeZone = useTimeZone(entry);
  // Over more than a day, a time alone is ambiguous.
  const isDayShown = getLastTimeMs(entry) - entry.startedAtMs > DAY_MS;

  return (
    <Section title={t('timeline.title')}>
      {shownEvents.map((event, index) => (
        <EventRow key={index} event={event} isDayShown={isDayShown} timeZone={timeZone} />
      ))}
      {shownEvents.length < events.length && (
        <LinkButton label={t('timeline.showAll')} onPress={() => setExpanded(true)} />
      )}
    </Section>
  );
}

interface RowProps {
  readonly event: TimelineEvent;
  readonly isDayShown: boolean;
  readonly timeZone: string | undefined;
}

function EventRow({ event, isDayShown, timeZone }: RowProps): ReactElement {
  const translator = useTranslator();
  const palette = usePalette();
  const { icon, tone, lines } = describeEvent(event, translator, timeZone);
  const [title = '', ...details] = lines;
  const time = translator.formatDate(event.timeMs, 'time', timeZone);
  return (
    <ListRow
      icon={icon}
      iconColor={tone === 'primary' ? palette.primary : getToneColors(palette, tone).foreground}
      title={title}
      detail={details.join('\n') || undefined}
    >
      <Text variant="caption" isSecondary style={styles.time}>
        {isDayShown ? `${time}\n${translator.formatDate(event.timeMs, 'day', timeZone)}` : time}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { maxWidth: '35%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
