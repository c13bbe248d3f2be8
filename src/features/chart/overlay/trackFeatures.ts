import { MINUTE_MS } from '../../../lib/time';
import type { DisplayTrack, TrackVertex } from '../../../lib/track/displayTrack';
import { createLine, type ChartFeature } from './features';

/** A line has one opacity, so the track is cut into lines of at most this many edges. */
const OLDER_LINE_EDGE_COUNT = 30;
const RECENT_LINE_EDGE_COUNT = 10;

interface Fade {
  readonly from: number;
  readonly to: number;
  readonly halfLifeMs: number;
}

const OLDER_FADE: Fade = { from: 0.4, to: 0.17, halfLifeMs: 30 * MINUTE_MS };
const RECENT_FADE: Fade = { from: 1, to: OLDER_FADE.from, halfLifeMs: 3 * MINUTE_MS };

/** Consecutive lines share a vertex, except across a gap in the positions. */
function splitIntoLines(vertices: readonly TrackVertex[], maxEdgeCount: number): TrackVertex[][] {
  const lines: TrackVertex[][] = [];
  vertices.forEach((vertex, index) => {
    const previous = vertices[index - 1];
    if (previous?.segmentIndex !== vertex.segmentIndex) return;
    const line = lines.at(-1);
    if (line?.at(-1) === previous && line.length <= maxEdgeCount) line.push(vertex);
    else lines.push([previous, vertex]);
  });
  return lines;
}

function computeOpacity(line: readonly TrackVertex[], endTimeMs: number, { from, to, halfLifeMs }: Fade): number {
  const ageMs = Math.max(0, endTimeMs - line.at(-1)!.timeMs);
  return to + (from - to) * 0.5 ** (ageMs / halfLifeMs);
}

/** Ages count from the end of `older`, so the result does not depend on the recent part. */
export function buildOlderTrackFeatures(older: DisplayTrack['older']): ChartFeature[] {
  return splitIntoLines(older, OLDER_LINE_EDGE_COUNT).map((line) =>
    createLine('olderTrack', line, computeOpacity(line, older.at(-1)!.timeMs, OLDER_FADE)),
  );
}

export function buildRecentTrackFeatures({ older, recent }: DisplayTrack): ChartFeature[] {
  return splitIntoLines([...older.slice(-1), ...recent], RECENT_LINE_EDGE_COUNT).map((line) =>
    createLine('recentTrack', line, computeOpacity(line, recent.at(-1)!.timeMs, RECENT_FADE)),
  );
}
