import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { MAX_MEMBER_BYTES } from '../../../lib/backup/archive';
import { useDeferModals } from '../../../navigation/ModalDeferralContext';
import type { PhotoSource } from '../../../services/fileDevices';
import { useServices } from '../../../store/ServicesContext';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useToast } from '../../../ui/Toast';
import { useRunAction } from '../../../ui/useRunAction';

interface Props {
  readonly logEntryId: string;
  readonly onClose: () => void;
}

/** Stays open while the photos are picked and copied, and after a refusal or a failure. */
export function AddPhotoSheet({ logEntryId, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { log, devices } = useServices();
  const showToast = useToast();
  const runAction = useRunAction();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [isCameraRefused, setCameraRefused] = useState(false);
  useDeferModals(busySource !== null);
  // A picker that an alarm has dismissed never reports a result.
  useFocusEffect(useCallback(() => () => setBusySource(null), []));

  async function addPhotos(source: PhotoSource): Promise<void> {
    setBusySource(source);
    const result = await log.pickPhotos(logEntryId, source).finally(() => setBusySource(null));
    if (result === 'refused') return setCameraRefused(true);
    if (result !== 'added') showToast(t(`photo.${result}`, { megabytes: MAX_MEMBER_BYTES / 1e6 }));
    onClose();
  }

  function openSettings(): void {
    setCameraRefused(false);
    runAction(devices.system.openSettings('app'));
  }

  const renderSourceButton = (source: PhotoSource): ReactElement => (
    <Button
      label={t(`photo.${source}`)}
      icon={source === 'camera' ? 'camera-outline' : 'image-multiple-outline'}
      isBusy={busySource === source}
      isDisabled={busySource !== null}
      onPress={() => runAction(addPhotos(source), 'photo.addFailed')}
    />
  );

  return (
    <Sheet
      title={t(isCameraRefused ? 'photo.refusedTitle' : 'photo.add')}
      body={isCameraRefused ? t('photo.refusedBody') : undefined}
      onClose={onClose}
      footer={
        <>
          {isCameraRefused ? (
            <Button label={t('common.openSettings')} variant="primary" onPress={openSettings} />
          ) : (
            renderSourceButton('camera')
          )}
          {renderSourceButton('gallery')}
        </>
      }
    />
  );
}
