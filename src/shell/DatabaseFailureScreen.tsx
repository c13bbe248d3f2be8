import type { ReactElement } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../store/ServicesContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Page } from '../ui/Page';
import { useRunAction } from '../ui/useRunAction';

interface Props {
  readonly isNewerVersion: boolean;
  readonly onRetry: () => void;
}

/** Offers nothing that deletes data. A watchdog from an earlier run may be sounding, so it can be stopped here. */
export function DatabaseFailureScreen({ isNewerVersion, onRetry }: Props): ReactElement {
  const { t } = useTranslator();
  const { watch } = useServices();
  const runAction = useRunAction();
  return (
    <Page
      footer={
        <>
          <Banner tone="danger" icon="bell-off-outline" text={t('failure.notWatching')} />
          <Button label={t('failure.stopAlarms')} variant="danger" onPress={() => runAction(watch.stopAllOutputs())} />
          <Button label={t('common.retry')} variant="primary" onPress={onRetry} />
        </>
      }
    >
      <Message
        icon={isNewerVersion ? 'update' : 'database-alert-outline'}
        title={t(isNewerVersion ? 'failure.newerTitle' : 'failure.databaseTitle')}
        body={t(isNewerVersion ? 'failure.newerBody' : 'failure.databaseBody')}
      />
    </Page>
  );
}
