import { useMemo } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  countProblems,
  findMissingAccess,
  getReadinessChecks,
  hasSystemPrompt,
  type MissingAccess,
  type ReadinessCheck,
  type RemediableProblem,
} from '../../lib/readiness';
import { useDeviceModel, useSettings } from '../../store/hooks';
import { usePhoneStatusPolling } from './usePhoneStatusPolling';

/** Follows the phone while the caller is mounted. Null until the first reading. */
export function useReadinessChecks(): ReadinessCheck[] | null {
  usePhoneStatusPolling();
  const status = useDeviceModel((model) => model.status);
  const { isVolumeOverridden } = useSettings();
  return useMemo(() => status && getReadinessChecks(status, isVolumeOverridden), [status, isVolumeOverridden]);
}

export function useMissingAccess(): MissingAccess | null {
  return useDeviceModel(({ status }) => (status?.access ? findMissingAccess(status.access) : null));
}

export function useHasSystemPrompt(problem: RemediableProblem): boolean {
  return useDeviceModel(({ status }) => status !== null && hasSystemPrompt(status, problem));
}

export function useReadinessSummary(): { readonly text: string; readonly isReady: boolean } | null {
  const { t } = useTranslator();
  const checks = useReadinessChecks();
  if (!checks) return null;
  const count = countProblems(checks);
  return { text: count === 0 ? t('readiness.ready') : t('readiness.problemCount', { count }), isReady: count === 0 };
}
