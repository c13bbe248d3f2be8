import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { TAP_GUARD_DURATION_MS } from '../theme/tokens';
import { useIsCovered } from './ModalLayer';

/** Two touches within this distance, in points, come from a finger that did not move to another control. */
const MAX_DOUBLE_TAP_DISTANCE = 24;

type TouchPoint = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** One period in which a control is visible and has one meaning. Compared by identity. */
interface Appearance {
  readonly startedAtMs: number;
}

/** Shared by all controls, because the two taps of a double tap can land on different routes. */
let lastTap: { readonly touch: TouchPoint; readonly appearance: Appearance } | null = null;

/** Detects a control that a layout change moved under the finger, and a tap that a busy thread delivered late. */
function isSecondTapOnOtherControl(touch: TouchPoint, appearance: Appearance): boolean {
  if (!lastTap || lastTap.appearance === appearance) return false;
  const distance = Math.hypot(touch.pageX - lastTap.touch.pageX, touch.pageY - lastTap.touch.pageY);
  return distance <= MAX_DOUBLE_TAP_DISTANCE && touch.timestamp - lastTap.touch.timestamp < TAP_GUARD_DURATION_MS;
}

interface TapGuard {
  /** For `onPressIn`. A screen reader's activation has no touch. */
  readonly recordTouch: (event: GestureResponderEvent) => void;
  /** Returns false if the tap has to be ignored. */
  readonly acceptTap: () => boolean;
}

/**
 * Rejects taps for `TAP_GUARD_DURATION_MS` after the control mounts, is uncovered or enabled, or `actionKey` changes.
 * Repeated taps on a control that stays as it is, such as a stepper, are all accepted.
 */
export function useTapGuard(actionKey?: string, isDisabled = false): TapGuard {
  const isCovered = useIsCovered();
  const appearanceRef = useRef<Appearance | null>(null);
  const touchRef = useRef<TouchPoint | null>(null);

  useLayoutEffect(() => {
    appearanceRef.current = isCovered ? null : { startedAtMs: performance.now() };
  }, [actionKey, isDisabled, isCovered]);

  return {
    recordTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
      touchRef.current = { pageX, pageY, timestamp };
    },
    acceptTap() {
      const appearance = appearanceRef.current;
      const touch = touchRef.current;
      touchRef.current = null;
      if (!appearance || performance.now() - appearance.startedAtMs < TAP_GUARD_DURATION_MS) return false;
      if (touch && isSecondTapOnOtherControl(touch, appearance)) return false;
      lastTap = touch && { touch, appearance };
      return true;
    },
  };
}

/**
 * True until `TAP_GUARD_DURATION_MS` after the caller mounts or is uncovered. It serves a native control, which reacts to
 * a touch before JavaScript could reject it.
 */
export function useIsTouchBlocked(): boolean {
  const isCovered = useIsCovered();
  const [isBlocked, setBlocked] = useState(true);
  useEffect(() => {
    if (isCovered) return;
    const timeout = setTimeout(() => setBlocked(false), TAP_GUARD_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      setBlocked(true);
    };
  }, [isCovered]);
  return isBlocked;
}
