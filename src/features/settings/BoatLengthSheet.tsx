import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button, ButtonRow } from '../../ui/Button';
import { FieldError, NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useBoatLengthInput } from './useBoatLengthInput';

export function BoatLengthSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const { input, saveBoatLength } = useBoatLengthInput();

  function saveAndClose(): void {
    if (saveBoatLength()) onClose();
  }

  return (
    <Sheet
      title={t('onboarding.boatTitle')}
      body={t('settings.boatLengthHint')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={t('settings.save')} variant="primary" onPress={saveAndClose} />
        </ButtonRow>
      }
    >
      <NumberField input={input} />
      <FieldError input={input} />
    </Sheet>
  );
}
