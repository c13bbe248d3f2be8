import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';

import type { Compass, Heading } from '../devices';

/** Not every negative value is unknown: Android adds a westerly declination without wrapping the sum. */
const UNKNOWN_TRUE_HEADING = -1;
/** On the library's scale from 0 (none) to 3 (high). */
const MIN_CALIBRATED_ACCURACY = 2;

function toHeading({ trueHeading, magHeading, accuracy }: LocationHeadingObject): Heading {
  return {
    trueDeg: trueHeading === UNKNOWN_TRUE_HEADING ? null : (trueHeading + 360) % 360,
    magneticDeg: magHeading,
    isCalibrated: accuracy >= MIN_CALIBRATED_ACCURACY,
  };
}

/** Android supports one heading subscription at a time. */
export function createCompass(): Compass {
  return {
    async subscribeToHeading(listener) {
      const subscription = await watchHeadingAsync(
        (heading) => listener(toHeading(heading)),
        (reason) => console.warn(`Heading updates ended: ${reason}`),
      );
      return () => subscription.remove();
    },
  };
}
