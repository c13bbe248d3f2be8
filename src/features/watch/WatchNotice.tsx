import type { ReactElement } from 'react';

import { describeAlarm } from '../../i18n/describeWatch';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { WatchState } from '../../lib/watch/types';
import { useDeviceModel, useWatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';

/** Says why the watch would not sound right now. */
export function WatchNotice(): ReactElement {
  const translator = useTranslator();
  const notice = useWatch((watch) => formatNotice(watch, translator));
  const permission = useDeviceModel(({ status }) => status?.notificationPermission);
  return (
    <>
      {notice !== null && <Banner tone="warning" icon="bell-off-outline" text={notice} />}
      {(permission === 'askable' || permission === 'blocked') && (
        <Banner tone="warning" icon="alert" text={translator.t('readiness.notificationsRefused')} />
      )}
    </>
  );
}

function formatNotice(watch: WatchState, translator: Translator): string | null {
  const { t, formatCountdown } = translator;
  const { pause, alarms, silencedUntilMs, nowMs } = watch;
  if (pause) {
    return t(pause.reason === 'pause' ? 'watch.pausedNotice' : 'weigh.notice', {
      time: formatCountdown(pause.untilMs - nowMs),
    });
  }

  const kind = (['drag', 'blind', 'suspended'] as const).find((candidate) => alarms[candidate]);
  if (!kind) return null;
  const untilMs = silencedUntilMs[kind];
  const cause = kind === 'drag' ? [] : [describeAlarm(kind, watch, translator).body];
  const silence = untilMs === undefined ? [] : [t('watch.silencedNotice', { time: formatCountdown(untilMs - nowMs) })];
  return [...cause, ...silence].join('\n') || null;
}
