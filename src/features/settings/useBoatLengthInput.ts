import type { NumberInput } from '../../ui/useNumberInput';
import { useBoatForm } from './useBoatForm';

/** `saveBoatLength` shows the error and returns false if the typed length is invalid. */
export function useBoatLengthInput(): { readonly input: NumberInput; readonly saveBoatLength: () => boolean } {
  const { inputs, saveFields } = useBoatForm();
  return { input: inputs.boatLengthM, saveBoatLength: () => saveFields(['boatLengthM']) };
}
