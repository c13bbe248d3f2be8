import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { EntryText, LogEntry } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { Button, ButtonRow } from '../../../ui/Button';
import { ScreenContent } from '../../../ui/Screen';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { PositionButton } from '../../position/PositionButton';
import { describeOutcome } from '../describeOutcome';
import { PhotoGrid } from '../photos/PhotoGrid';
import { EntryFigures } from './EntryFigures';
import { SetupSection } from './SetupSection';
import { Timeline } from './Timeline';
import { TrackReplay } from './TrackReplay';

export type EntryOverlay =
  { readonly name: 'chart' | 'addPhoto' | 'delete' } | { readonly name: 'photo'; readonly index: number };

interface Props {
  readonly entry: LogEntry;
  readonly text: EntryText;
  readonly onEditNotes: () => void;
  readonly onOpen: (overlay: EntryOverlay) => void;
}

export function EntryContent({ entry, text, onEditNotes, onOpen }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const notes = text.notes.trim();
  const manoeuvre = text.manoeuvre.trim();
  const isRunning = entry.endedAtMs === null;

  return (
    <ScreenContent>
      <View style={styles.block}>
        <View style={styles.dateRow}>
          <Text variant="strong" isSecondary>
            {formatDate(entry.startedAtMs, 'date')}
          </Text>
          <StatusPill {...describeOutcome(entry, translator)} isCompact />
        </View>
        <TrackReplay entry={entry} onEnlarge={() => onOpen({ name: 'chart' })} />
        <EntryFigures entry={entry} />
      </View>
      <Timeline entry={entry} />
      {notes !== '' && (
        <TitledBlock title={t('entry.notes')}>
          <Text selectable>{notes}</Text>
        </TitledBlock>
      )}
      {manoeuvre !== '' && (
        <TitledBlock title={t('entry.manoeuvre')}>
          <Text selectable>{manoeuvre}</Text>
        </TitledBlock>
      )}
      {entry.photos.length > 0 && (
        <TitledBlock title={t('photo.title')}>
          <PhotoGrid photos={entry.photos} onOpen={(index) => onOpen({ name: 'photo', index })} />
        </TitledBlock>
      )}
      <ButtonRow>
        {notes === '' && <Button label={t('entry.addNotes')} icon="note-edit-outline" onPress={onEditNotes} />}
        <Button label={t('photo.add')} icon="camera-outline" onPress={() => onOpen({ name: 'addPhoto' })} />
      </ButtonRow>
      <PositionButton label={t('entry.anchorPosition')} position={entry.circle.centre} />
      <SetupSection entry={entry} />
      <View style={styles.block}>
        <Button
          label={t('entry.delete')}
          icon="trash-can-outline"
          variant="danger"
          isDisabled={isRunning}
          onPress={() => onOpen({ name: 'delete' })}
        />
        {isRunning && (
          <Text variant="caption" isSecondary isCentred>
            {t('entry.deleteRunning')}
          </Text>
        )}
      </View>
    </ScreenContent>
  );
}

function TitledBlock({ title, children }: { readonly title: string; readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
