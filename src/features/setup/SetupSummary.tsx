import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { computeBowAboveSeabedM } from '../../lib/setup/chainPlan';
import { useSettings } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { useLivePosition } from '../position/useLivePosition';
import { useMissingPositionAccess } from '../position/useMissingPositionAccess';
import { RadiusSummary } from './RadiusSummary';
import type { SetupForm } from './useSetupForm';

interface Props {
  readonly form: SetupForm;
  readonly alarmRadiusM: number | undefined;
}

/** The circle that the form describes, or the reason why there is none. */
export function SetupSummary({ form, alarmRadiusM }: Props): ReactElement {
  const { t, formatDirection, formatLength, formatNumber } = useTranslator();
  const { bowHeightM } = useSettings();
  const { currentFix } = useLivePosition();
  const missingAccess = useMissingPositionAccess();

  if (missingAccess) return <Banner tone="danger" icon="crosshairs-off" text={t(`access.${missingAccess}Title`)} />;
  if (!currentFix) return <Caption text={t('gps.waitingHint')} />;
  if (!form.setup || alarmRadiusM === undefined)
    return <Caption text={t(form.drop ? 'setup.classicDropHint' : 'setup.classicHint')} />;

  const { circle, bearingDeg, chainM, depthM } = form.setup;
  if (bearingDeg === null || chainM === null || depthM === null)
    return <RadiusSummary advice={form.simple.advice} alarmRadiusM={alarmRadiusM} />;

  const geometry = t(form.classic.tideFallM > 0 ? 'setup.classicTideSummary' : 'setup.classicSummary', {
    distance: formatLength(computeDistanceM(circle.centre, currentFix)),
    direction: formatDirection(bearingDeg),
    radius: formatLength(circle.radiusM),
    alarmDistance: formatLength(alarmRadiusM),
  });
  const scopeRatio = chainM / computeBowAboveSeabedM(depthM + (form.planInput.tideRiseM ?? 0), bowHeightM);
  return <Caption text={`${geometry} · ${t('setup.scope', { ratio: formatNumber(scopeRatio) })}`} />;
}

function Caption({ text }: { readonly text: string }): ReactElement {
  return (
    <Text variant="caption" isSecondary>
      {text}
    </Text>
  );
}
