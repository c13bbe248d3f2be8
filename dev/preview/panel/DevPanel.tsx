import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SCENARIOS, type ScenarioId } from '../scenarios';
import { CLOCK_SPEEDS, type Simulation } from '../simulation';
import { Chip, PANEL_COLORS } from './Chip';
import { COMPACT_PANEL_HEIGHT } from './panelSize';

interface Props {
  readonly simulation: Simulation;
  /** Two scrolling rows below the app, in place of a column beside it. */
  readonly isCompact: boolean;
}

export function DevPanel({ simulation, isCompact }: Props): ReactElement {
  const { scenarioId, speed } = useStore(simulation.store);
  const [isPreparing, setPreparing] = useState(false);

  function selectScenario(id: ScenarioId): void {
    setPreparing(true);
    void simulation
      .selectScenario(id)
      .catch(console.error)
      .finally(() => setPreparing(false));
  }

  const scenarioChips = (Object.keys(SCENARIOS) as ScenarioId[]).map((id) => (
    <Chip key={id} label={SCENARIOS[id].label} isSelected={id === scenarioId} onPress={() => selectScenario(id)} />
  ));
  const clockChips = [
    ...CLOCK_SPEEDS.map((value) => (
      <Chip
        key={value}
        label={`${value}×`}
        isSelected={value === speed}
        onPress={() => simulation.store.setState({ speed: value })}
      />
    )),
    <Chip key="restart" label="Restart app" onPress={simulation.restartApp} />,
  ];

  if (isCompact) {
    return (
      <View testID="dev-panel" aria-busy={isPreparing} style={styles.compact}>
        <ScrollView horizontal contentContainerStyle={styles.row}>
          {scenarioChips}
        </ScrollView>
        <ScrollView horizontal contentContainerStyle={styles.row}>
          {clockChips}
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView
      testID="dev-panel"
      aria-busy={isPreparing}
      style={styles.column}
      contentContainerStyle={styles.columnContent}
    >
      <Text style={styles.heading}>Scenario</Text>
      <View style={[styles.row, styles.wrapped]}>{scenarioChips}</View>
      <Text style={styles.note}>{SCENARIOS[scenarioId].description}</Text>
      <Text style={styles.heading}>Clock</Text>
      <View style={[styles.row, styles.wrapped]}>{clockChips}</View>
      <Text style={styles.note}>The clock drops to 1× when an alarm sounds or an offer appears.</Text>
      <Text style={styles.heading}>Notifications</Text>
      <NotificationTray simulation={simulation} />
    </ScrollView>
  );
}

function NotificationTray({ simulation: { phone } }: Pick<Props, 'simulation'>): ReactElement {
  const { notifications } = useStore(phone.notifier.tray);
  return (
    <>
      {notifications.length === 0 && <Text style={styles.note}>None.</Text>}
      {notifications.map(({ id, title, body }) => (
        <View key={id} style={styles.notification}>
          <Text style={styles.heading}>{title}</Text>
          <Text style={styles.note}>{body}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  compact: { height: COMPACT_PANEL_HEIGHT, gap: 8, padding: 8, backgroundColor: PANEL_COLORS.background },
  column: { flexGrow: 0, width: 380, maxHeight: 844 },
  columnContent: { gap: 12 },
  row: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  heading: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: '700' },
  note: { color: PANEL_COLORS.secondaryText, fontSize: 13, lineHeight: 18 },
  notification: { gap: 2, padding: 12, borderRadius: 8, backgroundColor: PANEL_COLORS.chip },
});
