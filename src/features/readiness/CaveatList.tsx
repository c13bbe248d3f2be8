import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { listCaveats, type Caveat } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Section } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

const CAVEAT_ICONS: Readonly<Record<Caveat, IconName>> = {
  ringer: 'bell-ring-outline',
  focus: 'weather-night',
  swipeAway: 'gesture-swipe-up',
  doNotDisturb: 'minus-circle-outline',
  forceStop: 'close-octagon-outline',
  reboot: 'restart',
  noStepCount: 'walk',
};

export function CaveatList(): ReactElement | null {
  const { t } = useTranslator();
  const palette = usePalette();
  const { platform } = useServices().devices.system;
  const caveats = useDeviceModel(({ status }) => status && listCaveats(platform, status));
  if (!caveats) return null;
  return (
    <Section title={t('caveats.title')}>
      {caveats.map((caveat) => (
        <ListRow
          key={caveat}
          title={t(`caveats.${caveat}Title`)}
          detail={t(`caveats.${caveat}Body`)}
          icon={CAVEAT_ICONS[caveat]}
          iconColor={palette.secondaryText}
        />
      ))}
    </Section>
  );
}
