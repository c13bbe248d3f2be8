import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { UNITS } from '../../lib/units';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useUpdateSettings } from './useUpdateSettings';

export function UnitsControl(): ReactElement {
  const { t, units } = useTranslator();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('settings.units')}
      choices={UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
      value={units}
      onChange={(value) => updateSettings({ units: value })}
    />
  );
}
