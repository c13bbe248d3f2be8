import type { ReactElement } from 'react';

import type { Circle } from '../../lib/watch/types';
import type { ChartFrameProps } from '../layout/ChartLayout';
import { useReanchorDraft } from '../reanchor/useReanchorDraft';
import { useReplayOverrides } from './useReplayOverrides';
import { WatchChart } from './WatchChart';

interface Props extends ChartFrameProps {
  readonly replayTimeMs: number | null;
  /** The user's edits of the new circle. Null unless the user is re-anchoring. */
  readonly reanchorEdits: Partial<Circle> | null;
  readonly onEditReanchor: (edits: Partial<Circle>) => void;
}

/** The chart of Watch Active. It is one component in every mode, so that the native map stays mounted. */
export function ActiveChart({ replayTimeMs, reanchorEdits, onEditReanchor, ...frame }: Props): ReactElement {
  const replayOverrides = useReplayOverrides(replayTimeMs);
  const draft = useReanchorDraft(reanchorEdits);
  return (
    <WatchChart
      {...frame}
      overrides={draft?.sceneOverrides ?? replayOverrides}
      onMoveCentre={draft ? (centre) => onEditReanchor({ ...reanchorEdits, centre }) : undefined}
    />
  );
}
