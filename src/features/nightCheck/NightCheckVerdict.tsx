import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { NightCheck } from '../../lib/nightCheck/nightCheck';
import { scoreNightCheck, type NightCheckResult } from '../../lib/nightCheck/scoreNightCheck';
import { getToneColors, type Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { describeVerdict, formatStartTime } from './describeNightCheck';

const VERDICT_STYLES: Readonly<Record<NightCheckResult, { readonly tone: Tone; readonly icon: IconName }>> = {
  passed: { tone: 'success', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  incomplete: { tone: 'warning', icon: 'alert' },
};

export function NightCheckVerdict({ check }: { readonly check: NightCheck }): ReactElement {
  const translator = useTranslator();
  const { tone, icon } = VERDICT_STYLES[scoreNightCheck(check).verdict];
  const { foreground, background } = getToneColors(usePalette(), tone);
  const { title, body } = describeVerdict(check, translator);

  return (
    <Card style={[styles.card, { backgroundColor: background, borderColor: `${foreground}40` }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={32} color={foreground} />
        <Text variant="title" role="heading" color={foreground}>
          {title}
        </Text>
      </View>
      <Text>{body}</Text>
      <Text variant="caption">{formatStartTime(check, translator)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
