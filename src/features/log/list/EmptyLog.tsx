import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { Button } from '../../../ui/Button';
import { Message } from '../../../ui/Message';
import { ScreenContent } from '../../../ui/Screen';

export function EmptyLog(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <ScreenContent>
      <Message icon="anchor" title={t('log.empty')}>
        <Button label={t('onboarding.finish')} variant="primary" onPress={navigation.goBack} />
      </Message>
    </ScreenContent>
  );
}
