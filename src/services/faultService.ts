import type { FaultKind, Stores } from '../store/stores';

export interface FaultService {
  /** Logs `error` and shows a banner until the user dismisses it. */
  reportFault(kind: FaultKind, error: unknown): void;
  /** Runs `work` and reports its failure, so that one failing output never blocks another. Resolves to its success. */
  runAndReportFault(kind: FaultKind, work: () => Promise<unknown>): Promise<boolean>;
  dismissFault(kind: FaultKind): void;
}

export function createFaultService(store: Stores['fault']): FaultService {
  function reportFault(kind: FaultKind, error: unknown): void {
    console.error(`${kind} fault`, error);
    const { faults } = store.getState();
    if (!faults.includes(kind)) store.setState({ faults: [...faults, kind] });
  }

  return {
    reportFault,
    async runAndReportFault(kind, work) {
      try {
        await work();
        return true;
      } catch (error) {
        reportFault(kind, error);
        return false;
      }
    },
    dismissFault: (kind) => store.setState(({ faults }) => ({ faults: faults.filter((fault) => fault !== kind) })),
  };
}
