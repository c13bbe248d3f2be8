import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { countProblems } from '../../lib/readiness';
import { usePalette } from '../../theme/ThemeContext';
import { LinkButton } from '../../ui/LinkButton';
import { useReadinessChecks } from './useReadiness';

export function useReadinessSummary(): { readonly text: string; readonly isReady: boolean } | null {
  const { t } = useTranslator();
  const checks = useReadinessChecks();
  if (!checks) return null;
  const count = countProblems(checks);
  return { text: count === 0 ? t('readiness.ready') : t('readiness.problemCount', { count }), isReady: count === 0 };
}

interface Props {
  /** False while the watch is paused, suspended or without a position: it must not say "ready" then. */
  readonly isWatching: boolean;
  readonly onPress: () => void;
}

export function ReadinessSummary({ isWatching, onPress }: Props): ReactElement | null {
  const palette = usePalette();
  const summary = useReadinessSummary();
  if (!summary || (summary.isReady && !isWatching)) return null;
  return (
    <LinkButton
      label={summary.text}
      icon={summary.isReady ? 'check-circle' : 'alert'}
      color={summary.isReady ? palette.success : palette.warning}
      isCompact
      onPress={onPress}
    />
  );
}
