import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { CONDITIONS } from '../conditions';
import { SCENARIOS } from '../scenarios';
import { CLOCK_SPEEDS, type Simulation } from '../simulation';
import { Chip, PANEL_COLORS } from './Chip';
import { COMPACT_PANEL_HEIGHT } from './panelSize';

interface Props {
  readonly simulation: Simulation;
  /** Two scrolling rows below the app, in place of a column beside it. */
  readonly isCompact: boolean;
}

export function DevPanel({ simulation, isCompact }: Props): ReactElement {
  const { phone, store } = simulation;
  const { scenario, conditions, speed } = useStore(store);
  const isLocked = useStore(phone.state, (state) => state.isLocked);
  const [isPreparing, setPreparing] = useState(false);

  function trackPreparation(preparation: Promise<void>): void {
    setPreparing(true);
    void preparation.catch(console.error).finally(() => setPreparing(false));
  }

  const scenarioChips = Object.values(SCENARIOS).map((option) => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      isSelected={option === scenario}
      onPress={() => trackPreparation(simulation.selectScenario(option))}
    />
  ));
  const conditionChips = Object.values(CONDITIONS).map((option) => (
    <Chip
      key={option.label}
      role="checkbox"
      label={option.label}
      isSelected={conditions.includes(option)}
      onPress={() => trackPreparation(simulation.toggleCondition(option))}
    />
  ));
  const clockChips = CLOCK_SPEEDS.map((value) => (
    <Chip
      key={value}
      role="radio"
      label={`${value}×`}
      isSelected={value === speed}
      onPress={() => store.setState({ speed: value })}
    />
  ));
  const phoneChips = (
    <>
      <Chip label="Restart app" onPress={simulation.restartApp} />
      <Chip
        role="switch"
        label="Phone locked"
        isSelected={isLocked}
        onPress={() => phone.state.setState({ isLocked: !isLocked })}
      />
      <Chip label="Notification action" onPress={() => trackPreparation(phone.notifier.pressAcknowledge())} />
    </>
  );

  if (isCompact) {
    return (
      <View testID="dev-panel" aria-busy={isPreparing} style={styles.compact}>
        <ScrollView horizontal contentContainerStyle={styles.row}>
          {scenarioChips}
          {conditionChips}
        </ScrollView>
        <ScrollView horizontal contentContainerStyle={styles.row}>
          {clockChips}
          {phoneChips}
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
      <Text style={styles.heading}>Clock</Text>
      <View style={[styles.row, styles.wrapped]}>{clockChips}</View>
      <Text style={styles.note}>The clock drops to 1× when an alarm sounds or an offer appears.</Text>
      <Text style={styles.heading}>Scenario</Text>
      <View style={[styles.row, styles.wrapped]}>{scenarioChips}</View>
      <Text style={styles.note}>{scenario.description}</Text>
      <Text style={styles.heading}>Conditions, in any combination</Text>
      <View style={[styles.row, styles.wrapped]}>{conditionChips}</View>
      {conditions.map(({ label, description }) => (
        <Text key={label} style={styles.note}>
          {description}
        </Text>
      ))}
      <Text style={styles.heading}>Phone</Text>
      <View style={[styles.row, styles.wrapped]}>{phoneChips}</View>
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
  column: { flexGrow: 0, width: 520, flexShrink: 1, maxHeight: 844 },
  columnContent: { gap: 8 },
  row: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  heading: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: '700' },
  note: { color: PANEL_COLORS.secondaryText, fontSize: 13, lineHeight: 18 },
  notification: { gap: 2, padding: 12, borderRadius: 8, backgroundColor: PANEL_COLORS.chip },
});
