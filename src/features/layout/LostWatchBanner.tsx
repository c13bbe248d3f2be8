import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { useWatchModel } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useRunAction } from '../../ui/useRunAction';

/** It cannot be closed: the watchdog sounds until the user stops the watch. */
export function LostWatchBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { watch } = useServices();
  const runAction = useRunAction();
  if (!useWatchModel((model) => model.isWatchLost)) return null;
  return (
    <View style={styles.group}>
      <Banner tone="danger" icon="bell-off-outline" text={t('fault.watchLost')} />
      <Button
        label={t('stop.confirm')}
        variant="destructive"
        onPress={() => runAction(watch.sendCommand({ type: 'stop' }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', gap: SPACING.sm },
});
