import { StorageError } from '../lib/db/storageError';
import type { FaultKind, Stores } from '../store/stores';

export interface FaultService {
  /** Logs `error` and shows a banner. A failure of SQLite is a storage fault, whatever `kind` says. */
  reportFault(kind: FaultKind, error: unknown): void;
  /** Runs `work` and reports its failure, so that one failing output never blocks another. Resolves to its success. */
  runAndReportFault(kind: FaultKind, work: () => Promise<unknown>): Promise<boolean>;
  /** Call it when the user closes the banner, or when the fault no longer holds. */
  dismissFault(kind: FaultKind): void;
  listFaults(): readonly FaultKind[];
}

function classifyFault(kind: FaultKind, error: unknown): FaultKind {
  if (!(error instanceof StorageError)) return kind;
  return error.isDiskFull ? 'storageFull' : 'storage';
}

export function createFaultService(store: Stores['fault']): FaultService {
  let faults: readonly FaultKind[] = [];

  function reportFault(reportedKind: FaultKind, error: unknown): void {
    const kind = classifyFault(reportedKind, error);
    console.error(`${kind} fault`, error);
    if (faults.includes(kind)) return;
    faults = [...faults, kind];
    store.setState({ faults });
  }

  return {
    reportFault,
    listFaults: () => faults,
    async runAndReportFault(kind, work) {
      try {
        await work();
        return true;
      } catch (error) {
        reportFault(kind, error);
        return false;
      }
    },
    dismissFault(kind) {
      if (!faults.includes(kind)) return;
      faults = faults.filter((fault) => fault !== kind);
      store.setState({ faults });
    },
  };
}
