import { useMemo } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  countProblems,
  findMissingAccess,
  getReadinessChecks,
  type MissingAccess,
  type ReadinessCheck,
} from '../../lib/readiness';
import { useDeviceModel, useSettings } from '../../store/hooks';

/** Null until the phone has been asked. */
export function useReadinessChecks(): ReadinessCheck[] | null {
  const status = useDeviceModel((model) => model.status);
  const { isVolumeOverridden } = useSettings();
  return useMemo(() => status && getReadinessChecks(status, isVolumeOverridden), [status, isVolumeOverridden]);
}

export function useMissingAccess(): MissingAccess | null {
  return useDeviceModel(({ status }) => (status?.access ? findMissingAccess(status.access) : null));
}

export function useReadinessSummary(): { readonly text: string; readonly isReady: boolean } | null {
  const { t } = useTranslator();
  const checks = useReadinessChecks();
  if (!checks) return null;
  const count = countProblems(checks);
  return { text: count === 0 ? t('readiness.ready') : t('readiness.problemCount', { count }), isReady: count === 0 };
}
