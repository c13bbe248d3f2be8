import { useState } from 'react';

import type { Circle } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';

const NO_EDITS: Partial<Circle> = {};

interface Reanchoring {
  /** The user's edits of the new circle. Null unless the re-anchoring controls are shown. */
  readonly edits: Partial<Circle> | null;
  readonly setEdits: (edits: Partial<Circle>) => void;
  /** Shows the controls again for a mark whose pause has expired. The old circle stays armed. */
  readonly reopenControls: () => void;
}

/** The edits belong to one mark. They outlast the pause, and a new mark discards them. */
export function useReanchoring(): Reanchoring {
  const isPaused = useWatch((watch) => watch.pause?.reason === 'reanchor');
  const markTimeMs = useWatch((watch) => watch.anchoring.pendingDrop?.timeMs ?? null);
  const [stored, setStored] = useState({ markTimeMs, edits: NO_EDITS, isReopened: false });
  const isReopened = stored.isReopened && markTimeMs !== null;
  const edits = stored.markTimeMs === markTimeMs ? stored.edits : NO_EDITS;
  if (stored.isReopened && markTimeMs === null) setStored({ markTimeMs, edits: NO_EDITS, isReopened: false });

  return {
    edits: isPaused || isReopened ? edits : null,
    setEdits: (newEdits) => setStored({ markTimeMs, edits: newEdits, isReopened }),
    reopenControls: () => setStored({ markTimeMs, edits, isReopened: true }),
  };
}
