// The words for a first-night check, shared by the screen and the report.
import type { Translator } from '../../i18n/translator';
import type { NightCheck } from '../../lib/nightCheck/nightCheck';
import {
  NIGHT_CHECK_STEPS,
  scoreNightCheck,
  type NightCheckResult,
  type NightCheckStep,
} from '../../lib/nightCheck/scoreNightCheck';

export interface StepDescription {
  readonly step: NightCheckStep;
  readonly result: NightCheckResult;
  readonly title: string;
  readonly detail: string;
}

/** `check` is null before the first one starts. */
export function describeSteps(check: NightCheck | null, translator: Translator): StepDescription[] {
  const score = check && scoreNightCheck(check);
  return NIGHT_CHECK_STEPS.map((step) => {
    const result = score?.[step] ?? 'incomplete';
    const title = translator.t(`nightCheck.${step}Title`);
    return { step, result, title, detail: describeDetail(check, step, result, translator) };
  });
}

function describeDetail(
  check: NightCheck | null,
  step: NightCheckStep,
  result: NightCheckResult,
  { t, formatDuration }: Translator,
): string {
  if (check?.lockedFixCount === 0 && step === 'fixes' && result === 'failed')
    return t('nightCheck.fixesMissing', { gap: formatDuration(check.longestGapMs) });
  if (check && step === 'fixes' && check.lockedFixCount > 0) {
    return t('nightCheck.fixesFigures', {
      count: check.lockedFixCount,
      duration: formatDuration(check.lockedDurationMs),
      gap: formatDuration(check.longestGapMs),
    });
  }
  if (!check || step === 'fixes' || result === 'incomplete')
    return t(check?.phase === 'finished' ? 'nightCheck.notTested' : `nightCheck.${step}Instruction`);
  if (result === 'passed') return t(`nightCheck.${step}Passed`);
  if (step === 'action') return t('nightCheck.actionFailed');
  const delay = formatDuration(check.watchdogDelayMs);
  return t(check.hasWatchdogFired ? 'nightCheck.watchdogLate' : 'nightCheck.watchdogMissing', { delay });
}

/** The body of a failed check is the advice for each failed step. */
export function describeVerdict(check: NightCheck, { t }: Translator): { title: string; body: string } {
  const score = scoreNightCheck(check);
  const advice = NIGHT_CHECK_STEPS.filter((step) => score[step] === 'failed').map((step) =>
    t(`nightCheck.${step}Advice`),
  );
  return {
    title: t(`nightCheck.${score.verdict}Title`),
    body: score.verdict === 'failed' ? advice.join('\n') : t(`nightCheck.${score.verdict}Body`),
  };
}

export function formatStartTime({ startedAtMs }: NightCheck, { formatDate }: Translator): string {
  return `${formatDate(startedAtMs, 'date')} · ${formatDate(startedAtMs, 'time')}`;
}

export function formatReport(check: NightCheck, translator: Translator): string {
  const { t } = translator;
  const { title, body } = describeVerdict(check, translator);
  const header = [
    `Swingroom ${check.appVersion} · ${t('nightCheck.title')}`,
    check.deviceDescription,
    formatStartTime(check, translator),
  ];
  const steps = describeSteps(check, translator).map(
    (step) => `${step.title}: ${t(`nightCheck.${step.result}`)}\n${step.detail}`,
  );
  return [header.join('\n'), `${title}\n${body}`, ...steps].join('\n\n');
}
