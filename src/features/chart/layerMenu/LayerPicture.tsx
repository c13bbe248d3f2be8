import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ChartLayer } from '../../../lib/settings';
import { PALETTES } from '../../../theme/palettes';
import { usePalette, useThemeName } from '../../../theme/ThemeContext';
import { IMAGERY_BRIGHTNESS } from '../imagery';

const COAST = 'M-30 78C10 80 38 66 50 48S72 22 98 24S140 8 150-20';
const LAND = `${COAST}H-30z`;
const WEED =
  'M84 52c8-8 22-7 25 0s-8 8-14 11s-16-4-11-11zM52 76c4-5 13-4 14 1s-17 6-14-1zM118 38c4-4 12-3 12 1s-15 5-12-1z';
const TREES = 'M22 22h.1M34 30h.1M30 12h.1M14 44h.1M52 10h.1M62 14h.1M26 50h.1M8 26h.1M90 6h.1M44 20h.1M104 4h.1';

const { border, coastline, dangerTint, successTint, surface } = PALETTES.night;
const IMAGERY_COLORS = {
  day: { deep: '#0d3f5c', shallows: '#46b5b2', beach: '#e6d9b4', land: '#5d7243', growth: '#2c4a33' },
  night: { deep: surface, shallows: border, beach: coastline, land: dangerTint, growth: successTint },
};

/** A drawn sample of a base map. It fills the width of its parent. */
export function LayerPicture({ layer, height }: { readonly layer: ChartLayer; readonly height: number }): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const colors = IMAGERY_COLORS[themeName === 'night' ? 'night' : 'day'];
  return (
    <Svg width="100%" height={height} viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice" aria-hidden>
      {layer === 'chart' ? (
        <>
          <Rect width={160} height={90} fill={palette.water} />
          <Path d={LAND} fill={palette.land} stroke={palette.coastline} />
        </>
      ) : (
        <>
          <Rect width={160} height={90} fill={colors.deep} />
          {[110, 90, 72, 56, 42, 28].map((width) => (
            <Path key={width} d={COAST} fill="none" stroke={colors.shallows} strokeOpacity={0.26} strokeWidth={width} />
          ))}
          <Path d={WEED} fill={colors.growth} fillOpacity={0.55} />
          <Path d={LAND} fill={colors.land} stroke={colors.beach} strokeWidth={5} />
          <Path d={TREES} stroke={colors.growth} strokeWidth={10} strokeLinecap="round" strokeOpacity={0.7} />
          <Rect width={160} height={90} fill="black" fillOpacity={1 - IMAGERY_BRIGHTNESS[themeName]} />
        </>
      )}
    </Svg>
  );
}
