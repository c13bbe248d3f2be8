import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getEntryTitle } from '../../../lib/log/entryText';
import type { EntryText, LogEntry } from '../../../lib/log/types';
import { useServices } from '../../../store/ServicesContext';
import { FullScreenOverlay } from '../../../ui/FullScreenOverlay';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { PhotoViewer } from '../photos/PhotoViewer';
import { ShareButton } from '../ShareButton';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { EntryContent, type EntryOverlay } from './EntryContent';
import { EntryEditor } from './EntryEditor';
import { TrackReplay } from './TrackReplay';
import { UnsavedBanner } from './UnsavedBanner';
import { useEntryDraft } from './useEntryDraft';
import { useEntryGround } from './useEntryGround';

interface Props {
  readonly entry: LogEntry;
  readonly isInitiallyEditing: boolean;
}

/** A loaded entry, with its editor and its overlays. */
export function EntryView({ entry, isInitiallyEditing }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { log } = useServices();
  const draft = useEntryDraft(entry);
  const [editedField, setEditedField] = useState<keyof EntryText | null>(isInitiallyEditing ? 'placeName' : null);
  const [overlay, setOverlay] = useState<EntryOverlay | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const groundChoice = useEntryGround(entry);
  const [selectedTimeMs, onSelectTime] = useState<number | null>(null);
  const replayPosition = { selectedTimeMs, onSelectTime };

  if (editedField) return <EntryEditor draft={draft} focusedField={editedField} onClose={() => setEditedField(null)} />;
  return (
    <Screen
      title={t('entry.title')}
      onBack={navigation.goBack}
      actions={
        <>
          <ShareButton label={t('log.exportEntry')} onShare={() => log.shareEntry(entry.id)} />
          <IconButton
            icon="pencil-outline"
            label={t('entry.edit')}
            isPlain
            onPress={() => setEditedField('placeName')}
          />
        </>
      }
    >
      <UnsavedBanner draft={draft} />
      <EntryContent
        entry={entry}
        text={draft.text}
        groundChoice={groundChoice}
        replayPosition={replayPosition}
        onEditNotes={() => setEditedField('notes')}
        onOpen={setOverlay}
      />
      {overlay?.name === 'chart' && (
        <FullScreenOverlay title={getEntryTitle({ ...entry, ...draft.text })} onClose={closeOverlay}>
          <TrackReplay entry={entry} position={replayPosition} />
        </FullScreenOverlay>
      )}
      {overlay?.name === 'photo' && (
        <PhotoViewer photos={entry.photos} initialIndex={overlay.index} onClose={closeOverlay} />
      )}
      {overlay?.name === 'addPhoto' && <AddPhotoSheet logEntryId={entry.id} onClose={closeOverlay} />}
      {overlay?.name === 'delete' && <DeleteEntrySheet logEntryId={entry.id} onClose={closeOverlay} />}
    </Screen>
  );
}
