import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Zone } from '../../lib/watch/zone';
import { useSettings } from '../../store/hooks';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { LinkButton } from '../../ui/LinkButton';
import { BackHeader } from '../layout/BackHeader';
import type { SetupForm } from './useSetupForm';

interface Props {
  readonly form: SetupForm;
  /** The keep-out areas of an earlier stay in this bay. */
  readonly earlierZones: readonly Zone[];
  readonly onEditBoat: () => void;
}

/** The back button, and beside it the most relevant action or else a hint. */
export function SetupHeader({ form, earlierZones, onEditBoat }: Props): ReactElement {
  const { t, formatDate } = useTranslator();
  const navigation = useNavigation();
  const { bowOffsetM } = useSettings();
  const { mode, simple, classic, drop } = form;

  function getAction(): ComponentProps<typeof LinkButton> | null {
    if (mode === 'simple' && simple.isCentreMoved)
      return {
        label: t(drop ? 'setup.backToMark' : 'setup.backToBoat'),
        icon: 'undo',
        onPress: () => simple.moveCentre(null),
      };
    if (mode === 'classic' && drop && !classic.bearing.isEmpty)
      return { label: t('setup.backToMark'), icon: 'undo', onPress: () => classic.bearing.setValue(null) };
    if (earlierZones.length > 0 && form.zones.length === 0) {
      const label = t('setup.addEarlierZones', { count: earlierZones.length });
      return { label, icon: 'history', onPress: () => form.setZones(earlierZones) };
    }
    if (mode === 'classic' && !drop && bowOffsetM === null)
      return { label: t('setup.askBowOffset'), icon: 'cellphone-marker', onPress: onEditBoat };
    return null;
  }

  function getHint(): string | undefined {
    if (drop) return t('setup.markHint', { time: formatDate(drop.dropFix.timeMs, 'time') });
    return mode === 'simple' && form.setup ? t('setup.dragHint') : undefined;
  }

  const action = getAction();
  return (
    <BackHeader hint={action ? undefined : getHint()} onBack={navigation.goBack}>
      {action && (
        <Card style={styles.action}>
          <LinkButton {...action} isCompact />
        </Card>
      )}
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1, paddingVertical: 0, paddingHorizontal: SPACING.md, borderRadius: RADII.control },
});
