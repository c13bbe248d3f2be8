import { useState } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { LIMITS } from '../../../lib/limits';
import type { ChainPlanInput } from '../../../lib/setup/chainPlan';
import { useNumberInput, type NumberInput } from '../../../ui/useNumberInput';

const DEFAULT_SCOPE_RATIO = 5;

interface ChainForm {
  readonly depth: NumberInput;
  readonly tideRise: NumberInput;
  readonly tideFall: NumberInput;
  readonly scopeRatio: number;
  readonly setScopeRatio: (scopeRatio: number) => void;
  /** Null while an input is invalid. An empty rise or fall is zero. */
  readonly planInput: ChainPlanInput | null;
}

export function useChainForm(initialInput: Partial<ChainPlanInput>): ChainForm {
  const { t } = useTranslator();
  const depth = useNumberInput({
    label: t('chain.depth'),
    quantity: 'length',
    range: LIMITS.depthM,
    initialValue: initialInput.depthM ?? null,
  });
  const tideOptions = { quantity: 'length', range: LIMITS.tideM, isOptional: true } as const;
  const tideRise = useNumberInput({
    ...tideOptions,
    label: t('chain.rise'),
    initialValue: initialInput.tideRiseM || null,
  });
  const tideFall = useNumberInput({
    ...tideOptions,
    label: t('chain.fall'),
    initialValue: initialInput.tideFallM || null,
  });
  const [scopeRatio, setScopeRatio] = useState(initialInput.scopeRatio ?? DEFAULT_SCOPE_RATIO);

  const planInput =
    depth.value !== null && tideRise.isValid && tideFall.isValid
      ? { depthM: depth.value, tideRiseM: tideRise.value ?? 0, tideFallM: tideFall.value ?? 0, scopeRatio }
      : null;
  return { depth, tideRise, tideFall, scopeRatio, setScopeRatio, planInput };
}
