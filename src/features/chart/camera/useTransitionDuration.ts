import { useReducedMotion } from '../../../ui/useReducedMotion';

const TRANSITION_DURATION_MS = 300;

/** Returns the duration of a camera move in milliseconds: 0 if the user has asked for reduced motion. */
export function useTransitionDuration(): number {
  return useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
}
