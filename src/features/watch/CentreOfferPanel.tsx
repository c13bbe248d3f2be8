import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM, type LatLon } from '../../lib/geo/geodesy';
import { isOutsideCircle } from '../../lib/watch/boundary';
import type { Circle } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { SheetPanel } from '../../ui/Sheet';
import { StatRow, StatTile } from '../../ui/StatTile';

interface Props {
  readonly currentCentre: LatLon;
  readonly offeredCircle: Circle;
  readonly onAnswer: (isAccepted: boolean) => void;
}

export function CentreOfferPanel({ currentCentre, offeredCircle, onAnswer }: Props): ReactElement {
  const { t, formatDirection, formatLength, formatLengthValue, lengthUnit } = useTranslator();
  const palette = usePalette();
  const wouldExcludeBoat = useWatch((watch) => isOutsideCircle(offeredCircle, watch.fix));
  const offsetM = computeDistanceM(currentCentre, offeredCircle.centre);
  const bearingDeg = computeBearingDeg(currentCentre, offeredCircle.centre);
  const formatMarginLabel = (directionDeg: number): string =>
    t('offer.room', { direction: formatDirection(directionDeg) });

  return (
    <SheetPanel
      title={t('offer.title', { distance: formatLength(offsetM) })}
      body={t('offer.body')}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonRow>
          <Button label={t('offer.keep')} onPress={() => onAnswer(false)} />
          <Button label={t('offer.accept')} variant="primary" onPress={() => onAnswer(true)} />
        </ButtonRow>
      }
    >
      {wouldExcludeBoat && <Banner tone="danger" icon="alert" text={t('offer.boatOutside')} />}
      <StatRow>
        <StatTile
          label={formatMarginLabel(bearingDeg)}
          value={`+${formatLengthValue(offsetM)}`}
          unit={lengthUnit}
          color={palette.success}
        />
        <StatTile
          label={formatMarginLabel(bearingDeg + 180)}
          value={`−${formatLengthValue(offsetM)}`}
          unit={lengthUnit}
          color={palette.warning}
        />
      </StatRow>
    </SheetPanel>
  );
}
