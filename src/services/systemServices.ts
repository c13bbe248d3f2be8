// The part of `Devices` that reads and opens the phone's own settings.
import type { PhonePlatform } from '../lib/readiness';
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
  readonly platform: PhonePlatform;
  /** For example "Android 16, Pixel 8". It identifies no person or device. */
  readonly deviceDescription: string;
  /** False while the phone is locked, another app is in front, or the runtime is headless. */
  isAppActive(): boolean;
  /** On iOS, every page is the app's own. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens the share sheet. Dismissing it is no error. */
  shareText(text: string): Promise<void>;
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
  getClockSettings(): ClockSettings;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
