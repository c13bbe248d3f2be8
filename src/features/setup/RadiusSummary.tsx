import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RadiusAdvice } from '../../lib/setup/radius';
import { usePalette } from '../../theme/ThemeContext';
import { Text } from '../../ui/Text';

const WARNING_KINDS: readonly RadiusAdvice['kind'][] = ['smallForWindShift', 'smallForChain', 'nearAnchor'];

interface Props {
  readonly advice: RadiusAdvice;
  readonly alarmRadiusM: number;
}

/** States whether the circle holds the swing, and the distance at which the alarm sounds. */
export function RadiusSummary({ advice, alarmRadiusM }: Props): ReactElement {
  const { t, formatLength } = useTranslator();
  const palette = usePalette();
  const values: Record<string, string> =
    'distanceM' in advice
      ? { distance: formatLength(advice.distanceM) }
      : {
          radius: formatLength(advice.requiredRadiusM),
          ...('chainM' in advice && { chain: formatLength(advice.chainM) }),
        };
  return (
    <View>
      <Text variant="badge" color={WARNING_KINDS.includes(advice.kind) ? palette.warning : undefined}>
        {t(`setup.advice.${advice.kind}`, values)}
      </Text>
      <Text variant="caption" isSecondary>
        {t('setup.alarmAt', { distance: formatLength(alarmRadiusM) })}
      </Text>
    </View>
  );
}
