import { useTranslator } from '../../i18n/TranslatorContext';
import { LIMITS } from '../../lib/limits';
import { useSettings } from '../../store/hooks';
import { useNumberInput, type NumberInput } from '../../ui/useNumberInput';
import { useUpdateSettings } from './useUpdateSettings';

/** `saveBoatLength` returns false, and shows why, if the typed length is invalid. */
export function useBoatLengthInput(): { readonly input: NumberInput; readonly saveBoatLength: () => boolean } {
  const { t } = useTranslator();
  const updateSettings = useUpdateSettings();
  const input = useNumberInput(t('settings.boatLength'), 'length', LIMITS.boatLengthM, useSettings().boatLengthM);

  function saveBoatLength(): boolean {
    if (input.value === null) input.revealError();
    else updateSettings({ boatLengthM: input.value });
    return input.value !== null;
  }

  return { input, saveBoatLength };
}
