import type { SetupPreset } from '../lib/setup/preset';

export type RootStackParamList = {
  Home: undefined;
  SetWatch: { preset: SetupPreset | null } | undefined;
  EditCircle: undefined;
  LogList: undefined;
  LogEntry: { logEntryId: string; isEditing?: boolean };
  Settings: undefined;
  EditZones: undefined;
  SavedCharts: undefined;
  NightCheck: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
  CentreOffer: undefined;
  Alarm: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
