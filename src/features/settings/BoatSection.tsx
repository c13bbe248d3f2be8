import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useSettings } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Section } from '../../ui/Card';
import { NavigationRow } from '../../ui/ListRow';
import { BOAT_FIELD_NAMES, BOAT_FIELDS, type BoatFieldName } from './boatFields';
import { UnitsControl } from './UnitsControl';

export function BoatSection({ onEditField }: { readonly onEditField: (name: BoatFieldName) => void }): ReactElement {
  const { t, formatExactLength } = useTranslator();
  const settings = useSettings();
  return (
    <Section title={t('settings.boatSection')}>
      {BOAT_FIELD_NAMES.map((name) => (
        <NavigationRow
          key={name}
          icon={BOAT_FIELDS[name].icon}
          title={t(BOAT_FIELDS[name].labelKey)}
          value={settings[name] === null ? t('boat.notSet') : formatExactLength(settings[name])}
          onPress={() => onEditField(name)}
        />
      ))}
      <View style={styles.controlRow}>
        <UnitsControl />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controlRow: { paddingVertical: SPACING.md },
});
