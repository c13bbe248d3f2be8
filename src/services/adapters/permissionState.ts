import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../devices';

export function toPermissionState({ status, granted, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted') return 'granted';
  // Android reports `granted` with a denied `status` if notifications are switched off. No prompt changes that.
  return canAskAgain && !granted ? 'askable' : 'blocked';
}
