import { readTrack } from '../../lib/db/trackQueries';
import { createDisplayTrack } from '../../lib/track/displayTrack';
import type { ServiceDependencies } from '../serviceDependencies';

/** Reads the bulk of the track outside the watch queue, so that a week of points never delays an alarm. */
export async function loadLiveTrack(
  { database, stores }: ServiceDependencies,
  runQueued: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const { watch, track } = stores.watch.getState();
  if (!watch || track) return;
  const points = await readTrack(database, watch.id, watch.startedAtMs);

  await runQueued(async () => {
    if (stores.watch.getState().watch?.id !== watch.id) return;
    const newPoints = await readTrack(database, watch.id, (points.at(-1)?.timeMs ?? watch.startedAtMs) + 1);
    stores.watch.setState({ track: createDisplayTrack(points.concat(newPoints)) });
  });
}
