import type { ReactElement } from 'react';

import { useFaults } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { LinkButton } from '../../ui/LinkButton';
import { useReadinessSummary } from './useReadiness';

interface Props {
  /** False while the watch is paused, suspended or blind, or the anchor has moved: it must not say "ready" then. */
  readonly isWatching: boolean;
  readonly onPress: () => void;
}

export function ReadinessSummary({ isWatching, onPress }: Props): ReactElement | null {
  const palette = usePalette();
  const summary = useReadinessSummary();
  // A fault has its own banner, which "ready" would contradict.
  const hasFault = useFaults().length > 0;
  if (!summary || (summary.isReady && (!isWatching || hasFault))) return null;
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
