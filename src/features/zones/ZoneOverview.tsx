import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getZoneLabel } from '../../i18n/describeZoneName';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DraftAction, ZoneDraft } from '../../lib/zones/zoneDraft';
import { useIsCompact } from '../../theme/CompactContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { LinkButton } from '../../ui/LinkButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { describeZone, type ReferencePoint } from './describeZone';

interface Props {
  readonly draft: ZoneDraft;
  readonly dispatch: Dispatch<DraftAction>;
  readonly reference: ReferencePoint;
  readonly hasArmedZones: boolean;
  readonly onRename: () => void;
}

/** Shows one zone at a time, so that ten of them leave the chart as much room as one. */
export function ZoneOverview({ draft, dispatch, reference, hasArmedZones, onRename }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { zones, zoneIndex } = draft;
  const zone = zones[zoneIndex];
  const name = zone ? getZoneLabel(translator, zone, zones) : '';
  const description = zone ? describeZone(translator, zone, reference) : t('zones.empty');

  return (
    <>
      <View style={styles.titleRow}>
        <Text variant={isCompact ? 'heading' : 'title'} role="heading" style={styles.fill}>
          {t('zones.title')}
        </Text>
        {zones.length > 1 && (
          <LinkButton
            icon="swap-horizontal"
            label={`${zoneIndex + 1}/${zones.length}`}
            accessibilityLabel={t('zones.next', { number: zoneIndex + 1, total: zones.length })}
            onPress={() => dispatch({ type: 'selectZone', zoneIndex: (zoneIndex + 1) % zones.length })}
          />
        )}
        <IconButton
          icon="undo"
          label={t('watch.undo')}
          isPlain
          isDisabled={draft.undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
      </View>
      {zone ? (
        <Card key={zone.id} style={styles.card}>
          {!isCompact && <Icon name={zone.sector ? 'chart-pie' : 'vector-polygon'} color={palette.danger} />}
          <Touchable
            aria-label={`${t('zones.rename', { name })}, ${description}`}
            onPress={onRename}
            style={[styles.fill, styles.summary, !isCompact && styles.indented]}
          >
            <View style={styles.nameRow}>
              <Text variant="strong" numberOfLines={1}>
                {name}
              </Text>
              <Icon name="pencil-outline" size={16} color={palette.primary} />
            </View>
            <Text variant="caption" isSecondary>
              {description}
            </Text>
          </Touchable>
          <IconButton
            icon="gamepad-outline"
            label={t('zones.adjust', { name })}
            isPlain
            onPress={() => dispatch({ type: 'selectPart', vertexIndex: null })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('zones.remove', { name })}
            isPlain
            onPress={() => dispatch({ type: 'removeZone' })}
          />
        </Card>
      ) : (
        <Text isSecondary style={styles.empty}>
          {description}
        </Text>
      )}
      {hasArmedZones && (
        <Text variant="caption" isSecondary>
          {t('zones.armedHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: -10, marginBottom: -SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: SPACING.md },
  summary: { justifyContent: 'center', paddingVertical: SPACING.sm },
  indented: { marginLeft: SPACING.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  empty: { minHeight: 57 },
});
