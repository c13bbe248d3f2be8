import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { useSendCommand } from './useSendCommand';

interface Props {
  readonly onPause: () => void;
  readonly onStop: () => void;
}

export function WatchActions({ onPause, onStop }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const isPaused = useWatch((watch) => watch.pause !== null);

  return (
    <ButtonRow>
      {isPaused ? (
        <Button
          label={t('watch.resume')}
          icon="play"
          variant="primary"
          onPress={() => sendCommand({ type: 'resume' })}
        />
      ) : (
        <Button label={t('watch.pause')} icon="pause" onPress={onPause} />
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
