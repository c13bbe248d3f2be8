import type { Translator } from '../../i18n/translator';
import { getOutcome, type Outcome } from '../../lib/log/outcome';
import type { EntrySummary } from '../../lib/log/types';
import type { Tone } from '../../theme/palettes';

const TONES: Readonly<Record<Outcome['kind'], Tone>> = {
  running: 'success',
  noAlarmsOvernight: 'success',
  noAlarms: 'success',
  drag: 'danger',
  zone: 'danger',
  overdue: 'warning',
  creep: 'danger',
  blind: 'warning',
  battery: 'warning',
  suspended: 'warning',
};

export function describeOutcome(entry: EntrySummary, { t }: Translator): { label: string; tone: Tone } {
  const { kind, count } = getOutcome(entry);
  return { label: t(`outcome.${kind}`, { count }), tone: TONES[kind] };
}
