import { writeEntryText } from '../../lib/db/logRepository';
import { isTextTooLong, MAX_TEXT_LENGTHS } from '../../lib/log/entryText';
import type { EntryText } from '../../lib/log/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** Keeps a text in memory until it is written, so that a full disk loses nothing while the process lives. */
export interface EntryTextWriter {
  saveText(logEntryId: string, text: EntryText): Promise<void>;
  /** The latest text whose write failed, until a later write succeeds. */
  getUnsavedText(logEntryId: string): EntryText | undefined;
  retryUnsavedTexts(): Promise<void>;
}

/** Calls `onStatusChange` when a write fails, and when the next one succeeds. */
export function createEntryTextWriter(
  { database, devices }: ServiceDependencies,
  onStatusChange: () => void,
): EntryTextWriter {
  const unsavedTexts = new Map<string, EntryText>();

  async function saveText(logEntryId: string, text: EntryText): Promise<void> {
    for (const field of Object.keys(MAX_TEXT_LENGTHS) as (keyof EntryText)[]) {
      if (isTextTooLong(field, text[field])) {
        throw new RangeError(`${field} is longer than ${MAX_TEXT_LENGTHS[field]} characters`);
      }
    }
    // A retry that starts during this write must not bring back the older text.
    if (unsavedTexts.has(logEntryId)) unsavedTexts.set(logEntryId, text);
    try {
      await writeEntryText(database, logEntryId, text, devices.clock.getTimeMs());
    } catch (error) {
      const isFirstFailure = !unsavedTexts.has(logEntryId);
      unsavedTexts.set(logEntryId, text);
      if (isFirstFailure) onStatusChange();
      throw error;
    }
    if (unsavedTexts.delete(logEntryId)) onStatusChange();
  }

  return {
    saveText,
    getUnsavedText: (logEntryId) => unsavedTexts.get(logEntryId),
    async retryUnsavedTexts() {
      for (const [logEntryId, text] of unsavedTexts) await saveText(logEntryId, text);
    },
  };
}
