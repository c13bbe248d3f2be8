import type { FaultKind } from '../store/stores';
import type { MessageKey } from './translator';

/** A storage fault puts more at risk while a watch runs, and its message must not claim a watch when none does. */
export function getFaultKey(kind: FaultKind, isWatchRunning: boolean): MessageKey {
  const isStorageFault = kind === 'storage' || kind === 'storageFull';
  return isStorageFault && isWatchRunning ? `fault.${kind}Watching` : `fault.${kind}`;
}
