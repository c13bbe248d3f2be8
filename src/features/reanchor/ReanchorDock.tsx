import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Circle } from '../../lib/watch/types';
import { SPACING } from '../../theme/tokens';
import { LinkButton } from '../../ui/LinkButton';
import { Text } from '../../ui/Text';
import { RadiusControl } from '../setup/RadiusControl';
import { RadiusSummary } from '../setup/RadiusSummary';
import { MarkDropButton } from './MarkDropButton';
import { useMarkDrop } from './useMarkDrop';
import { useMarkTime } from './useMarkTime';
import { useReanchorDraft } from './useReanchorDraft';

interface Props {
  readonly edits: Partial<Circle>;
  readonly onEdit: (edits: Partial<Circle>) => void;
}

/** "Anchor down" until there is a mark, then the radius of the circle around it. */
export function ReanchorDock({ edits, onEdit }: Props): ReactElement {
  const { t } = useTranslator();
  const draft = useReanchorDraft(edits);
  const markDrop = useMarkDrop();
  const markTime = useMarkTime();
  if (!draft || markTime === null) return <MarkDropButton />;

  return (
    <>
      <RadiusControl radiusM={draft.circle.radiusM} onChange={(radiusM) => onEdit({ ...edits, radiusM })} />
      <RadiusSummary advice={draft.advice} alarmRadiusM={draft.alarmRadiusM} />
      <View style={styles.markRow}>
        <Text variant="strong">{t('drop.markedAt', { time: markTime })}</Text>
        {edits.centre ? (
          <LinkButton label={t('reanchor.backToMark')} onPress={() => onEdit({ radiusM: edits.radiusM })} />
        ) : (
          markDrop && <LinkButton label={t('reanchor.markAgain')} onPress={markDrop} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  markRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
});
