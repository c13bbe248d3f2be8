import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaFrame } from 'react-native-safe-area-context';

import { BaseMapContext } from '../features/chart/BaseMapContext';
import { LogQueryProvider } from '../features/log/LogQueryProvider';
import { TranslatorContext } from '../i18n/TranslatorContext';
import { useSettingsModel } from '../store/hooks';
import { CompactContext, isCompactFrame } from '../theme/CompactContext';
import { isDarkTheme, PALETTES, type ThemeName } from '../theme/palettes';
import { ThemeContext } from '../theme/ThemeContext';
import { ToastProvider } from '../ui/Toast';
import { useSunsetNightMode } from './useSunsetNightMode';

export function AppProviders({ children }: { readonly children: ReactNode }): ReactElement {
  useSunsetNightMode();
  const baseMap = useSettingsModel(({ settings: { chartLayer, areSeamarksShown } }) => ({
    chartLayer,
    areSeamarksShown,
  }));
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const translator = useSettingsModel((model) => model.translator);
  const themeName = useSettingsModel(({ settings: { theme, isNightMode } }): ThemeName => {
    if (isNightMode) return 'night';
    return theme === 'system' ? systemTheme : theme;
  });

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: PALETTES[themeName].background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={themeName}>
          <TranslatorContext value={translator}>
            <StatusBar style={isDarkTheme(themeName) ? 'light' : 'dark'} />
            <CompactProvider>
              <BaseMapContext value={baseMap}>
                <ToastProvider>
                  <LogQueryProvider>{children}</LogQueryProvider>
                </ToastProvider>
              </BaseMapContext>
            </CompactProvider>
          </TranslatorContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function CompactProvider({ children }: { readonly children: ReactNode }): ReactElement {
  return <CompactContext value={isCompactFrame(useSafeAreaFrame())}>{children}</CompactContext>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
