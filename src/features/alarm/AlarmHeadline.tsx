import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeAlarm, joinAlarmText } from '../../i18n/describeWatch';
import { useTranslator } from '../../i18n/TranslatorContext';
import { toDeviceTimeMs } from '../../lib/watch/clock';
import type { Alarm } from '../../lib/watch/types';
import { useServices } from '../../store/ServicesContext';
import { useWatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { ALARM_ICONS } from './alarmIcons';

export function AlarmHeadline({
  alarm,
  color,
}: {
  readonly alarm: Alarm;
  readonly color: string;
}): ReactElement | null {
  const translator = useTranslator();
  const { stores } = useServices();
  const isCompact = useIsCompact();
  const text = useWatch((watch) => {
    const { title, figure, body } = describeAlarm(alarm.kind, watch, translator);
    const time = translator.formatDate(toDeviceTimeMs(watch, alarm.raisedAtMs), 'time');
    return { title, body, value: figure?.value, suffix: figure?.suffix, since: translator.t('alarm.since', { time }) };
  });

  // Announced once per alarm; a live region would repeat itself with every fix.
  useEffect(() => {
    const { watch } = stores.watch.getState();
    if (!watch) return;
    const description = describeAlarm(alarm.kind, watch, translator);
    AccessibilityInfo.announceForAccessibility(`${description.title}. ${joinAlarmText(description)}`);
  }, [alarm.id, alarm.kind, stores, translator]);

  if (!text) return null;
  return (
    <View style={styles.headline}>
      {!isCompact && <Icon name={ALARM_ICONS[alarm.kind]} size={48} color={color} />}
      <Text variant="headline" role="heading" color={color} isCentred>
        {text.title}
      </Text>
      {text.value !== undefined && (
        <Text variant="hero" color={color} isCentred>
          {text.value}
          <Text variant="value" color={color}>{` ${text.suffix}`}</Text>
        </Text>
      )}
      <Text variant="strong" color={color} isCentred>
        {text.body}
      </Text>
      <Text variant="caption" color={color} isCentred>
        {text.since}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs / 2 },
});
