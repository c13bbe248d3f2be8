import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { EntryRecord } from '../../../lib/log/types';
import { Section } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';

/** The values that the watch started with. */
export function SetupSection({ entry }: { readonly entry: EntryRecord }): ReactElement {
  const { t, formatLength, formatExactLength, formatBearing } = useTranslator();
  const { mode, bearingDeg, chainM, depthM } = entry.setup;
  const [{ circle, boatLengthM }] = entry.changes;
  const rows: [title: string, value: string | null][] = [
    [t('setup.mode'), t(`setup.${mode}`)],
    [t('setup.radius'), formatLength(circle.radiusM)],
    [t('setup.bearing'), bearingDeg === null ? null : `${formatBearing(bearingDeg)} ${t('units.true')}`],
    [t('setup.chain'), chainM === null ? null : formatExactLength(chainM)],
    [t('setup.depth'), depthM === null ? null : formatExactLength(depthM)],
    [t('settings.boatLength'), formatExactLength(boatLengthM)],
  ];

  return (
    <Section title={t('entry.setup')}>
      {rows.map(
        ([title, value]) =>
          value !== null && (
            <ListRow key={title} title={title}>
              <Text isSecondary>{value}</Text>
            </ListRow>
          ),
      )}
    </Section>
  );
}
