import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getDisplayedAlarm } from '../lib/watch/selectors';
import { AboutScreen } from '../screens/AboutScreen';
import { AlarmScreen } from '../screens/AlarmScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CentreOfferScreen } from '../screens/CentreOfferScreen';
import { EditCircleScreen } from '../screens/EditCircleScreen';
import { EditZonesScreen } from '../screens/EditZonesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { LogEntryScreen } from '../screens/LogEntryScreen';
import { LogListScreen } from '../screens/LogListScreen';
import { NightCheckScreen } from '../screens/NightCheckScreen';
import { SavedChartsScreen } from '../screens/SavedChartsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetWatchScreen } from '../screens/SetWatchScreen';
import { RouteProviders } from '../shell/RouteProviders';
import { useWatchModel } from '../store/hooks';
import { isDarkTheme } from '../theme/palettes';
import { usePalette, useThemeName } from '../theme/ThemeContext';
import { useReducedMotion } from '../ui/useReducedMotion';
import { ModalDeferralContext } from './ModalDeferralContext';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * The watch state decides which routes exist. A route that stops existing leaves the stack, so the Alarm and the Centre
 * Offer close only when the engine says so, and no other code navigates away from them.
 */
export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { background } = usePalette();
  const baseTheme = isDarkTheme(useThemeName()) ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }), [baseTheme, background]);
  const isMotionReduced = useReducedMotion();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = (): void => setRouteName(navigationRef.getCurrentRoute()?.name);

  const [areModalsDeferred, setModalsDeferred] = useState(false);
  const { isWatchRunning, isInterrupted, hasAlarm, hasOffer } = useWatchModel(({ watch }) => {
    const alarm = watch && getDisplayedAlarm(watch);
    return {
      isWatchRunning: watch !== null,
      isInterrupted: Boolean(watch?.pause ?? watch?.away),
      hasAlarm: alarm !== null && (alarm.sound === 'repeating' || !areModalsDeferred),
      hasOffer: watch !== null && watch.swing.offer !== null && !areModalsDeferred,
    };
  });
  const isOfferDue = hasOffer && !hasAlarm && routeName !== 'EditCircle' && routeName !== 'EditZones';

  // Weighing, re-anchoring and going ashore can start on the Alarm screen above any route, and their controls are on Home.
  useEffect(() => {
    if (isInterrupted && navigationRef.isReady()) navigationRef.navigate('Home', undefined, { pop: true });
  }, [isInterrupted, navigationRef]);

  useEffect(() => {
    const modalName = hasAlarm ? 'Alarm' : isOfferDue && 'CentreOffer';
    if (!modalName || routeName === undefined || routeName === modalName) return;
    Keyboard.dismiss();
    navigationRef.navigate(modalName, undefined, { pop: true });
  }, [hasAlarm, isOfferDue, navigationRef, routeName]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <ModalDeferralContext value={setModalsDeferred}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          screenLayout={({ children }) => <RouteProviders>{children}</RouteProviders>}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          {/* The swipe back would compete with the radius slider and with dragging the anchor. */}
          {isWatchRunning ? (
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="EditCircle" component={EditCircleScreen} />
              <Stack.Screen name="EditZones" component={EditZonesScreen} />
            </Stack.Group>
          ) : (
            <Stack.Screen name="SetWatch" component={SetWatchScreen} options={{ gestureEnabled: false }} />
          )}
          {/* From iOS 26 the swipe back starts anywhere, and would compete with maps, the distance strip and photos. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="LogList" component={LogListScreen} />
            <Stack.Screen name="LogEntry" component={LogEntryScreen} />
            <Stack.Screen name="SavedCharts" component={SavedChartsScreen} />
          </Stack.Group>
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="NightCheck" component={NightCheckScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          {hasOffer && !hasAlarm && (
            <Stack.Screen
              name="CentreOffer"
              component={CentreOfferScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
          )}
          {hasAlarm && (
            <Stack.Screen
              name="Alarm"
              component={AlarmScreen}
              options={{ presentation: 'fullScreenModal', animation: 'none', gestureEnabled: false }}
            />
          )}
        </Stack.Navigator>
      </ModalDeferralContext>
    </NavigationContainer>
  );
}
