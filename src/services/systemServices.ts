// The part of `Devices` that reads and opens the phone's own settings.
import type { Unsubscribe } from './devices';

export type SystemSettingsPage = 'app' | 'location' | 'notifications' | 'batteryOptimisation' | 'lowPower' | 'sound';

export interface SystemServices {
  readonly appVersion: string;
  /** False if `openSettings` can open only the app's own page. */
  readonly canOpenDeviceSettings: boolean;
  /** Opens the closest page that the platform allows. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  copyText(text: string): Promise<void>;
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
