import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useRunAction } from '../../ui/useRunAction';

export function ClearDropSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const { drop } = useServices();
  const runAction = useRunAction();
  return (
    <ConfirmSheet
      title={t('drop.clearTitle')}
      body={t('drop.clearBody')}
      confirmLabel={t('drop.clear')}
      isDestructive
      onConfirm={() => runAction(drop.clearDrop())}
      onClose={onClose}
    />
  );
}
