import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { LayerStackProvider } from '../ui/ModalLayer';
import { ToastProvider } from '../ui/Toast';

/** The state that each route has for itself. */
export function RouteProviders({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <LayerStackProvider isRouteFocused={useIsFocused()}>
      <ToastProvider>{children}</ToastProvider>
    </LayerStackProvider>
  );
}
