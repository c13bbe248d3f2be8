import type { RawFix } from '../../src/lib/watch/fix';
import type { BackgroundFixListener, FixSource } from '../../src/services/devices';
import type { PhoneStore } from './phoneState';

export interface FakeFixSource extends FixSource {
  isUpdatingInBackground(): boolean;
  /** Resolves when the background task has finished. Without location access nothing is delivered. */
  deliverFixes(fixes: readonly RawFix[]): Promise<void>;
  deliverError(error: Error): Promise<void>;
}

export function createFakeFixSource(phone: PhoneStore): FakeFixSource {
  const foregroundListeners = new Set<(fix: RawFix) => void>();
  let backgroundListener: BackgroundFixListener | undefined;
  let isUpdating = false;

  function hasAccess(): boolean {
    const { access } = phone.getState();
    return access.isServiceEnabled && access.foreground === 'granted';
  }

  async function answerPrompt(scope: 'foreground' | 'background'): Promise<void> {
    phone.setState(({ access, promptAnswer }) => ({ access: { ...access, [scope]: promptAnswer } }));
  }

  return {
    getAccess: async () => phone.getState().access,
    requestForegroundAccess: () => answerPrompt('foreground'),
    requestBackgroundAccess: () => answerPrompt('background'),
    setBackgroundListener(listener) {
      backgroundListener = listener;
    },
    async startBackgroundUpdates() {
      if (!hasAccess()) throw new Error('startBackgroundUpdates requires location access');
      isUpdating = true;
    },
    async stopBackgroundUpdates() {
      isUpdating = false;
    },
    async subscribeToFixes(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    isUpdatingInBackground: () => isUpdating,
    async deliverFixes(fixes) {
      if (!hasAccess()) return;
      for (const listener of foregroundListeners) fixes.forEach((fix) => listener(fix));
      if (isUpdating) await backgroundListener?.onFixes(fixes);
    },
    deliverError: async (error) => backgroundListener?.onError(error),
  };
}
