import { useMemo } from 'react';

import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isFixCurrent } from '../../lib/watch/fix';
import { useWatch } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';

/** The fields of the watch's scene that differ while the user is ashore. Null while the user is aboard. */
export function useAshoreOverrides(): ChartScene | null {
  const translator = useTranslator();
  const away = useWatch(
    (watch) =>
      watch.away && {
        walkerPosition: watch.away.fix,
        isStale: !isFixCurrent(watch.away.fixReceivedAtMs, watch.nowMs),
        boatLabel: translator.t('away.boatAt', { time: formatWatchTime(watch, watch.intake.receivedAtMs, translator) }),
      },
  );
  return useMemo(() => away && { away, alarmRadiusM: undefined, track: undefined }, [away]);
}
