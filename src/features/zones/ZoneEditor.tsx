import { useMemo, useReducer, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Zone } from '../../lib/watch/zone';
import { createZoneDraft, reduceZoneDraft } from '../../lib/zones/zoneDraft';
import { createArea, createSector, type Anchorage } from '../../lib/zones/zoneShapes';
import { findShapeFault, findTouchedZone } from '../../lib/zones/zoneValidation';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { Chart } from '../chart/Chart';
import type { ChartScene } from '../chart/chartScene';
import { BackHeader } from '../layout/BackHeader';
import { ChartLayout } from '../layout/ChartLayout';
import { BoatInZoneSheet } from './BoatInZoneSheet';
import { describeProblem } from './describeZone';
import { listZoneHandles } from './listZoneHandles';
import { PartActions } from './PartActions';
import { PartControls } from './PartControls';
import { ZoneNameSheet } from './ZoneNameSheet';
import { ZoneOverview } from './ZoneOverview';

/** A tap this close to an outline hits it. */
const TAP_TOLERANCE_PX = 16;

interface Props extends Anchorage {
  /** Drawn under the draft. Its `zones` are replaced. */
  readonly scene: ChartScene;
  readonly isCentreAnchor: boolean;
  readonly initialZones: readonly Zone[];
  /** True if a running watch uses `initialZones` until the draft is applied. */
  readonly isArmed?: boolean;
  /** Called only with valid shapes, and after a confirmation if the boat touches one. */
  readonly onApply: (zones: readonly Zone[]) => void;
  readonly onCancel: () => void;
}

type OpenSheet = { readonly name: 'rename' | 'discard' } | { readonly name: 'touched'; readonly zone: Zone };

/** A whole screen that edits a draft of the keep-out areas. */
export function ZoneEditor(props: Props): ReactElement {
  const { scene, circle, isCentreAnchor, boatPosition, boatLengthM, initialZones, isArmed, onApply, onCancel } = props;
  const translator = useTranslator();
  const { t } = translator;
  const [draft, dispatch] = useReducer(reduceZoneDraft, initialZones, createZoneDraft);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { zones, zoneIndex, selectedPart } = draft;
  const zone = zones[zoneIndex];
  const isChanged = draft.undoStack.length > 0;
  const reference = { position: circle.centre, isAnchor: isCentreAnchor };
  const handles = useMemo(() => listZoneHandles(translator, draft, dispatch), [translator, draft]);
  const shapeFault = useMemo(() => zone && findShapeFault(zone), [zone]);
  const problem = draft.refusal ?? shapeFault;
  const problemText = problem ? describeProblem(translator, problem) : null;
  useAnnouncement(problemText);

  function requestApply(): void {
    const faultyIndex = zones.findIndex(findShapeFault);
    if (faultyIndex !== -1) {
      if (faultyIndex === zoneIndex && problemText) AccessibilityInfo.announceForAccessibility(problemText);
      return dispatch({ type: 'selectZone', zoneIndex: faultyIndex });
    }
    const touchedZone = boatPosition && findTouchedZone(zones, boatPosition, boatLengthM);
    if (touchedZone) setOpenSheet({ name: 'touched', zone: touchedZone });
    else onApply(zones);
  }

  function requestCancel(): void {
    if (isChanged) setOpenSheet({ name: 'discard' });
    else onCancel();
  }

  function goBack(): void {
    if (selectedPart) dispatch({ type: 'selectZone', zoneIndex });
    else requestCancel();
  }
  useHardwareBack(goBack);

  function addZone(createZone: typeof createArea): void {
    dispatch({ type: 'addZone', zone: createZone(uuid.v4(), props, zones) });
  }

  function renameZone(name: string): void {
    closeSheet();
    if (zone && name !== zone.name) dispatch({ type: 'replaceZone', zone: { ...zone, name } });
  }

  const hint = zone && t(zone.sector ? 'zones.sectorHint' : 'zones.areaHint');
  const armedZones = isArmed && isChanged ? initialZones : undefined;
  const isAdjusting = zone !== undefined && selectedPart !== null;
  return (
    <ChartLayout
      renderChart={(frame) => (
        <Chart
          {...frame}
          scene={{ ...scene, isCentreAnchor, zones, armedZones, selectedZoneId: zone?.id, fitPositions: zone?.corners }}
          handles={handles}
          onPress={(position, metresPerPixel) =>
            dispatch({ type: 'tapChart', position, toleranceM: TAP_TOLERANCE_PX * metresPerPixel })
          }
        />
      )}
      header={
        <BackHeader hint={problem ? undefined : hint} onBack={goBack}>
          {problemText !== null && (
            <View style={styles.problem}>
              <Banner tone="danger" text={problemText} />
            </View>
          )}
        </BackHeader>
      }
      dock={
        isAdjusting ? (
          <PartControls draft={draft} zone={zone} dispatch={dispatch} reference={reference} />
        ) : (
          <ZoneOverview
            draft={draft}
            dispatch={dispatch}
            reference={reference}
            hasArmedZones={Boolean(isArmed) && initialZones.length > 0}
            onRename={() => setOpenSheet({ name: 'rename' })}
          />
        )
      }
      actions={
        isAdjusting ? (
          <PartActions draft={draft} zone={zone} dispatch={dispatch} />
        ) : (
          <>
            <ButtonRow>
              <Button label={t('zones.addArea')} icon="shape-polygon-plus" onPress={() => addZone(createArea)} />
              <Button label={t('zones.addSector')} icon="chart-pie" onPress={() => addZone(createSector)} />
            </ButtonRow>
            <ButtonRow>
              <Button label={t('common.cancel')} onPress={requestCancel} />
              <Button label={t('edit.apply')} variant="primary" isDisabled={!isChanged} onPress={requestApply} />
            </ButtonRow>
          </>
        )
      }
    >
      {openSheet?.name === 'rename' && zone && <ZoneNameSheet initialName={zone.name} onClose={renameZone} />}
      {openSheet?.name === 'touched' && (
        <BoatInZoneSheet
          zone={openSheet.zone}
          zones={zones}
          confirmLabel={t('edit.applyAnyway')}
          onConfirm={() => onApply(zones)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'discard' && (
        <ConfirmSheet
          title={t('zones.discardTitle')}
          body={t('zones.discardBody')}
          cancelLabel={t('zones.keepEditing')}
          confirmLabel={t('zones.discard')}
          isDestructive
          onConfirm={onCancel}
          onClose={closeSheet}
        />
      )}
    </ChartLayout>
  );
}

const styles = StyleSheet.create({
  problem: { flexShrink: 1, pointerEvents: 'none' },
});
