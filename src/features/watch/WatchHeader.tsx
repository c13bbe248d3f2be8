import type { ReactElement } from 'react';

import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';
import { UndoBanner } from './UndoBanner';
import { WatchStatusPill } from './WatchStatusPill';

interface Props {
  readonly replayTimeMs: number | null;
  readonly onEndReplay: () => void;
  readonly onUndo: () => void;
}

/** During a replay the chart shows the past, so its time replaces the current status. */
export function WatchHeader({ replayTimeMs, onEndReplay, onUndo }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const time = useWatch((watch) => (replayTimeMs === null ? null : formatWatchTime(watch, replayTimeMs, translator)));
  return (
    <>
      {time === null ? (
        <WatchStatusPill />
      ) : (
        <Banner tone="neutral" icon="history" text={time}>
          <LinkButton label={t('watch.backToNow')} isCompact onPress={onEndReplay} />
        </Banner>
      )}
      <UndoBanner onUndo={onUndo} />
    </>
  );
}
