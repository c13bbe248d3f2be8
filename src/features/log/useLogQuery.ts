import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LogService } from '../../services/log/logService';
import { useServices } from '../../store/ServicesContext';
import { useWatch } from '../../store/hooks';

export interface LogQuery<Data> {
  /** Undefined until the first read succeeds. It stays while a later read runs or fails. */
  readonly data: Data | undefined;
  readonly hasFailed: boolean;
  retry(): void;
}

/** Reads again when `read` changes, the screen regains focus, the log changes, or a watch starts or ends. */
export function useLogQuery<Data>(read: (log: LogService) => Promise<Data>): LogQuery<Data> {
  const { log } = useServices();
  const isFocused = useIsFocused();
  const revision = useStore(log.store, (model) => model.revision);
  const runningWatchId = useWatch((watch) => watch.id);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Omit<LogQuery<Data>, 'retry'>>({ data: undefined, hasFailed: false });

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    read(log).then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      (error: unknown) => {
        console.error('reading the log failed', error);
        if (isCurrent) setResult(({ data }) => ({ data, hasFailed: true }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [read, log, isFocused, revision, runningWatchId, retryCount]);

  return { ...result, retry: () => setRetryCount(retryCount + 1) };
}
