import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NightCheckActions } from '../features/nightCheck/NightCheckActions';
import { NightCheckIntro } from '../features/nightCheck/NightCheckIntro';
import { NightCheckProgress } from '../features/nightCheck/NightCheckProgress';
import { NightCheckSteps } from '../features/nightCheck/NightCheckSteps';
import { NightCheckVerdict } from '../features/nightCheck/NightCheckVerdict';
import { ReadinessSheet } from '../features/readiness/ReadinessSheet';
import { ReadinessSummary } from '../features/readiness/ReadinessSummary';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../store/ServicesContext';
import { SPACING } from '../theme/tokens';
import { useIsCovered } from '../ui/ModalLayer';
import { Screen, ScreenContent, useContentStyle } from '../ui/Screen';

export function NightCheckScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const isCovered = useIsCovered();
  const check = useStore(useServices().stores.nightCheck, (model) => model.check);
  const [isReadinessOpen, setReadinessOpen] = useState(false);

  return (
    <Screen title={t('nightCheck.title')} onBack={navigation.goBack}>
      <ScreenContent>
        {!check && <NightCheckIntro />}
        {check &&
          (check.phase === 'finished' ? <NightCheckVerdict check={check} /> : <NightCheckProgress check={check} />)}
        <ReadinessSummary isWatching={false} onPress={() => setReadinessOpen(true)} />
        <NightCheckSteps check={check} />
      </ScreenContent>
      <View aria-hidden={isCovered} style={[contentStyle, styles.footer]}>
        <NightCheckActions check={check} />
      </View>
      {isReadinessOpen && <ReadinessSheet onClose={() => setReadinessOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, gap: SPACING.sm, paddingTop: SPACING.sm },
});
