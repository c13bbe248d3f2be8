import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAlarm } from '../../i18n/describeAlarm';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { AlarmKind } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ALARM_ICONS } from './alarmIcons';

/** Names a pending alarm that is less severe than the headline's. */
export function FurtherAlarm({ kind, color }: { readonly kind: AlarmKind; readonly color: string }): ReactElement {
  const translator = useTranslator();
  const text = useWatch((watch) => translator.t('alarm.also', { title: describeAlarm(kind, watch, translator).title }));
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Icon name={ALARM_ICONS[kind]} color={color} />
      <Text variant="heading" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
