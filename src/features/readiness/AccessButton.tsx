import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MissingAccess } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';
import { useHasSystemPrompt } from './useReadiness';

/** Shows the permission prompt where the system still offers one, and otherwise opens the system settings. */
export function AccessButton({ missingAccess }: { readonly missingAccess: MissingAccess }): ReactElement {
  const { t } = useTranslator();
  const { phoneStatus } = useServices();
  const runAction = useRunAction();
  const isAskable = useHasSystemPrompt(missingAccess);
  return (
    <Button
      label={t(isAskable ? 'common.continue' : 'common.openSettings')}
      icon={isAskable ? 'map-marker-check-outline' : 'cog-outline'}
      variant="primary"
      onPress={() => runAction(phoneStatus.applyRemedy(missingAccess))}
    />
  );
}
