import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeVariationDeg } from '../../lib/geo/compass';
import { normaliseBearing, type LatLon } from '../../lib/geo/geodesy';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useHeading } from '../setup/useHeading';

const DEGREES_PER_CLOCK_HOUR = 30;

interface Props {
  /** The true bearing from the phone to the boat. */
  readonly bearingDeg: number;
  /** For the magnetic variation. */
  readonly boatPosition: LatLon;
  readonly color: string;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders nothing in the background, where the compass would run for the whole time ashore. */
export function BoatArrow(props: Props): ReactElement | null {
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  return isInBackground ? null : <CompassArrow {...props} />;
}

/** Points at the boat as the phone is held. Without a calibrated compass it is drawn north up, and says so. */
function CompassArrow({ bearingDeg, boatPosition, color }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const size = useIsCompact() ? 64 : 84;
  const heading = useHeading();
  const variationDeg = useMemo(() => computeVariationDeg(boatPosition), [boatPosition]);
  const headingDeg =
    typeof heading !== 'string' && heading.isCalibrated
      ? (heading.trueDeg ?? heading.magneticDeg + variationDeg)
      : null;
  const angleDeg = Math.round(normaliseBearing(bearingDeg - (headingDeg ?? 0)));
  const hour = Math.round(angleDeg / DEGREES_PER_CLOCK_HOUR) || 12;

  return (
    <View
      accessible
      role="img"
      aria-label={headingDeg === null ? t('away.northUp') : t('away.arrow', { hour })}
      style={styles.arrow}
    >
      <View
        style={[
          styles.dial,
          { width: size, height: size, backgroundColor: palette.surface, borderColor: palette.border },
          { transform: [{ rotate: `${angleDeg}deg` }] },
        ]}
      >
        <Icon name="navigation" size={0.62 * size} color={color} />
      </View>
      {headingDeg === null && (
        <Text variant="credit" isSecondary isCentred>
          {t('away.northUp')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center', gap: 2, maxWidth: '40%' },
  dial: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADII.pill },
});
