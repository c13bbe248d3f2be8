import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from './useSendCommand';

interface Props {
  readonly onStop: () => void;
  readonly onFinishWeighing: () => void;
}

export function WatchActions({ onStop, onFinishWeighing }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const pauseReason = useWatch((watch) => watch.pause?.reason);
  const resumeWatch = (): void => sendCommand({ type: 'resume' });

  if (pauseReason === 'weighAnchor') {
    return (
      <ButtonRow>
        <Button label={t('stop.keep')} onPress={resumeWatch} />
        <Button label={t('weigh.finish')} variant="primary" onPress={onFinishWeighing} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {pauseReason ? (
        <Button label={t('watch.resume')} icon="play" variant="primary" onPress={resumeWatch} />
      ) : (
        <Button label={t('watch.pause')} icon="pause" onPress={() => sendCommand({ type: 'pause', reason: 'pause' })} />
      )}
      <Button
        label={t('watch.radius')}
        accessibilityLabel={t('watch.editRadius')}
        icon="radius-outline"
        onPress={() => navigation.navigate('EditCircle')}
      />
      <Button label={t('watch.stop')} icon="stop" variant="danger" onPress={onStop} />
    </ButtonRow>
  );
}
