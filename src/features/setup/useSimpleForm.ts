import { useState } from 'react';

import { computeMaxDropDistanceM, locateMarkedAnchor, type AnchorDrop } from '../../lib/anchorDrop';
import { computeDistanceM, type LatLon } from '../../lib/geo/geodesy';
import { getPresetRode, type SetupPreset } from '../../lib/setup/preset';
import { getRadiusAdvice, suggestRadiusM, type RadiusAdvice } from '../../lib/setup/radius';
import type { Fix } from '../../lib/watch/fix';
import type { WatchSetup } from '../../lib/watch/types';
import { useSettings, useWatchModel } from '../../store/hooks';

export interface SimpleForm {
  readonly radiusM: number;
  /** Null while `radiusM` is the suggestion, which follows the boat and its length. */
  readonly chosenRadiusM: number | null;
  readonly chooseRadius: (radiusM: number | null) => void;
  readonly isCentreMoved: boolean;
  /** Null returns the centre to the mark, or without a mark to the boat. */
  readonly moveCentre: (centre: LatLon | null) => void;
  readonly advice: RadiusAdvice;
  /** Null without a centre. */
  readonly setup: Omit<WatchSetup, 'zones'> | null;
}

export function useSimpleForm(fix: Fix | null, drop: AnchorDrop | null, preset: SetupPreset | null): SimpleForm {
  const settings = useSettings();
  const lastSetup = useWatchModel((model) => model.lastSetup);
  const [chosenRadiusM, chooseRadius] = useState<number | null>(null);
  const [movedCentre, moveCentre] = useState<LatLon | null>(null);

  const anchor = movedCentre ?? (drop && locateMarkedAnchor(drop, settings));
  const centre = anchor ?? fix;
  const anchorSource = movedCentre ? 'hand' : 'drop';
  const { boatLengthM } = settings;
  const context = { boatLengthM, anchorDistanceM: anchor && computeDistanceM(anchor, fix ?? anchor) };
  // The longest distance from a mark is the chain's reach, also after the boat has moved forward again.
  const suggestionContext =
    drop && !movedCentre ? { boatLengthM, anchorDistanceM: computeMaxDropDistanceM(drop, fix) } : context;
  const radiusM = chosenRadiusM ?? suggestRadiusM(suggestionContext, preset, lastSetup);

  return {
    radiusM,
    chosenRadiusM,
    chooseRadius,
    isCentreMoved: movedCentre !== null,
    moveCentre,
    advice: getRadiusAdvice(radiusM, context, getPresetRode(preset)),
    setup: centre && {
      mode: 'simple',
      circle: { centre: { lat: centre.lat, lon: centre.lon }, radiusM },
      centreSource: anchor ? anchorSource : 'boat',
      bearingDeg: null,
      chainM: preset?.chainM ?? null,
      depthM: preset?.depthM ?? null,
    },
  };
}
