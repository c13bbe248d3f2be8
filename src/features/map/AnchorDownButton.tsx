import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';
import { useLivePosition } from '../position/useLivePosition';

export function AnchorDownButton(): ReactElement {
  const { t } = useTranslator();
  const { drop, devices } = useServices();
  const { freshFix } = useLivePosition();
  const runAction = useRunAction();

  function markDrop(): void {
    // The skipper is looking at the bow, so the phone confirms by touch.
    if (freshFix) runAction(Promise.all([drop.markDrop(freshFix), devices.haptics.vibrateConfirmation()]));
  }

  return <Button label={t('map.anchorDown')} icon="arrow-collapse-down" isDisabled={!freshFix} onPress={markDrop} />;
}
