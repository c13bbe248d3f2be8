// The part of `Devices` that reads and opens the phone's own settings.
import type { Unsubscribe } from './devices';

export type SystemSettingsPage = 'app' | 'location' | 'notifications' | 'batteryOptimisation' | 'lowPower' | 'sound';

export interface ClockSettings {
  /** The phone's 12-hour or 24-hour setting. */
  readonly hourCycle: 'h12' | 'h23';
  /** The IANA name, or null if the phone reports none. */
  readonly timeZone: string | null;
}

export interface SystemServices {
  readonly appVersion: string;
  /** False if `openSettings` can open only the app's own page. */
  readonly canOpenDeviceSettings: boolean;
  /** Opens the closest page that the platform allows. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  copyText(text: string): Promise<void>;
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
  getClockSettings(): ClockSettings;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
