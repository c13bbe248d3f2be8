import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHardwareBack } from './useHardwareBack';
import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 48;
const CLOSE_DRAG_DISTANCE = 80;

interface Props {
  readonly title: string;
  readonly body?: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
  /** Stays visible while the content scrolls. */
  readonly footer?: ReactNode;
}

/**
 * A bottom sheet over the screen that renders it, as a direct child of that screen's root. It is not a native modal,
 * because one of those would cover the Alarm screen.
 */
export function Sheet(props: Props): ReactElement {
  const { onClose } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useTranslator();

  useHardwareBack(onClose);
  // `KeyboardAvoidingView` does not notice a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalLayer>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        accessibilityViewIsModal
        aria-label={props.title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      >
        <Touchable
          aria-label={t('common.close')}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + SPACING.xl }}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/** The panel alone. Dragging its header down closes it. */
export function SheetPanel({ title, body, onClose, children, footer }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  const animateToRestPosition = useCallback(() => {
    Animated.timing(offset, { toValue: 0, duration: isMotionReduced ? 0 : 180, useNativeDriver: true }).start();
  }, [offset, isMotionReduced]);
  useEffect(animateToRestPosition, [animateToRestPosition]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > CLOSE_DRAG_DISTANCE ? onClose() : animateToRestPosition()));

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: palette.background, borderColor: palette.border, paddingBottom: insets.bottom + SPACING.md },
        { transform: [{ translateY: offset }] },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: palette.outline }]} />
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
      </GestureDetector>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.content}>
        {body !== undefined && <Text isSecondary>{body}</Text>}
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.xs, gap: SPACING.lg },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, alignSelf: 'center', opacity: 0.6 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, gap: SPACING.sm },
});
