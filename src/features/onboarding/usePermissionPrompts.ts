import { useRef, useState } from 'react';

import { findMissingAccess, hasSystemPrompt, type PhoneStatus, type RemediableProblem } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../../ui/useRunAction';

/** What is still missing, in the order of the prompts. */
function listPermissionProblems(status: PhoneStatus): RemediableProblem[] {
  const problems: (RemediableProblem | null)[] = [
    status.access ? findMissingAccess(status.access) : 'foreground',
    status.notificationPermission === 'granted' ? null : 'notificationsRefused',
    status.powerSaving?.isOptimised ? 'optimised' : null,
    status.motionPermission === 'granted' || status.motionPermission === 'unavailable' ? null : 'motionRefused',
  ];
  return problems.filter((problem) => problem !== null);
}

export interface PermissionPrompts {
  readonly isPromptPending: boolean;
  /**
   * The first call shows each available system prompt once. It calls `onDone` unless a prompt was shown and something is
   * still missing, so that the user sees the result. A later call only calls `onDone`.
   */
  readonly advanceStep: () => void;
}

export function usePermissionPrompts(onDone: () => void): PermissionPrompts {
  const { phoneStatus } = useServices();
  const runAction = useRunAction();
  const [isPromptPending, setPromptPending] = useState(true);
  const isPrompting = useRef(false);

  async function showPrompts(promptedProblems: readonly RemediableProblem[]): Promise<void> {
    const status = await phoneStatus.refreshStatus();
    const problems = listPermissionProblems(status);
    const nextProblem = problems.find(
      (problem) => hasSystemPrompt(status, problem) && !promptedProblems.includes(problem),
    );
    if (nextProblem) {
      await phoneStatus.applyRemedy(nextProblem);
      return showPrompts([...promptedProblems, nextProblem]);
    }
    if (problems.length === 0 || promptedProblems.length === 0) onDone();
  }

  function advanceStep(): void {
    if (!isPromptPending) return onDone();
    if (isPrompting.current) return;
    isPrompting.current = true;
    runAction(showPrompts([]).finally(() => setPromptPending(false)));
  }

  return { isPromptPending, advanceStep };
}
