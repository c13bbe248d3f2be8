import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { AccessGap } from '../../lib/readiness';
import { Button, ButtonRow } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { AccessButton } from './AccessButton';

export function AccessSheet({ gap, onClose }: { readonly gap: AccessGap; readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Sheet
      title={t(`access.${gap}Title`)}
      body={t(`access.${gap}Body`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.notNow')} onPress={onClose} />
          <AccessButton gap={gap} />
        </ButtonRow>
      }
    />
  );
}
