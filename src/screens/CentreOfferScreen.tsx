import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentreOfferPanel } from '../features/watch/CentreOfferPanel';
import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchChart } from '../features/watch/WatchChart';
import { useWatch } from '../store/hooks';
import { usePalette } from '../theme/ThemeContext';

export function CentreOfferScreen(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sendCommand = useSendCommand();
  const offer = useWatch((watch) => watch.swing.offer);
  const circle = useWatch((watch) => watch.circle);

  function answerOffer(isAccepted: boolean): void {
    if (offer) sendCommand({ type: 'answerOffer', estimateId: offer.id, isAccepted });
  }
  usePreventRemove(offer !== null, () => answerOffer(false));
  if (!offer || !circle) return null;

  const offeredCircle = { centre: offer.position, radiusM: circle.radiusM };
  return (
    <View style={[styles.screen, { backgroundColor: palette.water }]}>
      <WatchChart overrides={{ offeredCircle }} topInset={insets.top} style={styles.chart} />
      <CentreOfferPanel currentCentre={circle.centre} offeredCircle={offeredCircle} onAnswer={answerOffer} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chart: { minHeight: 180 },
});
