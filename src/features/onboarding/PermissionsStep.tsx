import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { hasSystemPrompt, type RemediableProblem } from '../../lib/readiness';
import { useDeviceModel } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { RemedyLink } from '../readiness/RemedyLink';
import { useMissingAccess } from '../readiness/useReadiness';
import { OnboardingStep, type StepProps } from './OnboardingStep';
import { usePermissionPrompts } from './usePermissionPrompts';

export function PermissionsStep(props: StepProps): ReactElement {
  const { t } = useTranslator();
  const status = useDeviceModel((model) => model.status);
  const missingAccess = useMissingAccess();
  const { isPromptPending, advanceStep } = usePermissionPrompts(props.onNext);

  return (
    <OnboardingStep
      {...props}
      onNext={advanceStep}
      icon="shield-check-outline"
      title={t('onboarding.permissionsTitle')}
      body={t('onboarding.permissionsBody')}
      nextLabel={t('common.continue')}
    >
      {status ? (
        <Section>
          <PermissionRow
            isPromptPending={isPromptPending}
            title={
              missingAccess && missingAccess !== 'foreground'
                ? t(`access.${missingAccess}Title`)
                : t('readiness.location')
            }
            reason={t('access.backgroundBody')}
            problem={status.access ? missingAccess : 'foreground'}
          />
          <PermissionRow
            isPromptPending={isPromptPending}
            title={t('readiness.notifications')}
            reason={t(
              status.notificationPermission === 'blocked'
                ? 'readiness.notificationsRefused'
                : 'onboarding.notificationsReason',
            )}
            problem={status.notificationPermission === 'granted' ? null : 'notificationsRefused'}
          />
          {status.powerSaving?.isOptimised && (
            <PermissionRow
              isPromptPending={isPromptPending}
              title={t('readiness.powerSaving')}
              reason={t('readiness.optimised')}
              problem="optimised"
            />
          )}
          {status.motionPermission !== 'unavailable' && (
            <PermissionRow
              isPromptPending={isPromptPending}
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
  /** While true, the step's own button leads to the system prompt, and the row needs no link to it. */
  readonly isPromptPending: boolean;
}

function PermissionRow({ title, reason, problem, isPromptPending }: RowProps): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const isAskable = useDeviceModel(({ status }) => status && problem && hasSystemPrompt(status, problem));

  if (!problem)
    return <ListRow title={title} detail={t('onboarding.allowed')} icon="check-circle" iconColor={palette.success} />;
  return (
    <ListRow title={title} detail={reason} icon="circle-outline" iconColor={palette.outline}>
      {!(isPromptPending && isAskable) && <RemedyLink problem={problem} rowTitle={title} />}
    </ListRow>
  );
}
