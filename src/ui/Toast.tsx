import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 60;

const ToastContext = createContext<((text: string) => void) | null>(null);

export function useToast(): (text: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

/** Each route has its own, because a native modal covers everything outside it. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ readonly text: string } | null>(null);
  const showToast = useCallback((text: string) => setToast({ text }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeout = setTimeout(() => setToast(null), BASE_DURATION_MS + toast.text.length * DURATION_PER_CHARACTER_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + SPACING.md }]}>
          <View style={[styles.toast, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
            <Text variant="strong" isCentred>
              {toast.text}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
