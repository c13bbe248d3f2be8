import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RemediableProblem } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { LinkButton } from '../../ui/LinkButton';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useRunAction } from '../../ui/useRunAction';
import { useHasSystemPrompt } from './useReadiness';

interface Props {
  readonly problem: RemediableProblem;
  /** Distinguishes the links of a list for a screen reader. */
  readonly rowTitle: string;
}

export function RemedyLink({ problem, rowTitle }: Props): ReactElement {
  const { t } = useTranslator();
  const { phoneStatus } = useServices();
  const runAction = useRunAction();
  const isLargeText = useIsLargeText();
  // The App Store requires a neutral label on a button that leads to a permission prompt. `optimised` is Android's.
  const label = t(useHasSystemPrompt(problem) && problem !== 'optimised' ? 'common.continue' : 'readiness.fix');
  return (
    <LinkButton
      label={label}
      accessibilityLabel={`${label}: ${rowTitle}`}
      alignment={isLargeText ? 'flex-start' : 'flex-end'}
      onPress={() => runAction(phoneStatus.applyRemedy(problem))}
    />
  );
}
