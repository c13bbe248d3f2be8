import type { ReactElement } from 'react';

import { describePositionAge, getStatusAlarm, getStatusKey } from '../../i18n/describeWatch';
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

function formatStatus(watch: WatchState, translator: Translator): string {
  const { t, formatCountdown, formatDuration } = translator;
  const tone = getStatusTone(watch);
  const ageText = describePositionAge(watch, translator);
  if (tone === 'neutral' && ageText !== null) return ageText;
  const status = t(getStatusKey(watch));
  if (tone === 'success') return `${status} · ${formatDuration(watch.nowMs - watch.startedAtMs)}`;

  const kind = getStatusAlarm(watch)?.kind;
  const untilMs = kind && watch.silencedUntilMs[kind];
  return untilMs === undefined
    ? status
    : t('status.silenced', { status, time: formatCountdown(untilMs - watch.nowMs) });
}
