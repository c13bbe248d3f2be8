import type { MissingAccess } from '../../lib/readiness';
import { useMissingAccess } from '../readiness/useReadiness';

/** The missing access that prevents a position in the open app. Background permission is requested by Start. */
export function useMissingPositionAccess(): MissingAccess | null {
  const missingAccess = useMissingAccess();
  return missingAccess === 'background' ? null : missingAccess;
}
