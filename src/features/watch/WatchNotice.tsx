import type { ReactElement } from 'react';

import { describeAlarm } from '../../i18n/describeAlarm';
import type { MessageKey } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { listAlarms } from '../../lib/watch/selectors';
import type { AlarmKind, PauseReason } from '../../lib/watch/types';
import { useDeviceModel, useWatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { ALARM_ICONS } from '../alarm/alarmIcons';
import { ALARM_PRESENTATIONS } from '../alarm/alarmPresentation';

const PAUSE_NOTICE_KEYS: Readonly<Record<PauseReason, MessageKey>> = {
  pause: 'watch.pausedNotice',
  weighAnchor: 'weigh.notice',
  reanchor: 'reanchor.notice',
};

/** The banners of the dock: a pause, the running alarms that are not sounding, and refused notifications. */
export function WatchNotice(): ReactElement {
  const { t, formatCountdown } = useTranslator();
  const pauseText = useWatch(
    ({ pause, nowMs }) => pause && t(PAUSE_NOTICE_KEYS[pause.reason], { time: formatCountdown(pause.untilMs - nowMs) }),
  );
  const kinds = useWatch((watch) => listAlarms(watch).map(({ kind }) => kind));
  const permission = useDeviceModel(({ status }) => status?.notificationPermission);
  return (
    <>
      {pauseText !== null && <Banner tone="warning" icon="bell-off-outline" text={pauseText} />}
      {kinds?.map((kind) => (
        <AlarmBanner key={kind} kind={kind} />
      ))}
      {(permission === 'askable' || permission === 'blocked') && (
        <Banner tone="warning" icon="alert" text={t('readiness.notificationsRefused')} />
      )}
    </>
  );
}

function AlarmBanner({ kind }: { readonly kind: AlarmKind }): ReactElement | null {
  const translator = useTranslator();
  const { banner } = ALARM_PRESENTATIONS[kind];
  const text = useWatch((watch) => banner && describeAlarm(kind, watch, translator)[banner.text]);
  return banner && text !== null ? <Banner tone={banner.tone} icon={ALARM_ICONS[kind]} text={text} /> : null;
}
