import { readEntryRecord, readSummaries } from '../../lib/db/logRepository';
import { buildDocument, GPX_FILE_TYPE } from '../../lib/gpx/gpxElements';
import { createGpxFileName } from '../../lib/gpx/gpxFileName';
import { getEntryName } from '../../lib/log/entryText';
import type { ServiceDependencies } from '../serviceDependencies';
import { writeGpx } from './writeGpx';

export interface GpxExport {
  shareEntry(logEntryId: string): Promise<void>;
  /** Shares every entry in one file, oldest first. */
  shareLog(): Promise<void>;
}

export function createGpxExport({ devices, database, settings }: ServiceDependencies): GpxExport {
  function shareGpx(name: string, fileTimeMs: number, logEntryIds: readonly string[]): Promise<void> {
    const translator = settings.getTranslator();
    const document = buildDocument(name, devices.clock.getTimeMs());
    return devices.fileSharer.shareFile({
      ...GPX_FILE_TYPE,
      name: createGpxFileName(name, fileTimeMs),
      writeContent: (appendText) => writeGpx({ database, translator, appendText }, document, logEntryIds),
    });
  }

  return {
    async shareEntry(logEntryId) {
      const entry = await readEntryRecord(database, logEntryId);
      if (!entry) throw new Error(`log entry ${logEntryId} does not exist`);
      await shareGpx(getEntryName(entry), entry.startedAtMs, [logEntryId]);
    },
    async shareLog() {
      const logEntryIds = (await readSummaries(database, '')).map((entry) => entry.id).reverse();
      await shareGpx(settings.getTranslator().t('log.title'), devices.clock.getTimeMs(), logEntryIds);
    },
  };
}
