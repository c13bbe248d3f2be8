import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_PAUSE_MS } from '../../lib/watch/rules/pause';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { NavigationRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useSendCommand } from './useSendCommand';

interface Props {
  readonly onGoAshore: () => void;
  readonly onClose: () => void;
}

export function PauseSheet({ onGoAshore, onClose }: Props): ReactElement {
  const { t, formatDuration } = useTranslator();
  const sendCommand = useSendCommand();

  function startPause(): void {
    onClose();
    sendCommand({ type: 'pause', reason: 'pause' });
  }

  return (
    <Sheet title={t('pause.title')} onClose={onClose} footer={<Button label={t('stop.keep')} onPress={onClose} />}>
      <Section>
        <NavigationRow
          icon="pause"
          title={t('pause.confirm', { duration: formatDuration(MAX_PAUSE_MS) })}
          detail={t('pause.detail')}
          onPress={startPause}
        />
        <NavigationRow icon="walk" title={t('away.title')} detail={t('away.detail')} onPress={onGoAshore} />
      </Section>
    </Sheet>
  );
}
