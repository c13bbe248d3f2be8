import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeAlarm, joinAlarmText } from '../../i18n/describeAlarm';
import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Alarm } from '../../lib/watch/types';
import { useServices } from '../../store/ServicesContext';
import { useWatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { ALARM_ICONS } from './alarmIcons';

interface Props {
  readonly alarm: Alarm;
  readonly color: string;
}

export function AlarmHeadline({ alarm: { id, kind, sound, raisedAtMs }, color }: Props): ReactElement | null {
  const translator = useTranslator();
  const { watch: watchService } = useServices();
  const isCompact = useIsCompact();
  const text = useWatch((watch) => {
    const { figure, ...description } = describeAlarm(kind, watch, translator);
    const since = translator.t('alarm.since', { time: formatWatchTime(watch, raisedAtMs, translator) });
    return { ...description, ...figure, since };
  });

  // Announced once per episode and sound; a live region would repeat itself with every fix.
  useEffect(() => {
    const watch = watchService.getState();
    if (!watch) return;
    const description = describeAlarm(kind, watch, translator);
    AccessibilityInfo.announceForAccessibility(`${description.title}. ${joinAlarmText(description)}`);
  }, [id, kind, sound, watchService, translator]);

  if (!text) return null;
  return (
    <View style={styles.headline}>
      {!isCompact && <Icon name={ALARM_ICONS[kind]} size={48} color={color} />}
      <Text variant="headline" role="heading" color={color} isCentred>
        {text.title}
      </Text>
      {text.value !== undefined && (
        <Text variant="hero" color={color} isCentred>
          {text.value}
          <Text variant="value" color={color}>{` ${text.suffix}`}</Text>
        </Text>
      )}
      {text.drift !== undefined && (
        <Text variant="value" color={color} isCentred>
          {text.drift}
        </Text>
      )}
      <Text variant="strong" color={color} isCentred>
        {text.body}
      </Text>
      <Text variant="caption" color={color} isCentred>
        {text.since}
      </Text>
      {text.note !== undefined && (
        <Text variant="heading" color={color} isCentred style={styles.note}>
          {text.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs / 2 },
  note: { marginTop: SPACING.xs },
});
