import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface RowText {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconName;
  readonly iconColor?: string;
}

interface RowProps extends RowText {
  readonly children?: ReactNode;
}

function RowContent({ title, detail, icon, iconColor, children }: RowProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      {icon && <Icon name={icon} color={iconColor ?? palette.primary} />}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" isSecondary>
            {detail}
          </Text>
        )}
        {children && <View style={styles.stacked}>{children}</View>}
      </View>
    </>
  );
}

/** A row that only informs, or whose `children` are its controls. With large text they move below the text. */
export function ListRow({ children, ...text }: RowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.row}>
      <RowContent {...text}>{isStacked && children}</RowContent>
      {!isStacked && children}
    </View>
  );
}

export function NavigationRow({
  value,
  onPress,
  ...text
}: RowText & { readonly value?: string; readonly onPress: () => void }): ReactElement {
  const palette = usePalette();
  const label = [text.title, value, text.detail].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} actionKey={text.title} onPress={onPress} style={styles.row}>
      <RowContent {...text} />
      {value !== undefined && (
        <Text isSecondary style={styles.value}>
          {value}
        </Text>
      )}
      <Icon name="chevron-right" color={palette.secondaryText} />
    </Touchable>
  );
}

export function ChoiceRow({
  isSelected,
  onPress,
  ...text
}: RowText & { readonly isSelected: boolean; readonly onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable role="radio" aria-label={text.title} aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...text} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? palette.primary : palette.outline}
      />
    </Touchable>
  );
}

/** The whole row is the switch. The knob is drawn here because the system's stays white in the red night theme. */
export function SwitchRow({
  isOn,
  onChange,
  ...text
}: RowText & { readonly isOn: boolean; readonly onChange: (isOn: boolean) => void }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={text.title}
      aria-checked={isOn}
      accessibilityHint={text.detail}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...text} />
      <View
        style={[
          styles.switchTrack,
          isOn
            ? { alignItems: 'flex-end', backgroundColor: palette.primary, borderColor: palette.primary }
            : { borderColor: palette.outline },
        ]}
      >
        <View style={[styles.switchKnob, { backgroundColor: isOn ? palette.onPrimary : palette.outline }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  stacked: { alignItems: 'flex-start' },
  value: { maxWidth: '40%', textAlign: 'right', marginRight: -SPACING.sm },
  switchTrack: { width: 50, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  switchKnob: { width: 22, height: 22, borderRadius: RADII.pill },
});
