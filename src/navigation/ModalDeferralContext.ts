import { createContext, useContext, useEffect } from 'react';

export const ModalDeferralContext = createContext<(isDeferred: boolean) => void>(() => undefined);

/**
 * While `isDeferred`, offers and warnings wait; a sounding alarm never does. On iOS a modal route dismisses the system's
 * camera or picker, and the photo is lost.
 */
export function useDeferModals(isDeferred: boolean): void {
  const setDeferred = useContext(ModalDeferralContext);
  useEffect(() => {
    setDeferred(isDeferred);
    return () => setDeferred(false);
  }, [isDeferred, setDeferred]);
}
