import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM } from '../../lib/geo/geodesy';
import { isOutsideCircle } from '../../lib/watch/boundary';
import { MIN_CENTRE_MOVE_M } from '../../lib/watch/circle';
import type { Circle } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { SwitchRow } from '../../ui/ListRow';
import { SheetPanel } from '../../ui/Sheet';
import { StatRow, StatTile } from '../../ui/StatTile';

interface Props {
  readonly currentCircle: Circle;
  /** It has `suggestedRadiusM` only with the user's consent. */
  readonly offeredCircle: Circle;
  readonly suggestedRadiusM: number | null;
  readonly onRadiusConsent: (isGiven: boolean) => void;
  readonly onAnswer: (isAccepted: boolean) => void;
}

export function CentreOfferPanel({
  currentCircle,
  offeredCircle,
  suggestedRadiusM,
  onRadiusConsent,
  onAnswer,
}: Props): ReactElement {
  const { t, formatLength } = useTranslator();
  const wouldExcludeBoat = useWatch((watch) => isOutsideCircle(offeredCircle, watch.fix));
  const offsetM = computeDistanceM(currentCircle.centre, offeredCircle.centre);
  const bearingDeg = computeBearingDeg(currentCircle.centre, offeredCircle.centre);
  const radiusChangeM = offeredCircle.radiusM - currentCircle.radiusM;
  const isRadiusOnly = suggestedRadiusM !== null && offsetM < MIN_CENTRE_MOVE_M;
  const radiusKey = suggestedRadiusM !== null && suggestedRadiusM > currentCircle.radiusM ? 'widen' : 'tighten';

  return (
    <SheetPanel
      title={isRadiusOnly ? t('watch.reopenOffer') : t('offer.title', { distance: formatLength(offsetM) })}
      body={isRadiusOnly ? undefined : t('offer.body')}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonRow>
          <Button label={t('offer.keep')} onPress={() => onAnswer(false)} />
          <Button
            label={t('offer.accept')}
            variant="primary"
            isDisabled={isRadiusOnly && radiusChangeM === 0}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      }
    >
      {wouldExcludeBoat && <Banner tone="danger" icon="alert" text={t('offer.boatOutside')} />}
      {!isRadiusOnly && (
        <StatRow>
          <MarginChangeTile bearingDeg={bearingDeg} changeM={radiusChangeM + offsetM} />
          <MarginChangeTile bearingDeg={bearingDeg + 180} changeM={radiusChangeM - offsetM} />
        </StatRow>
      )}
      {suggestedRadiusM !== null && (
        <SwitchRow
          title={t(`offer.${radiusKey}`, { radius: formatLength(suggestedRadiusM) })}
          detail={t(`offer.${radiusKey}Detail`, { radius: formatLength(currentCircle.radiusM) })}
          isOn={offeredCircle.radiusM === suggestedRadiusM}
          onChange={onRadiusConsent}
        />
      )}
    </SheetPanel>
  );
}

function MarginChangeTile({
  bearingDeg,
  changeM,
}: {
  readonly bearingDeg: number;
  readonly changeM: number;
}): ReactElement {
  const { t, formatDirection, formatLengthValue, lengthUnit } = useTranslator();
  const palette = usePalette();
  return (
    <StatTile
      label={t('offer.room', { direction: formatDirection(bearingDeg) })}
      value={`${changeM < 0 ? '−' : '+'}${formatLengthValue(Math.abs(changeM))}`}
      unit={lengthUnit}
      color={changeM < 0 ? palette.warning : palette.success}
    />
  );
}
