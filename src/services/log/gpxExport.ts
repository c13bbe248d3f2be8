import { readEntryRecord, readSummaries } from '../../lib/db/logRepository';
import { buildDocument, GPX_FILE_TYPE } from '../../lib/gpx/gpxElements';
import { createGpxFileName } from '../../lib/gpx/gpxFileName';
import { getEntryName } from '../../lib/log/entryText';
import { findTimeZone } from '../../lib/log/timeZone';
import type { ServiceDependencies } from '../serviceDependencies';
import { writeGpx } from './writeGpx';

export interface GpxExport {
  shareEntry(logEntryId: string): Promise<void>;
  /** Shares every entry in one file, oldest first. */
  shareLog(): Promise<void>;
}

export function createGpxExport({ devices, database, settings }: ServiceDependencies): GpxExport {
  function shareGpx(name: string, fileName: string, logEntryIds: readonly string[]): Promise<void> {
    const translator = settings.getTranslator();
    const document = buildDocument(name, devices.clock.getTimeMs());
    return devices.fileSharer.shareFile({
      ...GPX_FILE_TYPE,
      name: fileName,
      writeContent: (appendText) => writeGpx({ database, translator, appendText }, document, logEntryIds),
    });
  }

  return {
    async shareEntry(logEntryId) {
      const entry = await readEntryRecord(database, logEntryId);
      if (!entry) throw new Error(`log entry ${logEntryId} does not exist`);
      const name = getEntryName(entry);
      await shareGpx(name, createGpxFileName(name, entry.startedAtMs, findTimeZone(entry.startPosition)), [logEntryId]);
    },
    async shareLog() {
      const logEntryIds = (await readSummaries(database, '')).map((entry) => entry.id).reverse();
      const name = settings.getTranslator().t('log.title');
      await shareGpx(name, createGpxFileName(name, devices.clock.getTimeMs()), logEntryIds);
    },
  };
}
