import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';
import { useLivePosition } from '../position/useLivePosition';

export function AnchorDownButton(): ReactElement {
  const { t } = useTranslator();
  const { drop, devices } = useServices();
  const { currentFix } = useLivePosition();
  const runAction = useRunAction();

  function markDrop(): void {
    // The user is not looking at the screen, so the confirmation is haptic.
    if (currentFix) runAction(Promise.all([drop.markDrop(currentFix), devices.haptics.vibrateConfirmation()]));
  }

  return <Button label={t('map.anchorDown')} icon="arrow-collapse-down" isDisabled={!currentFix} onPress={markDrop} />;
}
