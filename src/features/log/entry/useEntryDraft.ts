import { useState, useSyncExternalStore } from 'react';

import type { EntryRecord, EntryText } from '../../../lib/log/types';
import { useServices } from '../../../store/ServicesContext';

export interface EntryDraft {
  readonly text: EntryText;
  readonly hasSaveFailed: boolean;
  /** Shows `text` at once and writes it, so that no change waits for a Save button. */
  updateText(text: EntryText): void;
}

/** The text of `entry` as the user last typed it. Later reads of the entry do not replace it. */
export function useEntryDraft({ id, placeName, manoeuvre, notes }: EntryRecord): EntryDraft {
  const { log } = useServices();
  const [text, setText] = useState(log.getUnsavedText(id) ?? { placeName, manoeuvre, notes });
  const hasSaveFailed = useSyncExternalStore(log.subscribeToChanges, () => log.getUnsavedText(id) !== undefined);

  function updateText(nextText: EntryText): void {
    setText(nextText);
    log
      .saveText(id, nextText)
      .catch((error: unknown) => console.error(`saving the text of log entry ${id} failed`, error));
  }

  return { text, hasSaveFailed, updateText };
}
