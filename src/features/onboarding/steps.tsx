import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { FieldError, NumberField } from '../../ui/NumberField';
import { BluetoothNote } from '../readiness/BluetoothNote';
import { TestAlarmButton } from '../readiness/TestAlarmButton';
import { UnitsControl } from '../settings/UnitsControl';
import { useBoatForm } from '../settings/useBoatForm';
import { OnboardingStep, type StepProps } from './OnboardingStep';
import { PermissionsStep } from './PermissionsStep';

function WelcomeStep(props: StepProps): ReactElement {
  const { t } = useTranslator();
  return (
    <OnboardingStep
      {...props}
      icon="anchor"
      title={t('onboarding.welcomeTitle')}
      body={t('onboarding.welcomeBody')}
      nextLabel={t('onboarding.accept')}
    >
      <Section>
        <ListRow icon="lifebuoy" title={t('about.seamanshipTitle')} detail={t('about.seamanship')} />
      </Section>
    </OnboardingStep>
  );
}

function BoatStep(props: StepProps): ReactElement {
  const { t } = useTranslator();
  const { inputs, saveFields } = useBoatForm();

  function saveAndContinue(): void {
    if (saveFields(['boatLengthM'])) props.onNext();
  }

  return (
    <OnboardingStep
      {...props}
      onNext={saveAndContinue}
      icon="sail-boat"
      title={t('onboarding.boatTitle')}
      body={t('onboarding.boatBody')}
      nextLabel={t('common.continue')}
    >
      <UnitsControl />
      <View>
        <NumberField input={inputs.boatLengthM} />
      </View>
      <FieldError input={inputs.boatLengthM} />
    </OnboardingStep>
  );
}

function AlarmTestStep(props: StepProps): ReactElement {
  const { t } = useTranslator();
  return (
    <OnboardingStep
      {...props}
      icon="bell-ring-outline"
      title={t('onboarding.testTitle')}
      body={t('onboarding.testBody')}
      nextLabel={t('onboarding.finish')}
    >
      <View>
        <TestAlarmButton />
      </View>
      <BluetoothNote />
    </OnboardingStep>
  );
}

export const ONBOARDING_STEPS: readonly ComponentType<StepProps>[] = [
  WelcomeStep,
  BoatStep,
  PermissionsStep,
  AlarmTestStep,
];
