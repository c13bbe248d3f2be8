import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { usePalette } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';
import { Text } from '../../../ui/Text';
import type { Viewport } from '../camera/fitCamera';
import { projectToOffset, type Camera } from '../camera/mercator';
import type { ChartScene } from '../chartScene';
import type { Footprint } from '../overlay/placeMarkers';
import { LABEL_HEIGHT_PX, LABEL_PADDING_PX, MAX_LABEL_WIDTH_PX, placeLabels, type Box } from './placeLabels';
import { listSceneLabels } from './sceneLabels';

/** The strip at the bottom that the attribution covers. */
const ATTRIBUTION_HEIGHT_PX = 20;
/** The bottom left corner that the scale's text covers. */
const SCALE_SIZE = { width: 64, height: 30 };

interface Props {
  readonly scene: ChartScene;
  readonly footprints: readonly Footprint[];
  readonly camera: Camera;
  readonly viewport: Viewport;
}

/** Labels are views above the map, because a map's text layer needs glyphs from the network. */
export function ChartLabels({ scene, footprints, camera, viewport }: Props): ReactElement {
  const palette = usePalette();
  const translator = useTranslator();
  const { width, height, topInset, cornerInset } = viewport;
  const obstacles = footprints.map<Box>(({ position, radiusPx }) => ({
    ...projectToOffset(camera, position),
    width: 2 * radiusPx,
    height: 2 * radiusPx,
  }));
  obstacles.push(
    { x: 0, y: (topInset - height) / 2, width, height: topInset },
    { x: 0, y: (height - ATTRIBUTION_HEIGHT_PX) / 2, width, height: ATTRIBUTION_HEIGHT_PX },
    { ...SCALE_SIZE, x: (SCALE_SIZE.width - width) / 2, y: (height - SCALE_SIZE.height) / 2 },
  );
  if (cornerInset) {
    obstacles.push({ ...cornerInset, x: (width - cornerInset.width) / 2, y: (cornerInset.height - height) / 2 });
  }
  const labels = placeLabels(listSceneLabels(scene, camera, translator), obstacles, viewport);

  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ id, text, color, box }) => (
        <View key={id} style={[styles.slot, { transform: [{ translateX: box.x }, { translateY: box.y }] }]}>
          <View style={[styles.label, { backgroundColor: `${palette.water}e6` }]}>
            <Text variant="badge" color={palette[color]} numberOfLines={1} allowFontScaling={false} style={styles.text}>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  slot: { position: 'absolute', width: MAX_LABEL_WIDTH_PX, alignItems: 'center' },
  label: { maxWidth: MAX_LABEL_WIDTH_PX, paddingHorizontal: LABEL_PADDING_PX, borderRadius: RADII.pill },
  text: { fontSize: 12, lineHeight: LABEL_HEIGHT_PX },
});
