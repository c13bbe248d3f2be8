import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { isDropRecording } from '../../lib/anchorDrop';
import { isNightCheckRunning, type NightCheck } from '../../lib/nightCheck/nightCheck';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel, useWatchModel } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';
import { useLivePosition } from '../position/useLivePosition';
import { AccessButton } from '../readiness/AccessButton';
import { useMissingAccess } from '../readiness/useReadiness';
import { formatReport } from './describeNightCheck';

function useStartBlocker(): 'watchRunning' | 'dropRecording' | 'noFix' | null {
  const { isWatchRunning, drop } = useWatchModel(({ watch, drop }) => ({ isWatchRunning: watch !== null, drop }));
  const isRecording = useDeviceModel(({ nowMs }) => drop !== null && isDropRecording(drop, nowMs));
  const { currentFix } = useLivePosition();
  if (isWatchRunning) return 'watchRunning';
  if (isRecording) return 'dropRecording';
  return currentFix ? null : 'noFix';
}

export function NightCheckActions({ check }: { readonly check: NightCheck | null }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { nightCheck, devices } = useServices();
  const runAction = useRunAction();
  const missingAccess = useMissingAccess();
  const blocker = useStartBlocker();

  if (isNightCheckRunning(check)) {
    return (
      <>
        <Banner tone="warning" icon="bell-off-outline" text={t('nightCheck.notWatching')} />
        <Button
          label={t('nightCheck.stop')}
          icon="stop"
          variant="danger"
          onPress={() => runAction(nightCheck.stopCheck())}
        />
      </>
    );
  }

  const blockerText = missingAccess ? t(`access.${missingAccess}Body`) : blocker && t(`nightCheck.${blocker}`);
  return (
    <>
      {blockerText && <Banner tone="neutral" icon="information-outline" text={blockerText} />}
      <ButtonRow>
        {check && (
          <Button
            label={t('nightCheck.share')}
            icon="share-variant-outline"
            onPress={() => runAction(devices.system.shareText(formatReport(check, translator)))}
          />
        )}
        {missingAccess ? (
          <AccessButton missingAccess={missingAccess} />
        ) : (
          <Button
            label={t(check ? 'nightCheck.repeat' : 'nightCheck.start')}
            variant="primary"
            isDisabled={blocker !== null}
            onPress={() => runAction(nightCheck.startCheck(), 'nightCheck.startFailed')}
          />
        )}
      </ButtonRow>
    </>
  );
}
