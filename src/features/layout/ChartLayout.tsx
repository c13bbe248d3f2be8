import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { LatLon } from '../../lib/geo/geodesy';
import { usePalette } from '../../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { useIsCovered } from '../../ui/ModalLayer';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import type { Camera } from '../chart/camera/mercator';
import { CREDITS_HEIGHT } from '../chart/ChartFooter';
import type { ChartProps } from '../chart/chartProps';
import { LayersSheet } from '../chart/layerMenu/LayersSheet';
import { OfflineBanner } from '../chart/saved/OfflineBanner';
import { NightModeButton } from '../settings/NightModeButton';
import { NoticeBanners } from './NoticeBanners';

export type ChartFrameProps = Pick<ChartProps, 'topInset' | 'cornerInset' | 'onCameraChange'>;

/** The chart keeps this fraction of the screen's height below the status bar. */
const MIN_CHART_RATIO = 0.36;
const BUTTON_PITCH = MIN_TARGET_SIZE + SPACING.sm;

interface Props {
  readonly renderChart: (frameProps: ChartFrameProps) => ReactNode;
  /** Over the chart, at the top left. */
  readonly header: ReactNode;
  /** The first of the square buttons on the right. */
  readonly menuButton?: ReactNode;
  /** The last of those buttons, in place of the night mode button. Null shows neither. */
  readonly toolButton?: ReactNode;
  /** The dock's instruments and fields. They scroll if they do not fit. */
  readonly dock: ReactNode;
  /** The dock's buttons, always visible. */
  readonly actions: ReactNode;
  /** Open sheets. */
  readonly children?: ReactNode;
}

/** The chart above and the instrument dock below. */
export function ChartLayout({
  renderChart,
  header,
  menuButton,
  toolButton,
  dock,
  actions,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCovered = useIsCovered();
  const { t } = useTranslator();
  const [isLayersOpen, setLayersOpen] = useState(false);
  const [chartHeight, setChartHeight] = useState(Infinity);
  const [headerHeight, setHeaderHeight] = useState(MIN_TARGET_SIZE);
  const [centreStore] = useState(() => createStore<LatLon | null>(() => null));
  const onCameraChange = ({ centre }: Camera): void => centreStore.setState(centre, true);

  const fixedButtonCount = 1 + [menuButton, toolButton].filter(Boolean).length;
  const hasNightButton =
    toolButton === undefined && insets.top + (fixedButtonCount + 1) * BUTTON_PITCH + CREDITS_HEIGHT <= chartHeight;
  const buttonsHeight = insets.top + (fixedButtonCount + (hasNightButton ? 1 : 0)) * BUTTON_PITCH;
  const cornerInset = useMemo(() => ({ width: BUTTON_PITCH + SPACING.md, height: buttonsHeight }), [buttonsHeight]);
  const topInset = insets.top + SPACING.sm + Math.max(MIN_TARGET_SIZE, headerHeight);

  return (
    <View style={[styles.fill, { backgroundColor: palette.water }]}>
      <KeyboardAvoidingView behavior="padding" aria-hidden={isCovered} style={styles.fill}>
        <View
          style={[styles.chart, { minHeight: insets.top + (isKeyboardVisible ? 0 : MIN_CHART_RATIO * frame.height) }]}
          onLayout={({ nativeEvent }) => setChartHeight(nativeEvent.layout.height)}
        >
          {renderChart({ topInset, cornerInset, onCameraChange })}
          <View style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
            <View
              style={[styles.column, styles.fill]}
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              {header}
              <NoticeBanners />
            </View>
            <View style={styles.column}>
              {menuButton}
              <IconButton icon="layers-outline" label={t('chart.layers')} onPress={() => setLayersOpen(true)} />
              {hasNightButton ? <NightModeButton /> : toolButton}
            </View>
          </View>
        </View>
        <View style={[styles.dock, { backgroundColor: palette.background, borderColor: palette.border }]}>
          <OfflineBanner centreStore={centreStore} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.content, styles.instruments]}
          >
            {dock}
          </ScrollView>
          <View
            style={[
              styles.content,
              styles.actions,
              {
                backgroundColor: palette.background,
                paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + SPACING.md,
              },
            ]}
          >
            {actions}
          </View>
        </View>
      </KeyboardAvoidingView>
      {isLayersOpen && <LayersSheet onClose={() => setLayersOpen(false)} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: SPACING.sm, alignItems: 'flex-start', pointerEvents: 'box-none' },
  dock: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderTopWidth: 1 },
  scroll: { flexGrow: 0 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
  },
  instruments: { paddingTop: 14, paddingBottom: 10 },
  // Overlaps the bottom padding of `instruments`, so that the gap remains while they are scrolled.
  actions: { marginTop: -SPACING.sm, paddingTop: SPACING.sm, pointerEvents: 'box-none' },
});
