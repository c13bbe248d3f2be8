import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LatLon } from '../../../lib/geo/geodesy';
import type { EntrySummary } from '../../../lib/log/types';
import { RADII } from '../../../theme/tokens';
import { TrackThumbnail } from '../../chart/TrackThumbnail';
import { useThumbnailQuery } from '../logQueries';
import { PhotoImage } from '../photos/PhotoImage';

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

function SampledTrack({ entry }: Props): ReactElement {
  const { data } = useThumbnailQuery(entry);
  return <TrackThumbnail circle={entry.circle} points={data ?? NO_POINTS} size={SIZE} />;
}

const styles = StyleSheet.create({
  photo: { width: SIZE, height: SIZE, borderRadius: RADII.thumbnail },
});
