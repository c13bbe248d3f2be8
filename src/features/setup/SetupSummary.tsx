import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { computeScopeM } from '../../lib/watch/circle';
import type { WatchSetup } from '../../lib/watch/types';
import { useSettings } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { LinkButton } from '../../ui/LinkButton';
import { Text } from '../../ui/Text';

interface Props {
  readonly setup: WatchSetup | null;
  /** Undefined without a position. */
  readonly alarmRadiusM: number | undefined;
  readonly hasCurrentFix: boolean;
  readonly onEditBoat: () => void;
}

/** States the distance at which the alarm really sounds, beside the boat length that is part of it. */
export function SetupSummary({ setup, alarmRadiusM, hasCurrentFix, onEditBoat }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatExactLength } = translator;
  const { boatLengthM } = useSettings();

  function getSummary(): string {
    if (!hasCurrentFix) return t('gps.waitingHint');
    return setup && alarmRadiusM !== undefined
      ? describeSetup(setup, alarmRadiusM, translator)
      : t('setup.classicHint');
  }

  return (
    <View style={styles.row}>
      <Text variant="caption" isSecondary style={styles.summary}>
        {getSummary()}
      </Text>
      <LinkButton label={t('setup.boat', { length: formatExactLength(boatLengthM) })} isCompact onPress={onEditBoat} />
    </View>
  );
}

function describeSetup(
  { circle, bearingDeg, chainM, depthM }: WatchSetup,
  alarmRadiusM: number,
  translator: Translator,
): string {
  const { t, formatDirection, formatLength, formatNumber } = translator;
  if (bearingDeg === null || chainM === null || depthM === null)
    return t('setup.alarmAt', { distance: formatLength(alarmRadiusM) });
  const geometry = t('setup.classicSummary', {
    distance: formatLength(computeScopeM(chainM, depthM)),
    direction: formatDirection(bearingDeg),
    radius: formatLength(circle.radiusM),
    alarmDistance: formatLength(alarmRadiusM),
  });
  return `${geometry} · ${t('setup.scope', { ratio: formatNumber(chainM / depthM) })}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  summary: { flex: 1, minWidth: '50%' },
});
