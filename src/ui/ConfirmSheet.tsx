import type { ReactElement, ReactNode } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

interface Props {
  readonly title: string;
  readonly body: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** Called after `onClose`. */
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  /** A further choice, above the two buttons. */
  readonly children?: ReactNode;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslator();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      body={body}
      onClose={onClose}
      footer={
        <>
          {children}
          <ButtonRow>
            <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
            <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={confirmAction} />
          </ButtonRow>
        </>
      }
    />
  );
}
