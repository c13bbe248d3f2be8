import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { locateMarkedAnchor, type AnchorDrop } from '../../lib/anchorDrop';
import { computeVariationDeg } from '../../lib/geo/compass';
import { computeBearingDeg, normaliseBearing } from '../../lib/geo/geodesy';
import type { BearingReference } from '../../lib/lastSetup';
import { LIMITS } from '../../lib/limits';
import { locateClassicAnchor } from '../../lib/setup/anchorPosition';
import type { SetupPreset } from '../../lib/setup/preset';
import { computeSwingRadiusM } from '../../lib/setup/rode';
import { computeScopeM } from '../../lib/watch/circle';
import type { Fix } from '../../lib/watch/fix';
import type { WatchSetup } from '../../lib/watch/types';
import { useSettings, useWatchModel } from '../../store/hooks';
import { useNumberInput, type NumberInput } from '../../ui/useNumberInput';

export interface ClassicForm {
  /** Optional with a mark, which is the centre while this input is empty. */
  readonly bearing: NumberInput;
  readonly bearingReference: BearingReference;
  readonly setBearingReference: (reference: BearingReference) => void;
  /** The bearing from the boat to the mark, relative to `bearingReference`. */
  readonly markBearingDeg: number | null;
  readonly chain: NumberInput;
  readonly depth: NumberInput;
  /** The radius is computed for the depth minus this value. */
  readonly tideFallM: number;
  /** Null without a position, or while an input is invalid. */
  readonly setup: Omit<WatchSetup, 'zones'> | null;
}

export function useClassicForm(fix: Fix | null, drop: AnchorDrop | null, preset: SetupPreset | null): ClassicForm {
  const { t } = useTranslator();
  const settings = useSettings();
  const lastSetup = useWatchModel((model) => model.lastSetup);
  const [bearingReference, setBearingReference] = useState(lastSetup.bearingReference);
  const bearing = useNumberInput({
    label: t('setup.bearing'),
    quantity: 'angle',
    range: LIMITS.bearingDeg,
    initialValue: null,
    isOptional: drop !== null,
  });
  const chain = useNumberInput({
    label: t('setup.chain'),
    quantity: 'length',
    range: LIMITS.chainM,
    initialValue: preset?.chainM ?? lastSetup.chainM,
  });
  const depth = useNumberInput({
    label: t('setup.depth'),
    quantity: 'length',
    range: LIMITS.depthM,
    initialValue: preset?.depthM ?? lastSetup.depthM,
  });

  const tideFallM = preset?.planInput?.tideFallM ?? 0;
  const variationDeg = fix && bearingReference === 'magnetic' ? computeVariationDeg(fix) : 0;
  const mark = drop && locateMarkedAnchor(drop, settings);

  function buildSetup(): ClassicForm['setup'] {
    if (!fix || chain.value === null || depth.value === null) return null;
    const [chainM, depthM] = [chain.value, depth.value];
    const radiusM = computeSwingRadiusM({ chainM, depthM, tideFallM }, settings.boatLengthM);
    const values = { mode: 'classic', chainM, depthM } as const;
    if (mark && bearing.isEmpty)
      return {
        ...values,
        circle: { centre: mark, radiusM },
        centreSource: 'drop',
        bearingDeg: computeBearingDeg(fix, mark),
      };
    if (bearing.value === null) return null;
    const bearingDeg = normaliseBearing(bearing.value + variationDeg);
    const centre = locateClassicAnchor(fix, computeScopeM(chainM, depthM), bearingDeg, settings);
    return { ...values, circle: { centre, radiusM }, centreSource: 'classic', bearingDeg };
  }

  return {
    bearing,
    bearingReference,
    setBearingReference,
    markBearingDeg: fix && mark && normaliseBearing(Math.round(computeBearingDeg(fix, mark) - variationDeg)),
    chain,
    depth,
    tideFallM,
    setup: buildSetup(),
  };
}
