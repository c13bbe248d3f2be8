import { DAY_MS } from '../lib/time';
import { toDeviceTimeMs } from '../lib/watch/clock';
import type { WatchState } from '../lib/watch/types';
import type { Translator } from './translator';

/** The time of day on the phone's clock. The date precedes a time that is more than a day old. */
export function formatWatchTime(watch: WatchState, watchTimeMs: number, { formatDate }: Translator): string {
  const deviceTimeMs = toDeviceTimeMs(watch, watchTimeMs);
  const time = formatDate(deviceTimeMs, 'time');
  return watch.nowMs - watchTimeMs < DAY_MS ? time : `${formatDate(deviceTimeMs, 'day')} ${time}`;
}
