import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { selectNearbyDrop, suggestRadiusM } from '../../lib/anchorDrop';
import { computeVariationDeg } from '../../lib/geo/compass';
import { normaliseBearing, type LatLon } from '../../lib/geo/geodesy';
import { LIMITS } from '../../lib/limits';
import type { Fix } from '../../lib/watch/fix';
import { computeClassicCircle } from '../../lib/watch/circle';
import type { WatchMode, WatchSetup } from '../../lib/watch/types';
import { useSettings, useWatchModel } from '../../store/hooks';
import { useNumberInput, type NumberInput } from '../../ui/useNumberInput';

export type BearingReference = 'true' | 'magnetic';

export interface SetupForm {
  readonly mode: WatchMode;
  readonly setMode: (mode: WatchMode) => void;
  readonly radiusM: number;
  readonly setRadiusM: (radiusM: number) => void;
  readonly moveCentre: (centre: LatLon) => void;
  readonly isCentredOnDrop: boolean;
  readonly bearing: NumberInput;
  readonly bearingReference: BearingReference;
  readonly setBearingReference: (reference: BearingReference) => void;
  readonly chain: NumberInput;
  readonly depth: NumberInput;
  /** Null without a position, or while a Classic field is invalid. */
  readonly setup: WatchSetup | null;
}

export function useSetupForm(fix: Fix | null): SetupForm {
  const { t } = useTranslator();
  const { boatLengthM } = useSettings();
  const lastSetup = useWatchModel((model) => model.lastSetup);
  const drop = useWatchModel((model) => selectNearbyDrop(model.drop, fix));

  const [mode, setMode] = useState(drop ? 'simple' : lastSetup.mode);
  const [radiusM, setRadiusM] = useState(() =>
    drop ? suggestRadiusM(drop, fix ?? drop.dropFix, boatLengthM) : lastSetup.radiusM,
  );
  const [movedCentre, moveCentre] = useState<LatLon | null>(null);
  const [bearingReference, setBearingReference] = useState<BearingReference>('true');
  const lastBearingDeg = lastSetup.bearingDeg === null ? null : normaliseBearing(Math.round(lastSetup.bearingDeg));
  const bearing = useNumberInput({
    label: t('setup.bearing'),
    quantity: 'angle',
    range: LIMITS.bearingDeg,
    initialValue: lastBearingDeg,
  });
  const chain = useNumberInput({
    label: t('setup.chain'),
    quantity: 'length',
    range: LIMITS.chainM,
    initialValue: lastSetup.chainM,
  });
  const depth = useNumberInput({
    label: t('setup.depth'),
    quantity: 'length',
    range: LIMITS.depthM,
    initialValue: lastSetup.depthM,
  });

  function buildSimpleSetup(): WatchSetup | null {
    const centre = movedCentre ?? drop?.dropFix ?? fix;
    if (!centre) return null;
    const circle = { centre: { lat: centre.lat, lon: centre.lon }, radiusM };
    return {
      mode: 'simple',
      circle,
      centreSource: movedCentre ? 'hand' : 'boat',
      zones: [],
      bearingDeg: null,
      chainM: null,
      depthM: null,
    };
  }

  function buildClassicSetup(): WatchSetup | null {
    if (!fix || bearing.value === null || chain.value === null || depth.value === null) return null;
    const variationDeg = bearingReference === 'magnetic' ? computeVariationDeg(fix) : 0;
    const input = {
      bearingDeg: normaliseBearing(bearing.value + variationDeg),
      chainM: chain.value,
      depthM: depth.value,
    };
    return {
      mode: 'classic',
      circle: computeClassicCircle(fix, input, boatLengthM),
      centreSource: 'classic',
      zones: [],
      ...input,
    };
  }

  return {
    mode,
    setMode,
    radiusM,
    setRadiusM,
    moveCentre,
    isCentredOnDrop: drop !== null && movedCentre === null,
    bearing,
    bearingReference,
    setBearingReference,
    chain,
    depth,
    setup: mode === 'simple' ? buildSimpleSetup() : buildClassicSetup(),
  };
}
