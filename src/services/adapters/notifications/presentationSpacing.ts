import { AppState, Platform } from 'react-native';

const MIN_SPACING_MS = 300;

export interface PresentationSpacing {
  /** Call it when the foreground handler receives a notification. */
  recordPresentation(): void;
  /** Resolves when an immediate notification may be posted. */
  waitForSlot(): Promise<void>;
}

/**
 * On iOS, the foreground handler of expo-notifications accesses one dictionary from two threads (`HandlerModule.swift`),
 * so two notifications at once can crash an active app. iOS runs timers whenever it runs JavaScript.
 */
export function createPresentationSpacing(): PresentationSpacing {
  let nextSlotMs = -Infinity;

  return {
    recordPresentation() {
      nextSlotMs = Math.max(nextSlotMs, performance.now() + MIN_SPACING_MS);
    },
    async waitForSlot() {
      if (Platform.OS !== 'ios' || AppState.currentState === 'background') return;
      const nowMs = performance.now();
      const slotMs = Math.max(nowMs, nextSlotMs);
      nextSlotMs = slotMs + MIN_SPACING_MS;
      if (slotMs > nowMs) await new Promise((resolve) => setTimeout(resolve, slotMs - nowMs));
    },
  };
}
