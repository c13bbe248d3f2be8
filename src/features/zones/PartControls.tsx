import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getZoneLabel } from '../../i18n/describeZoneName';
import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDestination } from '../../lib/geo/geodesy';
import { convertToMetres } from '../../lib/units';
import type { Zone } from '../../lib/watch/zone';
import type { DraftAction, ZoneDraft } from '../../lib/zones/zoneDraft';
import { getPartPosition, listVertices, movePart, turnSectorPart } from '../../lib/zones/zoneShapes';
import { SPACING } from '../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describePart, getVertexLabel, type ReferencePoint } from './describeZone';

/** In the user's units. */
const MOVE_STEPS = { metres: 3, feet: 10 };
const TURN_STEP_DEG = 5;
const DIRECTIONS = [
  { name: 'west', icon: 'arrow-left', bearingDeg: 270 },
  { name: 'north', icon: 'arrow-up', bearingDeg: 0 },
  { name: 'south', icon: 'arrow-down', bearingDeg: 180 },
  { name: 'east', icon: 'arrow-right', bearingDeg: 90 },
] as const;

interface StepButton {
  readonly icon: IconName;
  readonly label: string;
  readonly applyStep: () => Zone;
}

interface Props {
  readonly draft: ZoneDraft;
  readonly zone: Zone;
  readonly dispatch: Dispatch<DraftAction>;
  readonly reference: ReferencePoint;
}

/** Buttons for everything that the chart's handles do, for a screen reader and for fine adjustment. */
export function PartControls({ draft, zone, dispatch, reference }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatLength, units } = translator;
  const vertexIndex = draft.selectedPart?.vertexIndex ?? null;
  const { sector } = zone;
  const title =
    vertexIndex === null ? getZoneLabel(translator, zone, draft.zones) : getVertexLabel(translator, zone, vertexIndex);
  const description = describePart(translator, zone, vertexIndex, reference);
  useAnnouncement(draft.isDragging ? null : `${title}, ${description}`);

  function selectAdjacentPart(offset: number): void {
    const parts = [null, ...listVertices(zone).keys()];
    const partIndex = (parts.indexOf(vertexIndex) + offset) % parts.length;
    dispatch({ type: 'selectPart', vertexIndex: parts.at(partIndex) ?? null });
  }

  const stepM = convertToMetres(MOVE_STEPS[units], units);
  const stepButtons: StepButton[] = sector
    ? [-1, 1].map((sign) => ({
        icon: sign < 0 ? 'rotate-left' : 'rotate-right',
        label: t(sign < 0 ? 'zones.turnAnticlockwise' : 'zones.turnClockwise', { angle: TURN_STEP_DEG }),
        applyStep: () => turnSectorPart(zone, sector, vertexIndex, sign * TURN_STEP_DEG),
      }))
    : DIRECTIONS.map(({ name, icon, bearingDeg }) => ({
        icon,
        label: t(`zones.move.${name}`, { distance: formatLength(stepM) }),
        applyStep: () =>
          movePart(zone, vertexIndex, computeDestination(getPartPosition(zone, vertexIndex), stepM, bearingDeg)),
      }));

  return (
    <>
      <View style={[styles.row, styles.titleRow]}>
        <IconButton
          icon="chevron-left"
          label={t('zones.previousPart')}
          isPlain
          onPress={() => selectAdjacentPart(-1)}
        />
        <View accessible style={styles.fill}>
          <Text variant="heading" numberOfLines={1} isCentred>
            {title}
          </Text>
          <Text variant="caption" isSecondary isCentred>
            {description}
          </Text>
        </View>
        <IconButton icon="chevron-right" label={t('zones.nextPart')} isPlain onPress={() => selectAdjacentPart(1)} />
      </View>
      <View style={styles.row}>
        {stepButtons.map(({ icon, label, applyStep }) => (
          <View key={icon} style={styles.fill}>
            <IconButton
              icon={icon}
              label={label}
              onPress={() => dispatch({ type: 'replaceZone', zone: applyStep() })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleRow: { marginTop: -SPACING.sm },
});
