import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { SwingPicture } from './SwingPicture';

export interface StepProps {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onNext: () => void;
  readonly onBack: () => void;
}

interface Props extends StepProps {
  readonly icon: IconName;
  readonly title: string;
  readonly body: string;
  readonly nextLabel: string;
  readonly children: ReactNode;
}

export function OnboardingStep({
  stepIndex,
  stepCount,
  onNext,
  onBack,
  icon,
  title,
  body,
  nextLabel,
  children,
}: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  return (
    <Page footer={<Button label={nextLabel} variant="primary" onPress={onNext} />}>
      <View style={styles.header}>
        <View style={styles.corner}>{stepIndex > 0 && <BackButton onBack={onBack} />}</View>
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.step', { step: stepIndex + 1, total: stepCount })}
          style={styles.progress}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index <= stepIndex ? palette.primary : `${palette.outline}55` },
              ]}
            />
          ))}
        </View>
        <View style={styles.corner} />
      </View>
      <View style={styles.picture}>
        <SwingPicture icon={icon} />
      </View>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text isSecondary>{body}</Text>
      {children}
    </Page>
  );
}

function BackButton({ onBack }: Pick<StepProps, 'onBack'>): ReactElement {
  const { t } = useTranslator();
  useHardwareBack(onBack);
  return <IconButton icon="arrow-left" label={t('common.back')} isPlain onPress={onBack} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.sm, marginHorizontal: -SPACING.md },
  corner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  progress: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  segment: { width: 32, height: 4, borderRadius: RADII.pill },
  picture: { flexGrow: 1 },
});
