import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RemediableProblem } from '../../services/phoneStatusService';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Section } from '../../ui/Card';
import { LinkButton } from '../../ui/LinkButton';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { useRunAction } from '../../ui/useRunAction';
import { useMissingAccess } from '../readiness/useReadiness';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function PermissionsStep(props: StepProps): ReactElement {
  const { t } = useTranslator();
  const status = useDeviceModel((model) => model.status);
  const missingAccess = useMissingAccess();

  return (
    <OnboardingStep
      {...props}
      icon="shield-check-outline"
      title={t('onboarding.permissionsTitle')}
      body={t('onboarding.permissionsBody')}
      nextLabel={t('common.continue')}
    >
      {status ? (
        <Section>
          <PermissionRow
            title={
              missingAccess && missingAccess !== 'foreground'
                ? t(`access.${missingAccess}Title`)
                : t('readiness.location')
            }
            reason={t('onboarding.locationReason')}
            problem={status.access ? missingAccess : 'foreground'}
          />
          <PermissionRow
            title={t('readiness.notifications')}
            reason={t(
              status.notificationPermission === 'blocked'
                ? 'readiness.notificationsRefused'
                : 'onboarding.notificationsReason',
            )}
            problem={status.notificationPermission === 'granted' ? null : 'notificationsRefused'}
          />
          {status.powerSaving?.isOptimised && (
            <PermissionRow title={t('readiness.powerSaving')} reason={t('readiness.optimised')} problem="optimised" />
          )}
          {status.motionPermission !== 'unavailable' && (
            <PermissionRow
              title={t('onboarding.motion')}
              reason={t('onboarding.motionReason')}
              problem={status.motionPermission === 'granted' ? null : 'motionRefused'}
            />
          )}
        </Section>
      ) : (
        <Loading />
      )}
    </OnboardingStep>
  );
}

interface RowProps {
  readonly title: string;
  readonly reason: string;
  readonly problem: RemediableProblem | null;
}

function PermissionRow({ title, reason, problem }: RowProps): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const { phoneStatus } = useServices();
  const runAction = useRunAction();

  if (!problem)
    return <ListRow title={title} detail={t('onboarding.allowed')} icon="check-circle" iconColor={palette.success} />;
  return (
    <ListRow title={title} detail={reason} icon="circle-outline" iconColor={palette.outline}>
      <LinkButton
        label={t('onboarding.allow')}
        accessibilityLabel={`${t('onboarding.allow')}: ${title}`}
        onPress={() => runAction(phoneStatus.applyRemedy(problem))}
      />
    </ListRow>
  );
}
