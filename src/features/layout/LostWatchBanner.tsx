import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useWatchModel } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';

/** It cannot be closed: the watchdog sounds until the user stops the watch. */
export function LostWatchBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { watch } = useServices();
  const runAction = useRunAction();
  if (!useWatchModel((model) => model.isWatchLost)) return null;
  return (
    <>
      <Banner tone="danger" icon="bell-off-outline" text={t('fault.watchLost')} />
      <Button
        label={t('stop.confirm')}
        variant="danger"
        onPress={() => runAction(watch.sendCommand({ type: 'stop' }))}
      />
    </>
  );
}
