import type { ReactElement } from 'react';

import { getStatusKey } from '../../i18n/describeWatch';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { StatusPill } from '../../ui/StatusPill';
import { getStatusTone } from './getWatchTone';

export function WatchStatusPill(): ReactElement | null {
  const translator = useTranslator();
  const pill = useWatch((watch) => ({ label: formatStatus(watch, translator), tone: getStatusTone(watch) }));
  return pill && <StatusPill {...pill} />;
}

function formatStatus(watch: WatchState, { t, formatDuration }: Translator): string {
  const tone = getStatusTone(watch);
  if (tone === 'neutral') return t('gps.stale', { age: formatDuration(watch.nowMs - watch.intake.receivedAtMs) });
  const status = t(getStatusKey(watch));
  return tone === 'success' ? `${status} · ${formatDuration(watch.nowMs - watch.startedAtMs)}` : status;
}
