import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsRouteFocused } from './ModalLayer';

/** While the component is mounted and its route focused, Android's back gesture calls `onBack` and leaves the route in place. */
export function useHardwareBack(onBack: () => void): void {
  const isRouteFocused = useIsRouteFocused();
  const handleBack = useEffectEvent(() => {
    if (isRouteFocused) onBack();
    return isRouteFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
