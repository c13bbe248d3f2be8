import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LatLon } from '../../../lib/geo/geodesy';
import type { EntrySummary } from '../../../lib/log/types';
import type { LogService } from '../../../services/log/logService';
import { RADII } from '../../../theme/tokens';
import { TrackThumbnail } from '../../chart/TrackThumbnail';
import { PhotoImage } from '../photos/PhotoImage';
import { useLogQuery } from '../useLogQuery';

const SIZE = 76;
const NO_POINTS: readonly LatLon[] = [];

interface Props {
  readonly entry: EntrySummary;
}

/** The first photo, or the track if there is none or its file is missing. */
export function EntryThumbnail({ entry }: Props): ReactElement {
  const track = <SampledTrack entry={entry} />;
  if (entry.firstPhotoPath === null) return track;
  return <PhotoImage path={entry.firstPhotoPath} fallback={track} style={styles.photo} />;
}

function SampledTrack({ entry: { watchId, circle } }: Props): ReactElement {
  const { data } = useLogQuery(useCallback((log: LogService) => log.readThumbnailTrack(watchId), [watchId]));
  return <TrackThumbnail circle={circle} points={data ?? NO_POINTS} size={SIZE} />;
}

const styles = StyleSheet.create({
  photo: { width: SIZE, height: SIZE, borderRadius: RADII.thumbnail },
});
