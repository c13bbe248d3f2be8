import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmFooter } from '../features/alarm/AlarmFooter';
import { AlarmHeadline } from '../features/alarm/AlarmHeadline';
import { useAlarmColors } from '../features/alarm/useAlarmColors';
import { AccessButton } from '../features/readiness/AccessButton';
import { useMissingAccess } from '../features/readiness/useReadiness';
import { useScopedState } from '../features/watch/useScopedState';
import { WatchChart } from '../features/watch/WatchChart';
import { WatchPosition } from '../features/watch/WatchPosition';
import { WatchSheet, type WatchSheetName } from '../features/watch/WatchSheet';
import { listDisplayedAlarms } from '../lib/watch/selectors';
import { useWatch } from '../store/hooks';
import { RADII } from '../theme/tokens';
import { Page } from '../ui/Page';

const ignoreBack = (): void => undefined;

export function AlarmScreen(): ReactElement | null {
  const alarms = useWatch(listDisplayedAlarms) ?? [];
  const [leadingAlarm] = alarms;
  const colors = useAlarmColors(leadingAlarm?.kind);
  const missingAccess = useMissingAccess();
  // A sheet belongs to the alarm under which it was opened, so it never covers a more severe one.
  const [sheetName, setSheetName] = useScopedState<WatchSheetName>(leadingAlarm?.id);
  usePreventRemove(leadingAlarm !== undefined, ignoreBack);
  if (!leadingAlarm) return null;

  return (
    <View style={styles.screen}>
      <StatusBar style={colors.statusBarStyle} />
      <Page
        backgroundColor={colors.background}
        footer={<AlarmFooter alarms={alarms} colors={colors} onOpenSheet={setSheetName} />}
      >
        <AlarmHeadline alarm={leadingAlarm} color={colors.foreground} />
        {missingAccess && (
          <View>
            <AccessButton missingAccess={missingAccess} />
          </View>
        )}
        <View style={styles.chart}>
          <WatchChart isInteractive={false} />
        </View>
        <WatchPosition color={colors.foreground} />
      </Page>
      {sheetName && <WatchSheet name={sheetName} onChange={setSheetName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chart: { flexGrow: 1, minHeight: 116, borderRadius: RADII.sheet, overflow: 'hidden' },
});
