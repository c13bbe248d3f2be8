import type { ReactElement } from 'react';

import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findMissingAccess } from '../../lib/readiness';
import { isFixCurrent } from '../../lib/watch/fix';
import { useDeviceModel } from '../../store/hooks';
import type { DeviceModel } from '../../store/stores';
import type { Tone } from '../../theme/palettes';
import { StatusPill } from '../../ui/StatusPill';

export function GpsPill(): ReactElement {
  const translator = useTranslator();
  return <StatusPill {...useDeviceModel((model) => describeSignal(model, translator))} />;
}

function describeSignal(
  { fix, nowMs, isSignalWeak, status }: DeviceModel,
  { t, formatLength, formatDuration }: Translator,
): { label: string; tone: Tone } {
  const missingAccess = status?.access && findMissingAccess(status.access);
  if (missingAccess === 'serviceOff' || missingAccess === 'foreground') return { label: t('gps.off'), tone: 'danger' };
  if (fix && isFixCurrent(fix.timeMs, nowMs))
    return { label: t('gps.accuracy', { accuracy: formatLength(fix.accuracyM) }), tone: 'success' };
  if (isSignalWeak) return { label: t('gps.weak'), tone: 'warning' };
  if (fix) return { label: t('gps.stale', { age: formatDuration(nowMs - fix.timeMs) }), tone: 'neutral' };
  return { label: t('gps.waiting'), tone: 'warning' };
}
