import type { WatchState } from '../../lib/watch/types';

/** Null while an "Anchor down" mark is pending, because an undo would discard that mark. */
export function getAvailableUndo({ anchoring }: WatchState): WatchState['anchoring']['undo'] {
  return anchoring.pendingDrop ? null : anchoring.undo;
}
