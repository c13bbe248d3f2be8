import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly icon?: IconName;
  readonly color: string;
  readonly backgroundColor: string;
  readonly minHeight: number;
  readonly actionKey?: string;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** A button with a caption, large enough to hit without looking. */
export function LargeButton(props: Props): ReactElement {
  const { label, hint, icon, color, backgroundColor, minHeight, actionKey, isDisabled, onPress } = props;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      actionKey={actionKey}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor, minHeight }]}
    >
      {icon && <Icon name={icon} size={44} color={color} />}
      <Text variant="headline" color={color} isCentred>
        {label}
      </Text>
      <Text variant="strong" color={color} isCentred>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md, borderRadius: RADII.sheet },
});
