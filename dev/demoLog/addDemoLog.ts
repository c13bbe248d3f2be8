import { Platform } from 'react-native';

import { writeEntryText } from '../../src/lib/db/logRepository';
import type { Services } from '../../src/services/createServices';
import { DEMO_STAYS, type DemoStay } from './demoStays';
import { drawPicture } from './drawPicture';
import { insertEndedWatch } from './insertEndedWatch';
import { simulateStay } from './simulateStay';

function getStartTimeMs({ daysAgo, startHour }: DemoStay, nowMs: number): number {
  const date = new Date(nowMs);
  date.setDate(date.getDate() - daysAgo);
  return date.setHours(0, Math.round(startHour * 60), 0, 0);
}

/** Adds each demo stay that the log does not yet have. */
export async function addDemoLog({ database, devices, log }: Services): Promise<void> {
  const existingIds = new Set((await log.listEntries()).map((entry) => entry.id));
  for (const [index, stay] of DEMO_STAYS.entries()) {
    const id = `demo-${index}`;
    if (existingIds.has(id)) continue;
    await insertEndedWatch(database, simulateStay(stay, id, getStartTimeMs(stay, devices.clock.getTimeMs())));
    // The track is generated at the thinned density.
    await database.run('UPDATE Watch SET thinnedUntil = endedAt WHERE id = ?', [id]);

    const { placeName = '', manoeuvre = '', notes = '', seabed = null, holding = null, skies = [] } = stay;
    // `log.saveText` would publish a change, and so reload the open screen, for every stay.
    await writeEntryText(database, id, { placeName, manoeuvre, notes }, devices.clock.getTimeMs());
    await log.saveGround(id, { seabed, holding });
    // The phone's photo storage copies files, and a drawn picture is a data URI.
    if (Platform.OS === 'web' && skies.length > 0)
      await log.importPhotos({ logEntryId: id, position: null }, await Promise.all(skies.map(drawPicture)));
  }
  log.publishChange();
}
