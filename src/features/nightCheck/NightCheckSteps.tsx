import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { NightCheck } from '../../lib/nightCheck/nightCheck';
import type { NightCheckStep } from '../../lib/nightCheck/scoreNightCheck';
import { usePalette } from '../../theme/ThemeContext';
import { Section } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { describeSteps } from './describeNightCheck';

const STEP_ICONS: Readonly<Record<NightCheckStep, IconName>> = {
  fixes: 'numeric-1-circle-outline',
  watchdog: 'numeric-2-circle-outline',
  action: 'numeric-3-circle-outline',
};

export function NightCheckSteps({ check }: { readonly check: NightCheck | null }): ReactElement {
  const translator = useTranslator();
  const palette = usePalette();
  const resultIcons = {
    passed: { icon: 'check-circle', iconColor: palette.success },
    failed: { icon: 'close-circle', iconColor: palette.danger },
  } as const;

  return (
    <Section>
      {describeSteps(check, translator).map(({ step, result, title, detail }) => (
        <View
          key={step}
          accessible
          aria-label={
            result === 'incomplete'
              ? `${title}, ${detail}`
              : `${title}, ${translator.t(`nightCheck.${result}`)}, ${detail}`
          }
        >
          <ListRow
            title={title}
            detail={detail}
            {...(result === 'incomplete' ? { icon: STEP_ICONS[step] } : resultIcons[result])}
          />
        </View>
      ))}
    </Section>
  );
}
