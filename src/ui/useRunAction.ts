import { useCallback } from 'react';

import type { MessageKey } from '../i18n/translator';
import { useTranslator } from '../i18n/TranslatorContext';
import { useToast } from './Toast';

/** Returns a function that lets a user's action finish in the background, and tells the user if it fails. */
export function useRunAction(): (action: Promise<unknown>, failureKey?: MessageKey) => void {
  const { t } = useTranslator();
  const showToast = useToast();
  return useCallback(
    (action, failureKey = 'common.failed') => {
      action.catch((error: unknown) => {
        console.error('action failed', error);
        showToast(t(failureKey));
      });
    },
    [showToast, t],
  );
}
