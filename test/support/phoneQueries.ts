// Read-only queries of a test phone: its notifications, audio, location task, reported faults and database rows.
import type { TestPhone } from './testPhone';

/** Seconds since the phone was created at which a notification of `kind` sounded. */
export const listSoundTimesS = (phone: TestPhone, kind: string): number[] =>
  phone.soundedNotifications.filter((sounded) => sounded.kind === kind).map(({ elapsedMs }) => elapsedMs / 1000);

export const listPresented = (phone: TestPhone, kind?: string) =>
  phone.notifier.tray.getState().notifications.filter((notification) => !kind || notification.kind === kind);

export const listFaults = (phone: TestPhone) => phone.getServices().stores.fault.getState().faults;

export const countRows = (phone: TestPhone, table: string): number =>
  phone.sqlite.selectRows<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${table}`)[0].rowCount;

export const getStoredStatus = (phone: TestPhone) => phone.sqlite.selectRows('SELECT state FROM Watch').at(-1)?.state;

/** Everything that a watch keeps running on the phone. */
export const getOutputs = (phone: TestPhone) => ({
  presentedKinds: listPresented(phone).map(({ kind }) => kind),
  scheduledKinds: phone.notifier.listScheduled().map(({ kind }) => kind),
  loopingSoundId: phone.soundPlayer.getLoopingSoundId(),
  isLocating: phone.fixSource.isUpdatingInBackground(),
});

export const NO_OUTPUTS = { presentedKinds: [], scheduledKinds: [], loopingSoundId: null, isLocating: false };
