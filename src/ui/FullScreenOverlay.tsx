import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/ThemeContext';
import { ModalLayer } from './ModalLayer';
import { Screen } from './Screen';
import { useHardwareBack } from './useHardwareBack';

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  readonly actions?: ReactNode;
  /** An open sheet. As a sibling of the overlay, it would be hidden from screen readers. */
  readonly sheet?: ReactNode;
  readonly children: ReactNode;
}

/** Covers the screen that renders it. Like a sheet, it is no native modal, so the Alarm screen can open over it. */
export function FullScreenOverlay({ title, onClose, actions, sheet, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <ModalLayer>
      <View
        role="dialog"
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.background, paddingBottom: insets.bottom }]}
      >
        <Screen title={title} onBack={onClose} actions={actions}>
          {children}
        </Screen>
        {sheet}
      </View>
    </ModalLayer>
  );
}
