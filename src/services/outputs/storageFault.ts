import type { FaultKind } from '../../store/stores';

export function findStorageFault(faults: readonly FaultKind[]): FaultKind | undefined {
  return faults.find((kind) => kind === 'storage' || kind === 'storageFull');
}
