import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getWatchdogDueTimeMs, REQUIRED_LOCKED_DURATION_MS, type NightCheck } from '../../lib/nightCheck/nightCheck';
import { useDeviceModel } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/StatTile';
import { Text } from '../../ui/Text';

/** What the user has to do now, and for how long. */
export function NightCheckProgress({ check }: { readonly check: NightCheck }): ReactElement {
  const { t, formatCountdown } = useTranslator();
  const nowMs = useDeviceModel((model) => model.nowMs);
  const watchdogStep = check.hasWatchdogFired ? 'action' : 'watchdog';
  const step = check.phase === 'fixes' ? 'fixes' : watchdogStep;
  const remainingMs =
    step === 'fixes' ? REQUIRED_LOCKED_DURATION_MS - check.lockedDurationMs : getWatchdogDueTimeMs(check) - nowMs;

  return (
    <Card style={styles.card}>
      <Text variant="title" role="heading" aria-live="polite">
        {t(`nightCheck.${step}Prompt`)}
      </Text>
      <Text isSecondary>{t(`nightCheck.${step}PromptBody`)}</Text>
      {step !== 'action' && remainingMs > 0 && (
        <Figure label={t(`nightCheck.${step}Countdown`)} value={formatCountdown(remainingMs)} variant="display" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
