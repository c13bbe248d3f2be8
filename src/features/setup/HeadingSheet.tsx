import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { normaliseBearing } from '../../lib/geo/geodesy';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Figure } from '../../ui/StatTile';
import { CompassDial } from './CompassDial';
import type { ClassicForm } from './useClassicForm';
import { useHeading } from './useHeading';

export function HeadingSheet({
  form,
  onClose,
}: {
  readonly form: ClassicForm;
  readonly onClose: () => void;
}): ReactElement {
  const { t, formatBearing } = useTranslator();
  const heading = useHeading();
  const reading = typeof heading === 'string' ? null : heading;
  // The form's reference is remembered for the next watch, so it changes only if there is no true heading.
  const reference = reading?.trueDeg === null ? 'magnetic' : form.bearingReference;
  const bearingDeg = reading && (reference === 'true' ? reading.trueDeg : reading.magneticDeg);

  function applyBearing(): void {
    if (bearingDeg === null) return;
    form.bearing.setValue(normaliseBearing(Math.round(bearingDeg)));
    form.setBearingReference(reference);
    onClose();
  }

  return (
    <Sheet
      title={t('heading.title')}
      body={t('heading.body')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('heading.use')}
            variant="primary"
            isDisabled={!reading?.isCalibrated}
            onPress={applyBearing}
          />
        </ButtonRow>
      }
    >
      {bearingDeg !== null && (
        <View style={styles.reading}>
          <CompassDial headingDeg={bearingDeg} />
          <Figure
            variant="display"
            label={t('setup.bearing')}
            value={formatBearing(bearingDeg)}
            unit={t(`units.${reference}`)}
          />
        </View>
      )}
      {heading === 'waiting' && <Banner tone="neutral" icon="compass-outline" text={t('heading.waiting')} />}
      {heading === 'absent' && <Banner tone="warning" icon="compass-off-outline" text={t('heading.absent')} />}
      {reading?.isCalibrated === false && <Banner tone="warning" icon="infinity" text={t('heading.uncalibrated')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
