import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { Message } from '../../../ui/Message';
import { ScreenContent } from '../../../ui/Screen';
import { PhotoImage } from './PhotoImage';
import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const MIN_SWIPE_DISTANCE_PX = 48;
const DOUBLE_TAP_SCALE = 2.5;
/** expo-image decodes at the size of its view. Full resolution could exhaust the memory of the watch's process. */
const OVERSAMPLING = 2;

interface Props {
  readonly path: string;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  readonly onSwipe: (step: number) => void;
}

/** A pinch or a double tap zooms. A drag then pans the photo; without zoom it is a swipe. */
export function ZoomablePhoto({ path, onSwipe }: Props): ReactElement {
  const { t } = useTranslator();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isZoomed = zoom.scale > 1;

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((current) => scaleZoom(current, scaleChange, { x: focalX, y: focalY }, size)),
    );
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => setZoom((current) => panZoom(current, { x: changeX, y: changeY }, size)))
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && !isZoomed && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_PX) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((focus) => setZoom(isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focus, size)));
  const missingMessage = (
    <ScreenContent>
      <Message icon="image-broken-variant" title={t('photo.missing')} />
    </ScreenContent>
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(pan, doubleTap))}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
        <View
          testID="photo-zoom"
          style={[styles.fill, { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] }]}
        >
          <PhotoImage path={path} contentFit="contain" fallback={missingMessage} style={styles.photo} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
  photo: {
    width: `${100 * OVERSAMPLING}%`,
    height: `${100 * OVERSAMPLING}%`,
    transform: [{ scale: 1 / OVERSAMPLING }],
    transformOrigin: 'top left',
  },
});
