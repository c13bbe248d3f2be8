import { Component, type ReactElement, type ReactNode } from 'react';

import { useSendCommand } from '../features/watch/useSendCommand';
import { describeAlarm } from '../i18n/describeAlarm';
import { useTranslator } from '../i18n/TranslatorContext';
import { getDisplayedAlarm } from '../lib/watch/selectors';
import { useWatch, useWatchModel } from '../store/hooks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Page } from '../ui/Page';

interface State {
  readonly hasCrashed: boolean;
}

/** The watch runs outside React, so it survives a crash of the screens. */
export class CrashBoundary extends Component<{ readonly children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const sendCommand = useSendCommand();
  const bodyKey = useWatchModel(({ watch }) => {
    if (!watch) return 'failure.crashNotWatching';
    return (watch.pause ?? watch.away) ? 'failure.notWatching' : 'failure.crashWatching';
  });
  const alarm = useWatch((watch) => {
    const kind = getDisplayedAlarm(watch)?.kind;
    return kind ? { kind, title: describeAlarm(kind, watch, translator).title } : null;
  });

  return (
    <Page
      footer={
        <>
          {alarm && (
            <>
              <Banner tone="danger" icon="alert" text={alarm.title} />
              <Button
                // A new key restarts the tap guard for the next alarm.
                key={alarm.kind}
                label={t('alarm.acknowledge')}
                variant="destructive"
                onPress={() => sendCommand({ type: 'acknowledge', kinds: [alarm.kind] })}
              />
            </>
          )}
          <Button label={t('common.retry')} variant="primary" onPress={onRetry} />
        </>
      }
    >
      <Message icon="lifebuoy" title={t('failure.crashTitle')} body={t(bodyKey)} />
    </Page>
  );
}
