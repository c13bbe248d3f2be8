import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../store/ServicesContext';
import { Text } from '../../ui/Text';

/** Accompanies `TestAlarmButton`. */
export function BluetoothNote(): ReactElement {
  const { t } = useTranslator();
  const { platform } = useServices().devices.system;
  return (
    <Text variant="caption" isSecondary>
      {t(platform === 'ios' ? 'readiness.bluetoothIos' : 'readiness.bluetoothAndroid')}
    </Text>
  );
}
