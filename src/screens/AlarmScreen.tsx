import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AcknowledgeButton } from '../features/alarm/AcknowledgeButton';
import { AlarmHeadline } from '../features/alarm/AlarmHeadline';
import { AlarmPosition } from '../features/alarm/AlarmPosition';
import { ResetCentreSheet } from '../features/alarm/ResetCentreSheet';
import { useAlarmColors } from '../features/alarm/useAlarmColors';
import { AccessButton } from '../features/readiness/AccessButton';
import { useMissingAccess } from '../features/readiness/useReadiness';
import { StopSheet } from '../features/watch/StopSheet';
import { WatchChart } from '../features/watch/WatchChart';
import { useTranslator } from '../i18n/TranslatorContext';
import { getAcknowledgementEffect, getDisplayedAlarm } from '../lib/watch/selectors';
import { useWatch } from '../store/hooks';
import { RADII } from '../theme/tokens';
import { Button, ButtonRow } from '../ui/Button';
import { Page } from '../ui/Page';

const ignoreBack = (): void => undefined;

export function AlarmScreen(): ReactElement | null {
  const { t } = useTranslator();
  const alarm = useWatch(getDisplayedAlarm);
  const isSilenceTemporary = alarm !== null && getAcknowledgementEffect(alarm) === 'silence';
  const colors = useAlarmColors(alarm?.kind);
  const missingAccess = useMissingAccess();
  const [openSheet, setOpenSheet] = useState<'reset' | 'stop' | null>(null);
  usePreventRemove(alarm !== null, ignoreBack);
  if (!alarm) return null;

  const outline = { background: colors.background, border: colors.foreground, text: colors.foreground };
  return (
    <View style={styles.screen}>
      <StatusBar style={colors.statusBarStyle} />
      <Page
        backgroundColor={colors.background}
        footer={
          <>
            <AcknowledgeButton
              kinds={[alarm.kind]}
              hint={t(isSilenceTemporary ? 'alarm.silenceHint' : 'alarm.dismissHint')}
              colors={colors}
            />
            <ButtonRow>
              <Button label={t('alarm.reset')} variant={outline} onPress={() => setOpenSheet('reset')} />
              <Button label={t('stop.confirm')} variant={outline} onPress={() => setOpenSheet('stop')} />
            </ButtonRow>
          </>
        }
      >
        <AlarmHeadline alarm={alarm} color={colors.foreground} />
        {alarm.kind === 'blind' && missingAccess && (
          <View>
            <AccessButton missingAccess={missingAccess} />
          </View>
        )}
        <View style={styles.chart}>
          <WatchChart isInteractive={false} />
        </View>
        <AlarmPosition color={colors.foreground} />
      </Page>
      {openSheet === 'reset' && <ResetCentreSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'stop' && <StopSheet onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chart: { flexGrow: 1, minHeight: 140, borderRadius: RADII.sheet, overflow: 'hidden' },
});
