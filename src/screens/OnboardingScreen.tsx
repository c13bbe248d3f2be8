import { useState, type ReactElement } from 'react';

import { ONBOARDING_STEPS } from '../features/onboarding/steps';
import { useUpdateSettings } from '../features/settings/useUpdateSettings';

export function OnboardingScreen(): ReactElement | null {
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = ONBOARDING_STEPS[stepIndex];
  const stepCount = ONBOARDING_STEPS.length;

  function advanceStep(): void {
    if (stepIndex + 1 < stepCount) setStepIndex(stepIndex + 1);
    else updateSettings({ isOnboarded: true });
  }

  if (!Step) return null;
  return (
    <Step stepIndex={stepIndex} stepCount={stepCount} onNext={advanceStep} onBack={() => setStepIndex(stepIndex - 1)} />
  );
}
