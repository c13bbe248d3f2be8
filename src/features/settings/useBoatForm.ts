import { useTranslator } from '../../i18n/TranslatorContext';
import { LIMITS, type Range } from '../../lib/limits';
import { useSettings } from '../../store/hooks';
import { useNumberInput, validateInputs, type NumberInput } from '../../ui/useNumberInput';
import { BOAT_FIELDS, type BoatFieldName } from './boatFields';
import { useUpdateSettings } from './useUpdateSettings';

interface BoatForm {
  readonly inputs: Readonly<Record<BoatFieldName, NumberInput>>;
  /** Saves nothing, shows the errors and returns false if one of the named inputs is invalid. */
  readonly saveFields: (names: readonly BoatFieldName[]) => boolean;
}

function useBoatInput(name: BoatFieldName, range: Range): NumberInput {
  const { t } = useTranslator();
  const initialValue = useSettings()[name];
  const label = t(BOAT_FIELDS[name].labelKey);
  return useNumberInput({ label, quantity: 'length', range, initialValue, isOptional: name !== 'boatLengthM' });
}

export function useBoatForm(): BoatForm {
  const updateSettings = useUpdateSettings();
  const boatLength = useBoatInput('boatLengthM', LIMITS.boatLengthM);
  const inputs = {
    boatLengthM: boatLength,
    bowOffsetM: useBoatInput('bowOffsetM', { min: 0, max: boatLength.value ?? LIMITS.boatLengthM.max }),
    bowHeightM: useBoatInput('bowHeightM', LIMITS.bowHeightM),
    draughtM: useBoatInput('draughtM', LIMITS.draughtM),
    chainOnBoardM: useBoatInput('chainOnBoardM', LIMITS.chainOnBoardM),
  };

  function saveFields(names: readonly BoatFieldName[]): boolean {
    if (!validateInputs(names.map((name) => inputs[name]))) return false;
    updateSettings(Object.fromEntries(names.map((name) => [name, inputs[name].value])));
    return true;
  }

  return { inputs, saveFields };
}
