import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface Props {
  readonly distanceM: number;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function BoatOutsideSheet({ distanceM, ...sheetProps }: Props): ReactElement {
  const { t, formatLength } = useTranslator();
  return (
    <ConfirmSheet
      title={t('setup.outsideTitle')}
      body={t('setup.outsideBody', { distance: formatLength(distanceM) })}
      {...sheetProps}
    />
  );
}
