import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { LIMITS } from '../../lib/limits';
import { convertToMetres, type Units } from '../../lib/units';
import { useWatch } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Button, ButtonRow } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useSendCommand } from './useSendCommand';

const CHAIN_LENGTHS: Readonly<Record<Units, readonly number[]>> = { metres: [5, 10, 20], feet: [15, 30, 60] };

interface Props {
  readonly onAdded?: () => void;
  readonly isDisabled?: boolean;
}

/** One tap enlarges the armed circle, and then calls `onAdded`. */
export function MoreChainButtons({ onAdded, isDisabled }: Props): ReactElement | null {
  const { t, formatLength, units } = useTranslator();
  const sendCommand = useSendCommand();
  const radiusM = useWatch((watch) => watch.circle.radiusM);
  if (radiusM === null) return null;

  const isAtLimit = radiusM >= LIMITS.radiusM.max;
  const lengthsM = CHAIN_LENGTHS[units].map((length) => convertToMetres(length, units));

  function addChain(lengthM: number): void {
    sendCommand({ type: 'addChain', lengthM });
    onAdded?.();
  }

  return (
    <View style={styles.group}>
      <Text variant="label">{t('moreChain.title')}</Text>
      {/* A new radius remounts the buttons, which restarts their tap guard: a double tap adds one length. */}
      <ButtonRow key={radiusM}>
        {lengthsM.map((lengthM) => (
          <Button
            key={lengthM}
            label={`+${formatLength(lengthM)}`}
            accessibilityLabel={t('moreChain.add', { length: formatLength(lengthM) })}
            isDisabled={isDisabled || isAtLimit}
            onPress={() => addChain(lengthM)}
          />
        ))}
      </ButtonRow>
      {isAtLimit && (
        <Text variant="caption" isSecondary>
          {t('moreChain.atLimit', { radius: formatLength(LIMITS.radiusM.max) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
});
