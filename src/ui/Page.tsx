import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useIsCovered } from './ModalLayer';

interface Props {
  readonly children: ReactNode;
  /** Stays in thumb reach while the content scrolls. */
  readonly footer?: ReactNode;
  readonly backgroundColor?: string;
}

/** A full screen without a header. */
export function Page({ children, footer, backgroundColor }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      style={[styles.page, { backgroundColor: backgroundColor ?? palette.background, paddingTop: insets.top }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      <View style={[styles.column, styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
});
