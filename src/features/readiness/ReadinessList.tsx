import { useState, type ReactElement } from 'react';

import type { ReadinessCheck } from '../../lib/readiness';
import { DividedList } from '../../ui/Card';
import { ReadinessRow } from './ReadinessRow';

/** Failed checks come first, where a small screen shows them. One that is remedied keeps its position. */
export function ReadinessList({ checks }: { readonly checks: readonly ReadinessCheck[] }): ReactElement {
  const [leadingIds, setLeadingIds] = useState<readonly ReadinessCheck['id'][]>([]);
  const newlyFailedIds = checks.filter(({ id, problem }) => problem && !leadingIds.includes(id)).map(({ id }) => id);
  if (newlyFailedIds.length > 0) setLeadingIds([...leadingIds, ...newlyFailedIds]);

  const orderedChecks = [
    ...checks.filter(({ id }) => leadingIds.includes(id)),
    ...checks.filter(({ id }) => !leadingIds.includes(id)),
  ];
  return (
    <DividedList>
      {orderedChecks.map((check) => (
        <ReadinessRow key={check.id} check={check} />
      ))}
    </DividedList>
  );
}
