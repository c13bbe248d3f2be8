import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { ScreenContent } from '../../ui/Screen';

export function LoadFailure({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenContent>
      <Message icon="database-alert-outline" title={t('log.loadFailedTitle')} body={t('log.loadFailedBody')}>
        <Button label={t('common.retry')} variant="primary" onPress={onRetry} />
      </Message>
    </ScreenContent>
  );
}
