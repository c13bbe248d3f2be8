import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentreOfferPanel } from '../features/watch/CentreOfferPanel';
import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchChart } from '../features/watch/WatchChart';
import { getSuggestedRadiusM } from '../lib/watch/rules/offer';
import { useWatch } from '../store/hooks';
import { usePalette } from '../theme/ThemeContext';

export function CentreOfferScreen(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sendCommand = useSendCommand();
  const offer = useWatch((watch) => watch.swing.offer);
  const circle = useWatch((watch) => watch.circle);
  const suggestedRadiusM = useWatch((watch) => watch.swing.offer && getSuggestedRadiusM(watch, watch.swing.offer));
  // Consent applies to one value, so it lapses if a newer offer suggests another.
  const [consentedRadiusM, setConsentedRadiusM] = useState<number | null>(null);
  const radiusM = consentedRadiusM !== null && consentedRadiusM === suggestedRadiusM ? consentedRadiusM : undefined;

  function answerOffer(isAccepted: boolean): void {
    if (offer) sendCommand({ type: 'answerOffer', estimateId: offer.id, isAccepted, radiusM });
  }
  usePreventRemove(offer !== null, () => answerOffer(false));
  if (!offer || !circle) return null;

  const offeredCircle = { centre: offer.position, radiusM: radiusM ?? circle.radiusM };
  return (
    <View style={[styles.screen, { backgroundColor: palette.water }]}>
      <WatchChart overrides={{ offeredCircle }} topInset={insets.top} style={styles.chart} />
      <CentreOfferPanel
        currentCircle={circle}
        offeredCircle={offeredCircle}
        suggestedRadiusM={suggestedRadiusM}
        onRadiusConsent={(isGiven) => setConsentedRadiusM(isGiven ? suggestedRadiusM : null)}
        onAnswer={answerOffer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chart: { minHeight: 180 },
});
