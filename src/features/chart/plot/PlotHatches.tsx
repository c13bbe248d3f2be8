import { memo, type ReactElement } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { PALETTES, THEME_NAMES } from '../../../theme/palettes';
import { HATCH_PATH, HATCH_SIZE_PX, HATCH_STROKE_WIDTH_PX } from '../overlay/icons';

/** Defines the patterns that a layer's `fill-pattern` names. */
export const PlotHatches = memo(function PlotHatches(): ReactElement {
  return (
    <Defs>
      {THEME_NAMES.map((name) => (
        <Pattern
          key={name}
          id={`hatch-${name}`}
          patternUnits="userSpaceOnUse"
          width={HATCH_SIZE_PX}
          height={HATCH_SIZE_PX}
        >
          <Path d={HATCH_PATH} stroke={PALETTES[name].danger} strokeWidth={HATCH_STROKE_WIDTH_PX} />
        </Pattern>
      ))}
    </Defs>
  );
});
