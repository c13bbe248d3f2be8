import { MINUTE_MS } from '../../lib/time';
import { useDeviceModel } from '../../store/hooks';

/** The current time, rounded down to the minute, for the duration of the running watch. */
export function useMinuteClock(): number {
  return useDeviceModel(({ nowMs }) => nowMs - (nowMs % MINUTE_MS));
}
