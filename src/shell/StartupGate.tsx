import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { NewerDatabaseError } from '../lib/db/database';
import { useServices } from '../store/ServicesContext';
import { ICON_FONTS } from '../ui/Icon';
import { Loading } from '../ui/Loading';
import { DatabaseFailureScreen } from './DatabaseFailureScreen';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...ICON_FONTS,
};

/** Shows `children` once the stored watch and the fonts are loaded. */
export function StartupGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { foreground, devices, stores } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [phase, setPhase] = useState<'opening' | 'open' | 'failed' | 'newerDatabase'>('opening');
  // Without its fonts the app is still usable, in the system's.
  const isLoading = phase === 'opening' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (phase !== 'opening') return;
    foreground.openApp().then(
      () => setPhase('open'),
      (error: unknown) => {
        console.error('opening the app failed', error);
        setPhase(error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed');
      },
    );
  }, [foreground, phase]);

  // The location task retries the database with each fix. A watch that it restores needs its screens.
  useEffect(() => {
    if (phase !== 'failed') return;
    return stores.watch.subscribe(({ watch }, previousModel) => {
      if (watch && !previousModel.watch) setPhase('opening');
    });
  }, [stores, phase]);

  useEffect(() => {
    if (!isLoading) devices.system.hideSplashScreen();
  }, [devices, isLoading]);

  if (isLoading) return <Loading />;
  if (phase === 'open') return children;
  return <DatabaseFailureScreen isNewerVersion={phase === 'newerDatabase'} onRetry={() => setPhase('opening')} />;
}
