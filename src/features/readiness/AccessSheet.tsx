import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MissingAccess } from '../../lib/readiness';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { AccessButton } from './AccessButton';

export function AccessSheet({
  missingAccess,
  onClose,
}: {
  readonly missingAccess: MissingAccess;
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Sheet
      title={t(`access.${missingAccess}Title`)}
      body={t(`access.${missingAccess}Body`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.notNow')} onPress={onClose} />
          <AccessButton missingAccess={missingAccess} />
        </ButtonRow>
      }
    >
      <Banner tone="warning" icon="bell-off-outline" text={t('drop.notWatching')} />
    </Sheet>
  );
}
