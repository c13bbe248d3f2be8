import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { usePalette } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';

const MAX_SIZE = 300;
/** With less height than this, the picture is hidden. */
const MIN_SIZE = 96;

/** A boat swinging in its circle, with `icon` at the centre. It takes the height that the text leaves. */
export function SwingPicture({ icon }: { readonly icon: IconName }): ReactElement {
  const palette = usePalette();
  const [size, setSize] = useState(0);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.centred]}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(MAX_SIZE, layout.width, layout.height))}
    >
      {size >= MIN_SIZE && (
        <>
          <Svg width={size} height={size} viewBox="-100 -100 200 200">
            <Circle r={98} fill="none" stroke={palette.danger} strokeDasharray="4 4" />
            <Circle r={84} fill={palette.water} stroke={palette.primary} strokeWidth={1.5} />
            <Path
              d="M14 -56 A58 58 0 0 1 41 41"
              fill="none"
              stroke={palette.track}
              strokeOpacity={0.15}
              strokeWidth={12}
              strokeLinecap="round"
            />
            <Path
              d="M55 -18 A58 58 0 0 1 41 41"
              fill="none"
              stroke={palette.track}
              strokeOpacity={0.25}
              strokeWidth={12}
              strokeLinecap="round"
            />
            <Line
              x2={32}
              y2={32}
              stroke={palette.secondaryText}
              strokeDasharray="1 4"
              strokeLinecap="round"
              strokeWidth={1.5}
            />
            <Path
              d="M0 -17 C8 -8 8 4 6 15 L-6 15 C-8 4 -8 -8 0 -17 Z"
              fill={palette.text}
              stroke={palette.water}
              transform="translate(43 43) rotate(-45)"
            />
          </Svg>
          <View
            style={[
              styles.badge,
              styles.centred,
              { width: size / 4, height: size / 4, backgroundColor: palette.primary },
            ]}
          >
            <Icon name={icon} size={size / 7} color={palette.onPrimary} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', borderRadius: RADII.pill },
});
