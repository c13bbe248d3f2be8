import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useLivePosition } from '../position/useLivePosition';
import { AccessSheet } from '../readiness/AccessSheet';
import { useMissingAccess } from '../readiness/useReadiness';

interface Props {
  /** Called once access is complete and there is a current fix. */
  readonly onReady: () => void;
  readonly onClose: () => void;
}

/** Requests the missing location access. The last fix can expire while the system settings are open. */
export function PendingStartSheet({ onReady, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const missingAccess = useMissingAccess();
  const { currentFix } = useLivePosition();

  const isReady = missingAccess === null && currentFix !== null;
  const handleReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) handleReady();
  }, [isReady]);

  if (missingAccess) return <AccessSheet missingAccess={missingAccess} onClose={onClose} />;
  return (
    <Sheet
      title={t('gps.waiting')}
      body={t('setup.pendingBody')}
      onClose={onClose}
      footer={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      <Banner tone="warning" icon="bell-off-outline" text={t('drop.notWatching')} />
    </Sheet>
  );
}
