import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TRANSITION_DURATION_MS = 300;

/** Returns the duration of a camera move in milliseconds: 0 if the user has asked for reduced motion. */
export function useTransitionDuration(): number {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, console.error);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced ? 0 : TRANSITION_DURATION_MS;
}
