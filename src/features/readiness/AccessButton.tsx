import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MissingAccess } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';

/** Shows the permission prompt where the system still offers one, and otherwise opens the system settings. */
export function AccessButton({ missingAccess }: { readonly missingAccess: MissingAccess }): ReactElement {
  const { t } = useTranslator();
  const { phoneStatus } = useServices();
  const runAction = useRunAction();
  const isAskable = useDeviceModel(
    ({ status }) =>
      (missingAccess === 'foreground' || missingAccess === 'background') &&
      status?.access?.[missingAccess] === 'askable',
  );
  return (
    <Button
      label={t(isAskable ? 'access.allow' : 'common.openSettings')}
      icon={isAskable ? 'map-marker-check-outline' : 'cog-outline'}
      variant="primary"
      onPress={() => runAction(phoneStatus.applyRemedy(missingAccess))}
    />
  );
}
