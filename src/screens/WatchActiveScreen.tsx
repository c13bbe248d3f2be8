import type { ReactElement } from 'react';

import { AshoreActions } from '../features/ashore/AshoreActions';
import { AshoreDock } from '../features/ashore/AshoreDock';
import { ChartLayout } from '../features/layout/ChartLayout';
import { ReanchorActions } from '../features/reanchor/ReanchorActions';
import { ReanchorDock } from '../features/reanchor/ReanchorDock';
import { useReanchoring } from '../features/reanchor/useReanchoring';
import { BoatOutsideSheet } from '../features/setup/BoatOutsideSheet';
import { ActiveChart } from '../features/watch/ActiveChart';
import { useCircleConfirmation } from '../features/watch/useCircleConfirmation';
import { useReplayTime } from '../features/watch/useReplayTime';
import { useScopedState } from '../features/watch/useScopedState';
import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchActions } from '../features/watch/WatchActions';
import { WatchDock } from '../features/watch/WatchDock';
import { WatchHeader } from '../features/watch/WatchHeader';
import { WatchMenuSheet } from '../features/watch/WatchMenuSheet';
import { WatchNotice } from '../features/watch/WatchNotice';
import { WatchSheet, type WatchSheetName } from '../features/watch/WatchSheet';
import { WeighAnchorActions } from '../features/watch/WeighAnchorActions';
import { WeighAnchorDock } from '../features/watch/WeighAnchorDock';
import { useTranslator } from '../i18n/TranslatorContext';
import type { Circle } from '../lib/watch/types';
import { useWatch } from '../store/hooks';
import { IconButton } from '../ui/IconButton';

export function WatchActiveScreen(): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const { requestChange, sheetProps } = useCircleConfirmation();
  const { edits, setEdits, reopenControls } = useReanchoring();
  const [replayTimeMs, setReplayTimeMs] = useReplayTime();
  const interruption = useWatch((watch) => (watch.away ? 'away' : watch.pause?.reason));
  const previousCircle = useWatch((watch) => watch.anchoring.undo?.circle);
  // An interruption can start on the Alarm screen or end by itself, and an open sheet then no longer applies.
  const [sheetName, setSheetName] = useScopedState<WatchSheetName | 'menu'>(interruption);

  function undoChange(): void {
    if (previousCircle) requestChange(previousCircle, () => sendCommand({ type: 'undoCircleChange' }));
  }

  function confirmReanchoring(circle: Circle): void {
    requestChange(circle, () => sendCommand({ type: 'reanchor', circle }));
  }

  function renderControls(): { dock: ReactElement; actions: ReactElement } {
    if (interruption === 'away') {
      return { dock: <AshoreDock />, actions: <AshoreActions onConfirmReturn={() => setSheetName('return')} /> };
    }
    if (interruption === 'weighAnchor') {
      return {
        dock: <WeighAnchorDock />,
        actions: <WeighAnchorActions onFinish={() => setSheetName('finishWeighing')} />,
      };
    }
    if (edits) {
      return {
        dock: <ReanchorDock edits={edits} onEdit={setEdits} />,
        actions: <ReanchorActions edits={edits} onConfirm={confirmReanchoring} />,
      };
    }
    return {
      dock: (
        <WatchDock
          replayTimeMs={replayTimeMs}
          onReplay={setReplayTimeMs}
          onOpenReadiness={() => setSheetName('readiness')}
          onFinishReanchoring={reopenControls}
        />
      ),
      actions: <WatchActions onPause={() => setSheetName('pause')} onStop={() => setSheetName('stop')} />,
    };
  }

  const { dock, actions } = renderControls();
  return (
    <ChartLayout
      renderChart={(frame) => (
        <ActiveChart {...frame} replayTimeMs={replayTimeMs} reanchorEdits={edits} onEditReanchor={setEdits} />
      )}
      header={<WatchHeader replayTimeMs={replayTimeMs} onEndReplay={() => setReplayTimeMs(null)} onUndo={undoChange} />}
      menuButton={<IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />}
      dock={
        <>
          <WatchNotice />
          {dock}
        </>
      }
      actions={actions}
    >
      {sheetName === 'menu' ? (
        <WatchMenuSheet onUndo={undoChange} onStop={() => setSheetName('stop')} onClose={() => setSheetName(null)} />
      ) : (
        sheetName && <WatchSheet name={sheetName} onChange={setSheetName} />
      )}
      {sheetProps && <BoatOutsideSheet {...sheetProps} />}
    </ChartLayout>
  );
}
