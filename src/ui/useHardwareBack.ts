import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back gesture calls `onBack` and leaves the route in place. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
