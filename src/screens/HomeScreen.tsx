import type { ReactElement } from 'react';

import { useSettingsModel, useWatchModel } from '../store/hooks';
import { MapScreen } from './MapScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { WatchActiveScreen } from './WatchActiveScreen';

/** The root of the stack. A running watch replaces the Map, so no back gesture can leave it. */
export function HomeScreen(): ReactElement {
  const isWatchRunning = useWatchModel((model) => model.watch !== null);
  const isOnboarded = useSettingsModel((model) => model.settings.isOnboarded);
  if (isWatchRunning) return <WatchActiveScreen />;
  return isOnboarded ? <MapScreen /> : <OnboardingScreen />;
}
