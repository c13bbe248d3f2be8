import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchChart } from '../features/watch/WatchChart';
import { useTranslator } from '../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM } from '../lib/geo/geodesy';
import { useWatch } from '../store/hooks';
import { usePalette } from '../theme/ThemeContext';
import { Banner } from '../ui/Banner';
import { Button, ButtonRow } from '../ui/Button';
import { SheetPanel } from '../ui/Sheet';
import { StatRow, StatTile } from '../ui/StatTile';

export function CentreOfferScreen(): ReactElement | null {
  const { t, formatDirection, formatLength, formatLengthValue, lengthUnit } = useTranslator();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sendCommand = useSendCommand();
  const offer = useWatch((watch) => watch.offer);
  const circle = useWatch((watch) => watch.circle);
  const isBoatOutside = useWatch(
    (watch) => watch.offer && computeDistanceM(watch.offer.position, watch.fix) > watch.circle.radiusM,
  );

  function answerOffer(isAccepted: boolean): void {
    if (offer) sendCommand({ type: 'answerOffer', estimateId: offer.id, isAccepted });
  }
  usePreventRemove(offer !== null, () => answerOffer(false));
  if (!offer || !circle) return null;

  const offsetM = computeDistanceM(circle.centre, offer.position);
  const bearingDeg = computeBearingDeg(circle.centre, offer.position);
  const formatRoomLabel = (directionDeg: number): string =>
    t('offer.room', { direction: formatDirection(directionDeg) });

  return (
    <View style={[styles.screen, { backgroundColor: palette.water }]}>
      <WatchChart
        overrides={{ offeredCircle: { centre: offer.position, radiusM: circle.radiusM } }}
        topInset={insets.top}
        style={styles.chart}
      />
      <SheetPanel
        title={t('offer.title', { distance: formatLength(offsetM) })}
        body={t('offer.body')}
        onClose={() => answerOffer(false)}
        footer={
          <ButtonRow>
            <Button label={t('offer.keep')} onPress={() => answerOffer(false)} />
            <Button label={t('offer.accept')} variant="primary" onPress={() => answerOffer(true)} />
          </ButtonRow>
        }
      >
        {isBoatOutside && <Banner tone="danger" icon="alert" text={t('offer.boatOutside')} />}
        <StatRow>
          <StatTile
            label={formatRoomLabel(bearingDeg)}
            value={`+${formatLengthValue(offsetM)}`}
            unit={lengthUnit}
            color={palette.success}
          />
          <StatTile
            label={formatRoomLabel(bearingDeg + 180)}
            value={`−${formatLengthValue(offsetM)}`}
            unit={lengthUnit}
            color={palette.warning}
          />
        </StatRow>
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chart: { minHeight: 180 },
});
