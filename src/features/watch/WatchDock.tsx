import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MINUTE_MS } from '../../lib/time';
import { ALARM_KINDS, ALARM_POLICIES } from '../../lib/watch/alarmPolicy';
import { getMovementAlarm } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import { getHoldingVerdict } from '../../lib/watch/verdict';
import { useWatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { Button } from '../../ui/Button';
import { UnfinishedReanchoring } from '../reanchor/UnfinishedReanchoring';
import { AlarmMargin } from './AlarmMargin';
import { MoreChainButtons } from './MoreChainButtons';
import { useSendCommand } from './useSendCommand';
import { VerdictLine } from './VerdictLine';
import { WatchInstruments } from './WatchInstruments';
import { WatchStrip } from './WatchStrip';

/** An acknowledged creep alarm has no silence, so its remedies stay for this long after the detection. */
const REMEDY_DURATION_MS = 30 * MINUTE_MS;

interface Props {
  readonly replayTimeMs: number | null;
  readonly onReplay: (timeMs: number | null) => void;
  readonly onOpenReadiness: () => void;
  readonly onFinishReanchoring: () => void;
}

function needsRemedy(watch: WatchState): boolean {
  const verdict = getHoldingVerdict(watch);
  const isRecentMovement = verdict !== null && 'timeMs' in verdict && watch.nowMs - verdict.timeMs < REMEDY_DURATION_MS;
  const isSilenced = ALARM_KINDS.some((kind) => ALARM_POLICIES[kind].isMovement && kind in watch.silencedUntilMs);
  return isRecentMovement || isSilenced || getMovementAlarm(watch) !== null;
}

/** The instruments of a watch at anchor. After a movement alarm, its remedies replace the tiles. */
export function WatchDock({ replayTimeMs, onReplay, onOpenReadiness, onFinishReanchoring }: Props): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const isCompact = useIsCompact();
  const hasRemedies = useWatch(needsRemedy);
  const hasPendingDrop = useWatch((watch) => watch.anchoring.pendingDrop !== null);

  return (
    <>
      {hasPendingDrop && <UnfinishedReanchoring onFinish={onFinishReanchoring} />}
      <AlarmMargin onOpenReadiness={onOpenReadiness} />
      <VerdictLine />
      {!(hasRemedies && isCompact) && <WatchStrip selectedTimeMs={replayTimeMs} onSelectTime={onReplay} />}
      {hasRemedies && !hasPendingDrop ? (
        <>
          <MoreChainButtons />
          <Button
            label={t('reanchor.title')}
            icon="anchor"
            variant="primary"
            onPress={() => sendCommand({ type: 'pause', reason: 'reanchor' })}
          />
        </>
      ) : (
        <WatchInstruments />
      )}
    </>
  );
}
