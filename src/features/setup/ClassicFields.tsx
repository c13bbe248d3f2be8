import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';
import { FieldError, NumberField } from '../../ui/NumberField';
import { StatRow } from '../../ui/StatTile';
import type { SetupForm } from './useSetupForm';

interface Props {
  readonly form: SetupForm;
  readonly onPointPhone: () => void;
}

export function ClassicFields({ form, onPointPhone }: Props): ReactElement {
  const { t } = useTranslator();
  const { bearing, bearingReference, chain, depth } = form;
  const isMagnetic = bearingReference === 'magnetic';
  const referenceLabel = t(isMagnetic ? 'setup.bearingMagnetic' : 'setup.bearingTrue');

  return (
    <>
      <StatRow>
        <NumberField input={bearing} unitLabel={`°${t(`units.${bearingReference}`)}`} />
        <NumberField input={chain} />
        <NumberField input={depth} />
      </StatRow>
      <FieldError input={bearing} />
      <FieldError input={chain} />
      <FieldError input={depth} />
      {chain.value !== null && depth.value !== null && chain.value <= depth.value && (
        <Banner tone="warning" icon="alert" text={t('setup.shortChain')} />
      )}
      <View style={styles.links}>
        <View style={styles.shrink}>
          <LinkButton label={t('setup.pointPhone')} icon="compass-outline" isCompact onPress={onPointPhone} />
        </View>
        <LinkButton
          label={referenceLabel}
          accessibilityLabel={`${t('setup.bearingReference')}: ${referenceLabel}`}
          icon="swap-horizontal"
          isCompact
          onPress={() => form.setBearingReference(isMagnetic ? 'true' : 'magnetic')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md, marginVertical: -SPACING.sm },
  shrink: { flexShrink: 1 },
});
