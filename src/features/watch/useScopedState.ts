import { useState } from 'react';

/** State that resets to null whenever `scopeKey` changes. */
export function useScopedState<Value>(scopeKey: unknown): readonly [Value | null, (value: Value | null) => void] {
  const [stored, setStored] = useState<{ scopeKey: unknown; value: Value | null }>({ scopeKey, value: null });
  const isCurrent = stored.scopeKey === scopeKey;
  if (!isCurrent) setStored({ scopeKey, value: null });
  return [isCurrent ? stored.value : null, (value) => setStored({ scopeKey, value })];
}
