import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../theme/tokens';

const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_ANGLES_DEG = [0, 90, 180, 270];

/** A compass card that turns under a fixed pointer, which represents the phone's top edge. */
export function CompassDial({ headingDeg }: { readonly headingDeg: number }): ReactElement {
  const palette = usePalette();
  const { formatDirection } = useTranslator();
  return (
    <Svg width={132} height={132} viewBox="-70 -70 140 140" aria-hidden>
      <Circle r={68} fill={palette.surface} stroke={palette.border} />
      <G transform={`rotate(${-headingDeg})`}>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-64}
            y2={angleDeg % 30 === 0 ? -56 : -60}
            stroke={palette.outline}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {CARDINAL_ANGLES_DEG.map((angleDeg) => (
          <SvgText
            key={angleDeg}
            y={-41}
            fill={angleDeg === 0 ? palette.danger : palette.secondaryText}
            fontFamily={FONT_FAMILIES.bold}
            fontSize={13}
            textAnchor="middle"
            transform={`rotate(${angleDeg})`}
          >
            {formatDirection(angleDeg)}
          </SvgText>
        ))}
      </G>
      <Path d="M0 -30 L16 20 L0 11 L-16 20 Z" fill={palette.primary} />
    </Svg>
  );
}
