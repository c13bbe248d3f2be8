import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getEntryTitle } from '../../../lib/log/entryText';
import { getChangeAt } from '../../../lib/log/replay';
import type { EntryText, LogEntry } from '../../../lib/log/types';
import { SPACING } from '../../../theme/tokens';
import { Button, ButtonRow } from '../../../ui/Button';
import { ScreenContent } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { PositionButton } from '../../position/PositionButton';
import { PhotoGrid } from '../photos/PhotoGrid';
import { EntryFigures } from './EntryFigures';
import { EntryHeading } from './EntryHeading';
import { GroundChips } from './GroundChips';
import { SetupSection } from './SetupSection';
import { Timeline } from './Timeline';
import { TitledBlock } from './TitledBlock';
import { TrackReplay, type ReplayPosition } from './TrackReplay';
import type { GroundChoice } from './useEntryGround';

export type EntryOverlay =
  { readonly name: 'chart' | 'addPhoto' | 'delete' } | { readonly name: 'photo'; readonly index: number };

interface Props {
  readonly entry: LogEntry;
  readonly text: EntryText;
  readonly groundChoice: GroundChoice;
  readonly replayPosition: ReplayPosition;
  readonly onEditNotes: () => void;
  readonly onOpen: (overlay: EntryOverlay) => void;
}

export function EntryContent({ entry, text, groundChoice, replayPosition, onEditNotes, onOpen }: Props): ReactElement {
  const { t } = useTranslator();
  const notes = text.notes.trim();
  const manoeuvre = text.manoeuvre.trim();
  const isRunning = entry.endedAtMs === null;

  return (
    <ScreenContent>
      <View style={styles.block}>
        <EntryHeading entry={entry} name={getEntryTitle({ ...entry, ...text })} />
        <TrackReplay entry={entry} position={replayPosition} onEnlarge={() => onOpen({ name: 'chart' })} />
        <EntryFigures entry={entry} />
      </View>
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
      <GroundChips {...groundChoice} />
      <Timeline entry={entry} />
      <PositionButton
        label={t(getChangeAt(entry, Infinity).isCentreAnchor ? 'entry.anchorPosition' : 'entry.centrePosition')}
        position={entry.circle.centre}
      />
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

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
});
