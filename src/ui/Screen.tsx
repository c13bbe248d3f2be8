import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { useIsCovered } from './ModalLayer';
import { Text } from './Text';

interface Props {
  readonly title: string;
  readonly onBack: () => void;
  /** Plain icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** A `ScreenContent` or a list, followed by any open sheets. */
  readonly children: ReactNode;
}

export function Screen({ title, onBack, actions, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useTranslator();
  const isCovered = useIsCovered();
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <View aria-hidden={isCovered} style={[styles.column, styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="arrow-left" label={t('common.back')} isPlain onPress={onBack} />
        <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { ...styles.column, ...styles.content, paddingBottom: insets.bottom + SPACING.xl };
}

export function ScreenContent({ children }: { readonly children: ReactNode }): ReactElement {
  const contentStyle = useContentStyle();
  const isCovered = useIsCovered();
  return (
    <KeyboardAvoidingView behavior="padding" aria-hidden={isCovered} style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentStyle, styles.spaced]}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  title: { flex: 1, marginLeft: SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  spaced: { gap: SPACING.lg },
});
