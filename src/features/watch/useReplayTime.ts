import { useEffect, useState } from 'react';

const REPLAY_TIMEOUT_MS = 15_000;

/** The past time that the chart shows, or null for the present. It resets by itself, so that no old position stays. */
export function useReplayTime(): readonly [number | null, (timeMs: number | null) => void] {
  const [replayTimeMs, setReplayTimeMs] = useState<number | null>(null);
  useEffect(() => {
    if (replayTimeMs === null) return;
    const timeout = setTimeout(() => setReplayTimeMs(null), REPLAY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [replayTimeMs]);
  return [replayTimeMs, setReplayTimeMs];
}
