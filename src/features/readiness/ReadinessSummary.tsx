import type { ReactElement } from 'react';

import { usePalette } from '../../theme/ThemeContext';
import { LinkButton } from '../../ui/LinkButton';
import { useReadinessSummary } from './useReadiness';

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
