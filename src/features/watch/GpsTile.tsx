import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { isFixCurrent } from '../../lib/watch/fix';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { StatTile } from '../../ui/StatTile';

/** The accuracy of the phone's current fix, or the age of a stale one. */
export function GpsTile(): ReactElement | null {
  const { t, formatDuration, formatLengthValue, lengthUnit } = useTranslator();
  const palette = usePalette();
  const tile = useWatch(({ away, fix, intake, nowMs }) => {
    const receivedAtMs = away?.fixReceivedAtMs ?? intake.receivedAtMs;
    return isFixCurrent(receivedAtMs, nowMs)
      ? { label: t('watch.gpsNow'), value: `±${formatLengthValue((away?.fix ?? fix).accuracyM)}`, unit: lengthUnit }
      : { label: t('watch.gpsAge'), value: formatDuration(nowMs - receivedAtMs), color: palette.warning };
  });
  return tile && <StatTile {...tile} />;
}
