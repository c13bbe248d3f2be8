import { useEffect, useState } from 'react';

import type { Heading } from '../../services/devices';
import { useServices } from '../../store/ServicesContext';

/** A phone without a magnetometer may emit neither a reading nor an error. */
const FIRST_READING_TIMEOUT_MS = 4_000;

export function useHeading(): Heading | 'waiting' | 'absent' {
  const { compass } = useServices().devices;
  const [heading, setHeading] = useState<Heading | 'waiting' | 'absent'>('waiting');

  useEffect(() => {
    const timeout = setTimeout(
      () => setHeading((current) => (current === 'waiting' ? 'absent' : current)),
      FIRST_READING_TIMEOUT_MS,
    );
    const subscription = compass.subscribeToHeading(setHeading).catch((error: unknown) => {
      console.warn('compass unavailable', error);
      setHeading('absent');
      return null;
    });
    return () => {
      clearTimeout(timeout);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [compass]);

  return heading;
}
