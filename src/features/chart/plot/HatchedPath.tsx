import { useId, type ReactElement } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { HATCH_COLORS, HATCH_PATH, HATCH_SIZE_PX, HATCH_STROKE_WIDTH_PX, type HatchImageName } from '../overlay/icons';

interface Props {
  readonly path: string;
  readonly image: HatchImageName;
  readonly opacity: number;
}

/** Fills `path` with the pattern that a map takes from `image`. */
export function HatchedPath({ path, image, opacity }: Props): ReactElement {
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" width={HATCH_SIZE_PX} height={HATCH_SIZE_PX}>
          <Path d={HATCH_PATH} stroke={HATCH_COLORS[image]} strokeWidth={HATCH_STROKE_WIDTH_PX} />
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${patternId})`} opacity={opacity} />
    </>
  );
}
